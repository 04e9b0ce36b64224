import { expect, test, type Page } from '@playwright/test';

import { updateSeat, type Pet } from '@/network/generated';

import { getTiles } from '../support/album';
import {
  createJpeg,
  createOwnedAlbum,
  createSharedAlbum,
  createTestInvite,
  createTestSeat,
  type TestUser,
} from '../support/api';
import { getButton, openApp } from '../support/app';
import { signUp } from '../support/signIn';
import { createJpegFile, pickFiles } from '../support/upload';

async function openFirstPhoto(page: Page, viewer: TestUser, pet: Pet) {
  await openApp(page, viewer, `/pets/${pet.id}`);
  await getTiles(page).first().click();
  await expect(getButton(page, 'Report')).toBeVisible();
}

test('acceptance check 3: a second Family invite is refused and Friends stays available', async ({
  page,
}) => {
  const { owner, pet } = await createSharedAlbum({ level: 'family' });
  await openApp(page, owner, `/pets/${pet.id}`);
  await getButton(page, 'Manage seats').click();
  await getButton(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');

  await page.getByRole('radio', { name: /^Family/ }).click();

  await expect(page.getByText('Your plan has 1 Family seat, and it’s taken.')).toBeVisible();
  await expect(getButton(page, 'Create invite')).toBeDisabled();

  await page.getByRole('radio', { name: /^Friends/ }).click();
  await getButton(page, 'Create invite').click();

  await expect(page.getByText('Sam is invited to Biscuit’s album')).toBeVisible();
});

test('acceptance check 5: switching off downloads affects one holder only', async ({ page }) => {
  const { owner, pet, ...priya } = await createSharedAlbum();
  const tom = await createTestSeat(owner, pet, { displayName: 'Tom' });
  for (const { id } of [priya.seat, tom.seat]) {
    await updateSeat({
      client: owner.client,
      path: { id },
      body: { permissions: { download: true } },
    });
  }
  await openApp(page, owner, `/pets/${pet.id}/seats`);
  await getButton(page, /^Priya/).click();

  const update = page.waitForResponse(`**/seats/${priya.seat.id}`);
  await page.getByRole('switch', { name: 'Download', checked: true }).click();
  await update;

  await openFirstPhoto(page, priya.holder, pet);
  await expect(getButton(page, 'Save')).toBeHidden();
  await openFirstPhoto(page, tom.holder, pet);
  await expect(getButton(page, 'Save')).toBeVisible();
});

test('acceptance check 6: a seat revoked during viewing loses the photo and the pet', async ({
  page,
  browser,
}) => {
  const { owner, holder, pet } = await createSharedAlbum({ level: 'family' });
  const imageResponse = page.waitForResponse(/\/media\/.*display/);
  await openFirstPhoto(page, holder, pet);
  const imageUrl = (await imageResponse).url();

  const ownerPage = await browser.newPage();
  await openApp(ownerPage, owner, `/pets/${pet.id}/seats`);
  await getButton(ownerPage, /^Priya/).click();
  await getButton(ownerPage, 'Revoke seat').click();
  await getButton(ownerPage, 'Revoke').click();
  await expect(ownerPage.getByText('Past seats')).toBeVisible();
  await ownerPage.close();

  expect((await page.request.get(imageUrl)).status()).toBe(403);
  await getButton(page, 'Save').click();
  await expect(page.getByText('That album is no longer shared with you')).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(page.getByText('Add your first pet')).toBeVisible();
  await expect(page.getByText('Biscuit')).toHaveCount(0);
});

test('acceptance check 7: other holders see a contribution only after approval', async ({
  page,
}) => {
  const { owner, holder, pet } = await createSharedAlbum();
  const { holder: otherHolder } = await createTestSeat(owner, pet, { displayName: 'Tom' });
  const albumPath = `/pets/${pet.id}`;
  await openApp(page, holder, albumPath);
  await getButton(page, 'Contribute').click();
  await pickFiles(page, [createJpegFile(await createJpeg())]);
  await getButton(page, 'Send 1 photo').click();
  await expect(getButton(page, /^Photo, .*Waiting/)).toBeVisible();

  await openApp(page, otherHolder, albumPath);
  await expect(getTiles(page)).toHaveCount(1);

  await openApp(page, owner, albumPath);
  await getButton(page, 'Review queue 1').click();
  await getButton(page, 'Approve').click();
  await expect(page.getByText('All caught up')).toBeVisible();

  await openApp(page, otherHolder, albumPath);
  await expect(getTiles(page)).toHaveCount(2);
});

test('an invite link opened while signed out resumes after sign-up', async ({ page }) => {
  const { owner, pet } = await createOwnedAlbum();
  const { inviteCode } = await createTestInvite(owner, pet);
  await page.goto(`/invite/${inviteCode}`);
  await expect(page.getByText('Your invite is waiting')).toBeVisible();

  await signUp(page);
  await getButton(page, 'Accept').click();

  await expect(page).toHaveURL(`/pets/${pet.id}`);
  await getButton(page, 'Back').click();
  await expect(page.getByText('Shared with you')).toBeVisible();
});
