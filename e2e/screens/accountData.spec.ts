import type { Page } from '@playwright/test';

import { createExport } from '@/network/generated';

import { createSharedAlbum, createTestUser, getSeededAlbum } from '../support/api';
import { getButton, openApp, setOffline } from '../support/app';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';
import { API_URL } from '../support/urls';

async function openExportWithStatus(page: Page, status: 'queued' | 'failed' | 'expired') {
  const items = [{ id: 'export-1', status, progress: 0.42, createdAt: new Date().toISOString() }];
  await page.route(`${API_URL}/exports`, (route) => route.fulfill({ json: { items } }));
  await openApp(page, await createTestUser(), '/settings/export');
}

async function openReadyExport(page: Page) {
  const { owner } = await createSharedAlbum();
  await createExport({ client: owner.client });
  await openApp(page, owner, '/settings/export');
  await getButton(page, 'Download').waitFor();
}

async function openDeleteAccount(page: Page) {
  const { user } = await getSeededAlbum();
  await openApp(page, user, '/settings/delete');
  await page.getByText('Biscuit ·').waitFor();
}

defineScreen('export', async (page) => {
  await openApp(page, await createTestUser(), '/settings/export');
  await getButton(page, 'Start export').waitFor();
});

defineState('export-queued', async (page) => {
  await openExportWithStatus(page, 'queued');
  await page.getByText('42% packed').waitFor();
});

defineState('export-ready', openReadyExport);

defineState('export-downloading', async (page) => {
  await page.route(`${API_URL}/exports/*/archive*`, () => undefined);
  await openReadyExport(page);
  await getButton(page, 'Download').click();
  await getButton(page, 'Cancel').waitFor();
});

defineState('export-download-offline', async (page) => {
  await openReadyExport(page);
  await setOffline(page, true);
  await getButton(page, 'Download').click();
  await page.getByText('The download stopped').waitFor();
});

defineState('export-failed', async (page) => {
  await openExportWithStatus(page, 'failed');
  await page.getByText('That export didn’t finish').waitFor();
});

defineState('export-expired', async (page) => {
  await openExportWithStatus(page, 'expired');
  await page.getByText('Your export has expired').waitFor();
});

defineRequestStates('export', '/settings/export', '/exports');

defineScreen('delete-account', openDeleteAccount);

defineState('delete-account-dialog', async (page) => {
  await openDeleteAccount(page);
  await getButton(page, 'Delete my account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
});
