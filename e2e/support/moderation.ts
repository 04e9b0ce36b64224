import type { Page } from '@playwright/test';

import { createReport, type ReportInput } from '@/network/generated';

import { createRandomEmail, createSharedAlbum, devApi, type TestUser } from './api';
import { getButton, openApp } from './app';
import { readEmailedCode } from './signIn';
import { API_URL } from './urls';

/** A new moderator each time, because one email gets only 5 codes in 15 minutes. */
export async function createTestModerator() {
  const email = createRandomEmail();
  await devApi.post('/sessions', { email, displayName: 'Noor', isModerator: true });
  return { email };
}

export async function requestConsoleCode(page: Page, path = '/') {
  const { email } = await createTestModerator();
  await page.goto(`${API_URL}/console${path}`);
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  return readEmailedCode(email);
}

export async function submitConsoleCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
  await getButton(page, 'Sign in').click();
}

/** Opens the console at `path`, signing in as a new moderator on the way. */
export async function openConsole(page: Page, path = '/') {
  await submitConsoleCode(page, await requestConsoleCode(page, path));
  await getButton(page, 'Sign out').waitFor();
}

export async function createReportedAlbum(input: Partial<ReportInput> = {}) {
  const album = await createSharedAlbum();
  const { data: report } = await createReport({
    client: album.holder.client,
    path: { id: album.photo.id },
    body: { reason: 'inappropriate', ...input },
  });
  return { ...album, report };
}

export async function openReportSheet(page: Page, reporter: TestUser, photoId: string) {
  await openApp(page, reporter, `/photos/${photoId}`);
  await getButton(page, 'Report').click();
  await page.getByRole('dialog', { name: 'Report this photo' }).waitFor();
}

export async function submitReport(page: Page, note = '') {
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill(note);
  await getButton(page, 'Send report').click();
}
