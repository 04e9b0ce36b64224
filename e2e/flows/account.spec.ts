import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { getAccount } from '@/network/generated';

import {
  createJpeg,
  createOwnedAlbum,
  createSharedAlbum,
  createTestPhoto,
  createTestUser,
} from '../support/api';
import { getButton, openApp } from '../support/app';
import { addPasskey } from '../support/passkeys';
import { enterCode, readEmailedCode, requestSignInCode } from '../support/signIn';

test('acceptance check 10: an export holds 3 originals and a metadata file', async ({ page }) => {
  const { owner, pet } = await createOwnedAlbum();
  const originals = [await createJpeg(), await createJpeg(), await createJpeg()];
  for (const original of originals) {
    await createTestPhoto(owner, pet, { file: new Blob([original]) });
  }
  await openApp(page, owner, '/settings');
  await getButton(page, /^Export/).click();

  await getButton(page, 'Start export').click();
  await expect(page.getByRole('heading', { name: 'Your export is ready' })).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download').click(),
  ]);

  const { 'metadata.json': metadata, ...files } = unzipSync(await readFile(await download.path()));
  expect(Object.values(files).map((bytes) => Buffer.from(bytes))).toEqual(originals);
  expect(JSON.parse(strFromU8(metadata!)).photos).toHaveLength(3);
});

test('acceptance check 12: a deleted account cannot sign in and its pet is gone', async ({
  page,
}) => {
  const { owner, holder } = await createSharedAlbum();
  await openApp(page, holder);
  await expect(page.getByText('Biscuit')).toBeVisible();
  await openApp(page, owner, '/settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await requestSignInCode(page, owner.email);
  await enterCode(page, await readEmailedCode(owner.email));
  await expect(page.getByText('No account yet')).toBeVisible();
  await openApp(page, holder);
  await expect(page.getByText('Add your first pet')).toBeVisible();
  await expect(page.getByText('Biscuit')).toBeHidden();
});

test('a passkey signs in without an email', async ({ page }) => {
  const { owner } = await createOwnedAlbum();
  await addPasskey(page, owner);
  await page.goBack();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out on this phone').click();

  await getButton(page, 'Sign in with a passkey').click();

  await expect(page.getByText('Biscuit')).toBeVisible();
});

test('the choice of Spanish reaches the server and survives a restart', async ({ page }) => {
  const user = await createTestUser();
  await openApp(page, user, '/settings');
  await getButton(page, /^Language/).click();

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect.poll(async () => (await getAccount({ client: user.client })).data.locale).toBe('es');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});
