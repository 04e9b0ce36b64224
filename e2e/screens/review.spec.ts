import type { Page } from '@playwright/test';

import { getTiles, openSeededAlbum } from '../support/album';
import {
  createOwnedAlbum,
  createTestPet,
  createTestPhoto,
  createTestSeat,
  createTestVideo,
  LONG_PERSON_NAME,
} from '../support/api';
import { getButton, openApp, setOffline } from '../support/app';
import { downgradeUser } from '../support/billing';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';

function openSeededQueue(page: Page) {
  return openSeededAlbum(page, { subpath: '/review' });
}

defineScreen('review-queue', openSeededQueue);

defineState('review-queue-reject', async (page) => {
  await openSeededQueue(page);
  await getButton(page, 'Reject all').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).waitFor();
});

defineState('review-queue-approve-all', async (page) => {
  await openSeededQueue(page);
  await getButton(page, 'Approve all').click();
  await page.getByText(/^Approve these/).waitFor();
});

defineState('review-queue-offline', async (page) => {
  await openSeededQueue(page);
  await page.waitForLoadState('networkidle');
  await setOffline(page, true);
  await page.getByText('Approving and rejecting need a connection.').waitFor();
});

defineState('review-queue-video-long-name', async (page) => {
  const { owner, pet } = await createOwnedAlbum({ isMember: true });
  const { holder } = await createTestSeat(owner, pet, { displayName: LONG_PERSON_NAME });
  await createTestVideo(holder, pet);
  await openApp(page, owner, `/pets/${pet.id}/review`);
  await getTiles(page).waitFor();
});

defineState('review-queue-read-only', async (page) => {
  const { owner } = await createOwnedAlbum({ isMember: true });
  const pet = await createTestPet(owner, { name: 'Juno' });
  const { holder } = await createTestSeat(owner, pet);
  await createTestPhoto(holder, pet);
  await downgradeUser(owner);
  await openApp(page, owner, `/pets/${pet.id}/review`);
  await getTiles(page).waitFor();
});

defineState('review-queue-empty', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/review`);
  await page.getByText('All caught up').waitFor();
});

defineRequestStates('review-queue', '/pets/:petId/review', '/pets/:petId/photos');
