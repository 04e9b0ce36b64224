import { expect, test } from '@playwright/test';

import { enterCode, requestSignInCode, signUp } from '../support/signIn';

test('a new user signs up with the emailed code and reaches My Pets', async ({ page }) => {
  await page.goto('/');
  await signUp(page);

  await expect(page.getByText('Add your first pet')).toBeVisible();
});

test('the session is restored at the next launch', async ({ page }) => {
  await requestSignInCode(page, 'sam@example.com');
  await enterCode(page, '123456');
  await page.getByText('Juno').waitFor();

  await page.reload();

  await expect(page.getByText('Juno')).toBeVisible();
});
