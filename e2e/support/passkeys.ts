import type { Page } from '@playwright/test';

import type { TestUser } from './api';
import { getButton, openApp } from './app';

/** Gives the page a platform authenticator whose user passes every verification. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Adds a passkey from Settings, and stays on the Passkeys screen. */
export async function addPasskey(page: Page, user: TestUser) {
  await addVirtualAuthenticator(page);
  await openApp(page, user, '/settings');
  await getButton(page, /^Passkeys/).click();
  await getButton(page, 'Add a passkey').click();
  await page.getByText('Not used yet').waitFor();
}
