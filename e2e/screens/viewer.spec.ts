import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getTiles, openSeededAlbum, openSeededPetScreen } from '../support/album';
import { createTestUser } from '../support/api';
import {
  denyMediaPermission,
  failRequests,
  getButton,
  openApp,
  stallRequests,
} from '../support/app';
import { defineScreen, defineState } from '../support/scenes';

async function openViewer(page: Page, tileName: RegExp, email?: string) {
  await openSeededAlbum(page, { subpath: '/search', email });
  await page.getByRole('button', { name: tileName }).first().click();
  await page.getByRole('img', { name: tileName }).waitFor();
}

defineScreen('viewer', (page) => openViewer(page, /First swim/));

defineState('viewer-holder', (page) => openViewer(page, /Guest of honour/, 'priya@example.com'));

defineState('viewer-pending', (page) => openViewer(page, /Found a stick/, 'rose@example.com'));

defineState('viewer-review', async (page) => {
  await openSeededPetScreen(page, 'review');
  await getTiles(page).first().click();
  await page.getByText('Waiting for approval').waitFor();
});

defineState('viewer-save-denied', async (page) => {
  await openViewer(page, /First swim/);
  await denyMediaPermission(page);
  await getButton(page, 'Save').click();
  await page.getByText('Allow saving photos').waitFor();
});

defineState('viewer-live', (page) => openViewer(page, /^Live photo/));

defineState('viewer-video', async (page) => {
  await openViewer(page, /^Video/);
  await getButton(page, 'Play').waitFor();
});

for (const action of ['Details', 'Edit', 'Delete']) {
  defineState(`viewer-${action.toLowerCase()}`, async (page) => {
    await openViewer(page, /Guest of honour/);
    await getButton(page, action).click();
    await page.getByRole('dialog').waitFor();
  });
}

defineState('viewer-gone', async (page) => {
  await openApp(page, await createTestUser(), `/photos/${randomUUID()}`);
  await page.getByText('This photo is gone').waitFor();
});

defineState('viewer-loading', async (page) => {
  const path = `/photos/${randomUUID()}`;
  await stallRequests(page, path);
  await openApp(page, await createTestUser(), path);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineState('viewer-error', async (page) => {
  const path = `/photos/${randomUUID()}`;
  await failRequests(page, path);
  await openApp(page, await createTestUser(), path);
  await page.getByText('That didn’t load').waitFor();
});
