import { listSeats } from '@/network/generated';

import { expectImageLoaded, getTiles, openSeededAlbum, scrollAlbum } from '../support/album';
import { createTestPet, createTestUser, getSeededAlbum, LONG_PET_NAME } from '../support/api';
import { failRequests, getButton, openApp, setOffline, stallRequests } from '../support/app';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';

defineScreen('album', (page) => openSeededAlbum(page));

defineState('album-holder', (page) => openSeededAlbum(page, { email: 'priya@example.com' }));

defineState('album-demo', async (page) => {
  await openApp(page, await createTestUser());
  await page.getByText('Sample album').first().click();
  await getTiles(page).first().waitFor();
});

defineState('album-gallery', async (page) => {
  await openSeededAlbum(page);
  await page.getByRole('tab', { name: 'Beach days' }).click();
  await getTiles(page).first().waitFor();
});

defineState('album-scrolled', async (page) => {
  await openSeededAlbum(page);
  await scrollAlbum(page, 620);
});

defineState('album-selection', async (page) => {
  await openSeededAlbum(page);
  await getButton(page, 'Select photos').click();
  await getTiles(page).nth(0).click();
  await getTiles(page).nth(1).click();
  await scrollAlbum(page, 400);
});

defineState('album-selection-move', async (page) => {
  await openSeededAlbum(page);
  await getButton(page, 'Select photos').click();
  await getTiles(page).first().click();
  await getButton(page, 'Move').click();
  await page.getByText('No gallery').waitFor();
});

defineScreen('album-months', async (page) => {
  await openSeededAlbum(page);
  await page
    .getByRole('button', { name: /^\w+ \d{4}/ })
    .first()
    .click();
  await getButton(page, /\d{4}, 1 photo/).waitFor();
});

defineState('album-jumped', async (page) => {
  await openSeededAlbum(page);
  await page
    .getByRole('button', { name: /^\w+ \d{4}/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await getButton(page, 'Latest').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

defineState('album-seat-preview', async (page) => {
  const { user, pet } = await getSeededAlbum();
  const { data: seats } = await listSeats({ client: user.client, path: { id: pet.id } });
  const seat = seats.items.find(({ displayName }) => displayName === 'Priya')!;
  await openSeededAlbum(page, { subpath: `?asSeatId=${seat.id}` });
});

defineState('album-empty-long-name', async (page) => {
  const owner = await createTestUser();
  const pet = await createTestPet(owner, {
    name: LONG_PET_NAME,
    species: 'cat',
  });
  await openApp(page, owner, `/pets/${pet.id}`);
  await page.getByText('No photos yet').waitFor();
});

defineState('album-loading', async (page) => {
  const { user, pet } = await getSeededAlbum();
  await stallRequests(page, `/pets/${pet.id}/photos`);
  await openApp(page, user, `/pets/${pet.id}`);
  await page.getByRole('tab', { name: 'Beach days' }).waitFor();
});

defineState('album-error', async (page) => {
  const { user, pet } = await getSeededAlbum('rose@example.com');
  await failRequests(page, `/pets/${pet.id}/photos`);
  await openApp(page, user, `/pets/${pet.id}`);
  await page.getByText('That didn’t load').waitFor();
});

defineState('album-offline', async (page) => {
  await openSeededAlbum(page);
  await expectImageLoaded(getTiles(page).first().locator('img[src*=media]'));
  await setOffline(page, true);
  await page.getByText('You’re offline').waitFor();
});

defineScreen('search', async (page) => {
  await openSeededAlbum(page, { subpath: '/search' });
  const response = page.waitForResponse(/search=the/);
  await page.getByRole('searchbox').fill('the');
  await response;
  await getTiles(page).first().waitFor();
});

defineState('search-filters', async (page) => {
  await openSeededAlbum(page, { subpath: '/search' });
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Maya' }).waitFor();
});

defineState('search-empty', async (page) => {
  await openSeededAlbum(page, { subpath: '/search' });
  await page.getByRole('searchbox').fill('giraffe');
  await page.getByText('No photos match').waitFor();
});

defineRequestStates('search', '/pets/:petId/search', '/pets/:petId/photos');
