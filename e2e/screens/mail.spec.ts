import { expect, type Page } from '@playwright/test';

import { requestCode } from '@/network/generated';

import { createTestUser, devApi } from '../support/api';
import { createReportedAlbum, createTestModerator } from '../support/moderation';
import { defineScreen } from '../support/scenes';

async function listMail(recipient: string): Promise<{ html: string }[]> {
  return (await devApi.get('/mail', { params: { to: recipient } })).data.items;
}

async function openLatestMail(page: Page, recipient: string) {
  await expect.poll(() => listMail(recipient)).not.toEqual([]);
  const [mail] = await listMail(recipient);
  await page.setContent(mail!.html);
}

defineScreen('mail-sign-in', async (page) => {
  const { client, email } = await createTestUser();
  await requestCode({ client, body: { email } });
  await openLatestMail(page, email);
});

defineScreen('mail-new-report', async (page) => {
  const { email } = await createTestModerator();
  await createReportedAlbum();
  await openLatestMail(page, email);
});
