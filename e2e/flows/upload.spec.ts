import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { getAccount } from '@/network/generated';

import { getTiles } from '../support/album';
import { createJpeg, createOwnedAlbum } from '../support/api';
import { getButton, openApp } from '../support/app';
import {
  createJpegFile,
  createNearlyFullAlbum,
  openUploadWithFiles,
  pickFiles,
  uploadToDeletedGallery,
  VIDEO_FILE,
} from '../support/upload';

// An evening here is already the next day in UTC.
test.use({ timezoneId: 'America/Los_Angeles' });

test('acceptance check 2: a free user’s video is blocked with the paid-plan message', async ({
  page,
}) => {
  const { owner, pet } = await createOwnedAlbum();

  await openUploadWithFiles(page, owner, pet, [VIDEO_FILE]);

  await expect(
    page.getByText('Video and live photos need the paid plan', { exact: true }),
  ).toBeVisible();
  await expect(getButton(page, 'Add photos')).toBeDisabled();
});

test('acceptance check 9: a 2 MB photo at 49 MB gets a quota error and is not stored', async ({
  page,
}) => {
  const { owner, pet } = await createNearlyFullAlbum();

  await openUploadWithFiles(page, owner, pet, [createJpegFile(await createJpeg(2_000_000))]);

  await expect(page.getByText('Your album is full. Free up space or upgrade.')).toBeVisible();
  await expect(getButton(page, 'Add photos')).toBeDisabled();
  const { data: account } = await getAccount({ client: owner.client });
  expect(account.storageUsedBytes).toBe(49_000_000);
});

test('a photo from the last evening of a month appears under that month', async ({ page }) => {
  const { owner, pet } = await createOwnedAlbum();
  const jpeg = await sharp(await createJpeg())
    .withExif({ IFD2: { DateTimeOriginal: '2023:04:30 21:55:33', OffsetTimeOriginal: '-07:00' } })
    .toBuffer();
  await openApp(page, owner, `/pets/${pet.id}`);
  await getButton(page, 'Add photo').click();
  await pickFiles(page, [createJpegFile(jpeg)]);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Evening walk');

  await getButton(page, 'Add 1 photo').click();

  await expect(page.getByText('April 2023', { exact: true })).toBeVisible();
  await expect(getButton(page, /Evening walk/)).toHaveAccessibleName(/30 April 2023/);
});

test('a photo whose gallery was deleted is added to another gallery', async ({ page }) => {
  await uploadToDeletedGallery(page);

  await getButton(page, 'Choose another gallery').click();
  await page.getByRole('radio', { name: /^Naps/ }).click();

  await page.getByRole('tab', { name: /^Naps/ }).click();
  await expect(getTiles(page)).toHaveCount(1);
});
