import type { Page } from '@playwright/test';

import { updateSeat } from '@/network/generated';

import {
  createJpeg,
  createOwnedAlbum,
  createSharedAlbum,
  createTestPet,
  createTestPhoto,
  createTestUser,
  getSeededAlbum,
  LONG_PET_NAME,
} from '../support/api';
import {
  denyMediaPermission,
  failRequests,
  getButton,
  openApp,
  setOffline,
  stallRequests,
} from '../support/app';
import { defineScreen, defineState } from '../support/scenes';
import {
  createJpegFile,
  createNearlyFullAlbum,
  downloadSeededFiles,
  openUploadWithFiles,
  uploadToDeletedGallery,
  VIDEO_FILE,
} from '../support/upload';

async function pickSeededFiles(page: Page, fileCount: number, email?: string) {
  const { user, pet } = await getSeededAlbum(email);
  await stallRequests(page, '/photos');
  await openUploadWithFiles(page, user, pet, await downloadSeededFiles(fileCount));
  await page.getByRole('button', { name: `${fileCount} photos`, disabled: false }).waitFor();
}

async function startUploads(page: Page) {
  await pickSeededFiles(page, 5);
  await getButton(page, 'Add 5 photos').click();
  await getButton(page, 'Uploading 1 of 5').waitFor();
}

defineScreen('upload', async (page) => {
  await pickSeededFiles(page, 3);
  const captionField = page.getByRole('textbox', { name: 'Caption' });
  await captionField.fill('Sand in every direction');
  await captionField.blur();
});

defineState('upload-empty', async (page) => {
  const owner = await createTestUser();
  const pet = await createTestPet(owner, { name: LONG_PET_NAME });
  await openApp(page, owner, `/pets/${pet.id}/upload`);
  await page.getByText('Only you will see these.').waitFor();
});

defineState('upload-contributor', (page) => pickSeededFiles(page, 8, 'rose@example.com'));

defineState('upload-offline', async (page) => {
  await pickSeededFiles(page, 2);
  await setOffline(page, true);
  await page.getByText('These will be sent when you’re back online.').waitFor();
});

defineState('upload-video-refused', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openUploadWithFiles(page, owner, pet, [VIDEO_FILE, ...(await downloadSeededFiles(2))]);
  await page.getByText('Video and live photos need the paid plan').waitFor();
});

defineState('upload-album-full', async (page) => {
  const { owner, pet } = await createNearlyFullAlbum();
  await openUploadWithFiles(page, owner, pet, [createJpegFile(await createJpeg(2_000_000))]);
  await page.getByText('Your album is full.').waitFor();
});

defineState('upload-unreadable-file', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openUploadWithFiles(page, owner, pet, [createJpegFile(Buffer.from('plain text'))]);
  await page.getByText('1 file was left out').waitFor();
});

defineState('upload-denied', async (page) => {
  const { owner, holder, pet, seat } = await createSharedAlbum();
  await updateSeat({
    client: owner.client,
    path: { id: seat.id },
    body: { permissions: { contribute: false } },
  });
  await openApp(page, holder, `/pets/${pet.id}/upload`);
  await page.getByText('You can’t add photos here').waitFor();
});

defineState('upload-error', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await failRequests(page, '/pets');
  await failRequests(page, `/pets/${pet.id}`);
  await openApp(page, owner, `/pets/${pet.id}/upload`);
  await page.getByRole('heading', { name: 'That didn’t load' }).waitFor();
});

defineState('upload-status-bar', startUploads);

defineScreen('upload-queue', async (page) => {
  await startUploads(page);
  await getButton(page, 'Uploading 1 of 5').click();
  await getButton(page, 'Cancel all').waitFor();
});

defineState('upload-queue-failures', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  const jpeg = await createJpeg();
  const files = [jpeg, jpeg, jpeg.subarray(0, 5000)].map(createJpegFile);
  await openUploadWithFiles(page, owner, pet, files);
  await getButton(page, 'Add 3 photos').click();
  await getButton(page, '1 photo wasn’t added').click();
  await page.getByText('Already in this album').waitFor();
});

defineState('upload-queue-album-full', async (page) => {
  const { owner, pet } = await createNearlyFullAlbum();
  await openUploadWithFiles(page, owner, pet, [createJpegFile(await createJpeg(600_000))]);
  await page.getByRole('button', { name: 'Add 1 photo', disabled: false }).waitFor();
  await createTestPhoto(owner, pet, { file: new Blob([await createJpeg(600_000)]) });
  await getButton(page, 'Add 1 photo').click();
  await getButton(page, '1 photo wasn’t added').click();
  await getButton(page, 'Retry all').waitFor();
});

defineState('upload-queue-gallery-deleted', async (page) => {
  await uploadToDeletedGallery(page);
  await getButton(page, 'Choose another gallery').waitFor();
});

async function pickWithoutPermission(page: Page, sourceLabel: string) {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/upload`);
  await denyMediaPermission(page);
  await getButton(page, sourceLabel).click();
  await getButton(page, 'Open Settings').waitFor();
}

defineState('upload-library-denied', (page) => pickWithoutPermission(page, 'Choose from library'));

defineState('upload-camera-denied', (page) => pickWithoutPermission(page, 'Take a photo'));
