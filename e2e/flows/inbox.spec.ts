import { expect, test } from '@playwright/test';

import { createSharedAlbum, createTestPhoto, devApi } from '../support/api';
import { getButton, openApp } from '../support/app';

test('a holder without push finds new photos through the Inbox badge', async ({ page }) => {
  const { owner, holder, pet } = await createSharedAlbum();
  await createTestPhoto(owner, pet);
  await createTestPhoto(owner, pet);
  await openApp(page, holder);

  await page.getByRole('tab', { name: 'Inbox 1' }).click();
  await getButton(page, /Maya added 2 photos of Biscuit/).click();
  await expect(page).toHaveURL(`/pets/${pet.id}`);
  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a tapped push opens its screen', async ({ page }) => {
  const { holder, pet } = await createSharedAlbum();
  await openApp(page, holder, '/inbox');
  const registration = page.waitForResponse('**/me/push-token');
  await getButton(page, 'Turn on').click();
  await registration;

  await devApi.post('/push-events', { email: holder.email, type: 'contribution_rejected' });
  await getButton(page, /What you sent wasn’t added/).click();

  await expect(page).toHaveURL(`/pets/${pet.id}`);
});
