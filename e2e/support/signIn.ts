import { expect, type Page } from '@playwright/test';

import { createRandomEmail, devApi } from './api';
import { getButton } from './app';

export async function readEmailedCode(email: string): Promise<string> {
  const { data } = await devApi.get('/mail', { params: { to: email } });
  // A moderator's newest mail can be about a report.
  const mail = data.items.find(({ subject }: { subject: string }) => /^\d{6} /.test(subject));
  return mail.subject.slice(0, 6);
}

export async function requestSignInCode(page: Page, email: string) {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

export async function enterCode(page: Page, code: string) {
  const response = page.waitForResponse('**/auth/code/verify');
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await response;
}

/** Creates an account with a random email, starting on the sign-in screen. */
export async function signUp(page: Page) {
  const email = createRandomEmail();
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByText('Check your email').waitFor();
  await enterCode(page, await readEmailedCode(email));
}
