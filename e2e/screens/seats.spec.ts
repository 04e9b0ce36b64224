import type { Page } from '@playwright/test';

import { leaveAlbum, revokeSeat, type SeatList } from '@/network/generated';

import {
  expectImageLoaded,
  getTiles,
  openSeededAlbum,
  openSeededPetScreen,
} from '../support/album';
import {
  createOwnedAlbum,
  createSharedAlbum,
  createTestInvite,
  createTestSeat,
  LONG_PERSON_NAME,
} from '../support/api';
import { getButton, openApp, setOffline } from '../support/app';
import { downgradeUser } from '../support/billing';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';
import { API_URL } from '../support/urls';

async function selectSeat(page: Page, name: string) {
  await getButton(page, new RegExp(`^${name}`)).click();
  await page.getByRole('dialog', { name }).waitFor();
}

async function openSeededSeat(page: Page) {
  await openSeededPetScreen(page, 'seats');
  await selectSeat(page, 'Priya');
}

async function openHolderMenu(page: Page) {
  await openSeededAlbum(page, { email: 'rose@example.com' });
  await getButton(page, 'Album options').click();
  await page.getByText('What you can do').waitFor();
}

defineScreen('seats', async (page) => {
  await openSeededPetScreen(page, 'seats');
  await page.getByText('Grandma').waitFor();
});

defineState('seats-empty', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/seats`);
  await page.getByText('Only you can see Biscuit').waitFor();
});

defineRequestStates('seats', '/pets/:petId/seats', '/pets/:petId/seats');

defineScreen('seat-detail', openSeededSeat);

defineState('seat-detail-level-change', async (page) => {
  await openSeededSeat(page);
  await page.getByRole('radio', { name: 'Family' }).click();
  await page.getByText('Move Priya to Family?').waitFor();
});

defineState('seat-detail-revoke', async (page) => {
  await openSeededSeat(page);
  await getButton(page, 'Revoke seat').click();
  await page.getByText('Revoke Priya’s seat?').waitFor();
});

defineState('seat-detail-offline', async (page) => {
  await openSeededSeat(page);
  await setOffline(page, true);
  await page.getByText('Changing a seat needs a connection.').waitFor();
});

defineState('seat-detail-limit-reached', async (page) => {
  const { owner, pet } = await createSharedAlbum();
  await createTestInvite(owner, pet, { displayName: 'Rose', level: 'family' });
  await openApp(page, owner, `/pets/${pet.id}/seats`);
  await selectSeat(page, 'Priya');
  await page.getByRole('radio', { name: 'Family' }).click();
  await getButton(page, 'Upgrade').waitFor();
});

defineState('seat-detail-read-only-long-name', async (page) => {
  const { owner, pet } = await createOwnedAlbum({ isMember: true });
  await createTestSeat(owner, pet, { level: 'family' });
  await createTestSeat(owner, pet, { level: 'family', displayName: LONG_PERSON_NAME });
  await downgradeUser(owner);
  await openApp(page, owner, `/pets/${pet.id}/seats`);
  await selectSeat(page, LONG_PERSON_NAME);
});

defineState('seat-detail-expired', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await createTestInvite(owner, pet, { contact: 'priya@example.com' });
  // Advancing the server's clock would affect the scenes that run in parallel.
  await page.route(`${API_URL}/pets/${pet.id}/seats`, async (route) => {
    const response = await route.fetch();
    const { items, usage }: SeatList = await response.json();
    const expiredSeats = items.map((seat) => ({ ...seat, isInviteExpired: true }));
    await route.fulfill({ response, json: { items: expiredSeats, usage } });
  });
  await openApp(page, owner, `/pets/${pet.id}/seats`);
  await selectSeat(page, 'Priya');
});

defineState('seat-detail-ended', async (page) => {
  const { owner, holder, pet } = await createSharedAlbum();
  await createTestSeat(owner, pet, { displayName: LONG_PERSON_NAME });
  await leaveAlbum({ client: holder.client, path: { id: pet.id } });
  await openApp(page, owner, `/pets/${pet.id}/seats`);
  await selectSeat(page, 'Priya');
});

defineScreen('seat-holder-menu', openHolderMenu);

defineState('seat-holder-leave', async (page) => {
  await openHolderMenu(page);
  await getButton(page, 'Leave album').click();
  await page.getByText('Leave Biscuit’s album?').waitFor();
});

defineState('seat-revoked', async (page) => {
  const { owner, holder, pet, seat } = await createSharedAlbum();
  await openApp(page, holder, `/pets/${pet.id}`);
  await expectImageLoaded(getTiles(page).locator('img[src*="/media/"]'));
  await page.waitForLoadState('networkidle');
  await revokeSeat({ client: owner.client, path: { id: seat.id } });
  await getTiles(page).first().click();
  await page.getByText('That album is no longer shared with you').waitFor();
});
