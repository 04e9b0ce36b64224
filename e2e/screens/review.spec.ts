import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getTiles, openSeededAlbum } from '../support/album';
import { createOwnedAlbum, createTestPet, createTestPhoto, createTestSeat } from '../support/api';
import { failRequests, getButton, openApp, setOffline, stallRequests } from '../support/app';
import { downgradeUser } from '../support/billing';
import { defineScreen, defineState } from '../support/scenes';
import { LONG_PERSON_NAME } from '../support/seats';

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
  const file = new Blob([await readFile('server/dev/seed/clip.mp4')]);
  await createTestPhoto(holder, pet, { file, mediaType: 'video' });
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

defineState('review-queue-loading', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await stallRequests(page, `/pets/${pet.id}/photos`);
  await openApp(page, owner, `/pets/${pet.id}/review`);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineState('review-queue-error', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await failRequests(page, `/pets/${pet.id}/photos`);
  await openApp(page, owner, `/pets/${pet.id}/review`);
  await page.getByText('That didn’t load').waitFor();
});
