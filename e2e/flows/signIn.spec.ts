import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { getButton } from '../support/app';
import { enterCode, readEmailedCode, requestSignInCode } from '../support/signIn';

test('a new user signs up with the emailed code and reaches My Pets', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByText('Check your email').waitFor();

  await enterCode(page, await readEmailedCode(email));

  await expect(page.getByText('Add your first pet')).toBeVisible();
});

test('the session is restored at the next launch', async ({ page }) => {
  await requestSignInCode(page, 'sam@example.com');
  await enterCode(page, '123456');
  await page.getByText('Juno').waitFor();

  await page.reload();

  await expect(page.getByText('Juno')).toBeVisible();
});
