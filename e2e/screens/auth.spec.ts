import { expect, type Page } from '@playwright/test';

import { createRandomEmail } from '../support/api';
import { getButton, setOffline } from '../support/app';
import { defineScreen, defineState } from '../support/scenes';
import { enterCode, readEmailedCode, requestSignInCode } from '../support/signIn';

async function enterWrongCode(page: Page, email: string) {
  await enterCode(page, (await readEmailedCode(email)) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeEmpty();
}

defineScreen('sign-in', async (page) => {
  await page.goto('/');
  await getButton(page, 'Email me a code').waitFor();
});

defineState('sign-in-offline', async (page) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(createRandomEmail());
  await setOffline(page, true);
  await getButton(page, 'Email me a code').click();
  await page.getByText('This needs a connection').waitFor();
});

defineScreen('sign-up', async (page) => {
  await page.goto('/sign-up');
  await page.getByText('Every good day, kept').waitFor();
});

defineState('sign-up-invalid', async (page) => {
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: 'Email' }).fill('ana@example');
  await getButton(page, 'Email me a code').click();
  await page.getByText('Enter a name.').waitFor();
});

defineScreen('code', (page) => requestSignInCode(page, createRandomEmail()));

defineState('code-wrong', async (page) => {
  const email = createRandomEmail();
  await requestSignInCode(page, email);
  await enterWrongCode(page, email);
});

defineState('code-locked', async (page) => {
  const email = createRandomEmail();
  await requestSignInCode(page, email);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterWrongCode(page, email);
  }
  await page.getByText('Try again in 15 minutes').waitFor();
});

defineState('code-no-account', async (page) => {
  const email = createRandomEmail();
  await requestSignInCode(page, email);
  await enterCode(page, await readEmailedCode(email));
  await page.getByText('No account yet').waitFor();
});
