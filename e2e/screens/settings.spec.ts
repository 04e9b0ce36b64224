import type { Page } from '@playwright/test';

import { createExport, getAccount } from '@/network/generated';

import { createSharedAlbum, createTestUser, getSeededAlbum } from '../support/api';
import { getButton, openApp, setOffline } from '../support/app';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';
import { API_URL } from '../support/urls';

async function openSettings(page: Page) {
  const { user } = await getSeededAlbum();
  await openApp(page, user, '/settings');
  await page.getByText('Sign in without a code').waitFor();
}

defineScreen('settings', openSettings);

defineState('settings-end', async (page) => {
  await openSettings(page);
  await page.getByText('Nothing public').evaluate((element) => element.scrollIntoView());
});

defineState('settings-long-name', async (page) => {
  const user = await createTestUser({ displayName: 'Maximiliana Wolfeschlegelsteinhausenberg' });
  await createExport({ client: user.client });
  await openApp(page, user, '/settings');
  await page.getByText('Link lasts').waitFor();
});

defineState('settings-spanish', async (page) => {
  const { owner } = await createSharedAlbum();
  await openApp(page, owner, '/settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByText('Entra sin código').waitFor();
});

defineState('settings-suspended', async (page) => {
  const user = await createTestUser();
  const { data: account } = await getAccount({ client: user.client });
  await page.route(`${API_URL}/me`, (route) =>
    route.fulfill({ json: { ...account, isSuspended: true } }),
  );
  await openApp(page, user, '/settings');
  await page.getByText('Your account is suspended').waitFor();
});

defineState('settings-name', async (page) => {
  await openSettings(page);
  await getButton(page, /maya@example.com/).click();
  await page.getByRole('textbox', { name: 'Your name' }).waitFor();
});

defineState('settings-language', async (page) => {
  await openSettings(page);
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).waitFor();
});

defineState('settings-sign-out-offline', async (page) => {
  await openSettings(page);
  await setOffline(page, true);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out on this phone').waitFor();
});

defineRequestStates('settings', '/settings', '/me');
