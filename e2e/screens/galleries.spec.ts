import type { Page } from '@playwright/test';

import { createOwnedAlbum, getSeededAlbum } from '../support/api';
import { failRequests, getButton, openApp, stallRequests } from '../support/app';
import { defineScreen, defineState } from '../support/scenes';

async function openSeededGalleries(page: Page) {
  const { user, pet } = await getSeededAlbum();
  await openApp(page, user, `/pets/${pet.id}/galleries`);
  await page.getByText('Beach days').waitFor();
}

defineScreen('galleries', openSeededGalleries);

defineScreen('gallery-edit', async (page) => {
  await openSeededGalleries(page);
  await getButton(page, /^At home/).click();
  await page.getByText('Edit gallery').waitFor();
});

defineState('gallery-delete', async (page) => {
  await openSeededGalleries(page);
  await getButton(page, /^At home/).click();
  await getButton(page, 'Delete gallery').click();
  await page.getByText('Keep them Family only').waitFor();
});

defineState('galleries-empty', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  await page.getByText('No galleries yet').waitFor();
});

defineState('gallery-new-free-plan', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  await getButton(page, 'New gallery').click();
  await getButton(page, 'Save').click();
  await page.getByText('Enter a name.').waitFor();
});

defineState('galleries-loading', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await stallRequests(page, `/pets/${pet.id}/galleries`);
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineState('galleries-error', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await failRequests(page, `/pets/${pet.id}/galleries`);
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  await page.getByText('That didn’t load').waitFor();
});
