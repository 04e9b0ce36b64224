import { expect, test, type Page } from '@playwright/test';

import { listPets } from '@/network/generated';

import { createJpeg, createTestUser, type TestUser } from '../support/api';
import { getButton, openApp } from '../support/app';
import { createJpegFile, pickFiles } from '../support/upload';

async function fillPetForm(page: Page, user: TestUser) {
  await openApp(page, user);
  await getButton(page, 'Add pet').click();
  await page.getByRole('radio', { name: 'Dog' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
}

test('acceptance check 1: a free account adds a pet and then gets the upgrade prompt', async ({
  page,
}) => {
  await fillPetForm(page, await createTestUser());

  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('Upgrade to add another pet')).toBeVisible();
  await expect(page.getByText('Biscuit', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Add pet')).toBeHidden();
});

test('an image picked in the Pet Form becomes the cover', async ({ page }) => {
  const user = await createTestUser();
  await fillPetForm(page, user);
  await getButton(page, 'Add a cover photo').click();
  await pickFiles(page, [createJpegFile(await createJpeg())]);
  await getButton(page, 'Change cover').waitFor();

  await getButton(page, 'Save').click();

  await expect(page.getByText('1 photo added')).toBeVisible();
  const { data } = await listPets({ client: user.client });
  expect(data.items.find(({ role }) => role === 'owner')?.coverPhotoId).toEqual(expect.any(String));
});
