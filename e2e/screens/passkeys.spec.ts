import { createTestUser } from '../support/api';
import { getButton, openApp } from '../support/app';
import { addPasskey, addVirtualAuthenticator } from '../support/passkeys';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';

defineScreen('passkeys', async (page) => addPasskey(page, await createTestUser()));

defineState('passkeys-empty', async (page) => {
  await openApp(page, await createTestUser(), '/settings/passkeys');
  await page.getByText('Skip the email code').waitFor();
});

defineState('passkeys-remove', async (page) => {
  await addPasskey(page, await createTestUser());
  await getButton(page, 'Remove Passkey').click();
  await page.getByText('Remove this passkey?').waitFor();
});

defineState('passkeys-duplicate', async (page) => {
  await addPasskey(page, await createTestUser());
  await getButton(page, 'Add a passkey').click();
  await page.getByText('couldn’t save a passkey').waitFor();
});

defineRequestStates('passkeys', '/settings/passkeys', '/passkeys');

defineState('passkeys-sign-in-cancelled', async (page) => {
  await addVirtualAuthenticator(page);
  await page.goto('/sign-in');
  await getButton(page, 'Sign in with a passkey').click();
  await page.getByText('No passkey?').waitFor();
});
