import { expect, test, type Page } from '@playwright/test';

import { listPhotos, listReports, type Pet } from '@/network/generated';

import { createSharedAlbum, createTestSeat, type TestUser } from '../support/api';
import { getButton, openApp } from '../support/app';
import { openConsole, openReportSheet, submitReport } from '../support/moderation';

const HTML_NOTE = '<b>Rude</b> & <i>unkind</i>';

async function countVisiblePhotos({ client }: TestUser, pet: Pet) {
  return (await listPhotos({ client, path: { id: pet.id } })).data.items.length;
}

async function getOwnReport({ client }: TestUser) {
  return (await listReports({ client })).data.items[0]!;
}

/** Reports a photo in the app, then opens that report from the console's queue. */
async function reportPhotoAndOpenConsole(page: Page) {
  const album = await createSharedAlbum();
  await openReportSheet(page, album.holder, album.photo.id);
  await submitReport(page, HTML_NOTE);
  await getButton(page, 'Done').click();
  const report = await getOwnReport(album.holder);
  await openConsole(page);
  await page.locator(`a[href$="${report.id}"]`).click();
  await expect(page.getByRole('img', { name: 'The reported photo' })).toBeVisible();
  await expect(page.getByText(HTML_NOTE)).toBeVisible();
  return album;
}

test('acceptance check 8: a reported photo is hidden for all, with a 24-hour deadline', async ({
  page,
}) => {
  const { owner, holder, pet, photo } = await createSharedAlbum();
  const { holder: otherHolder } = await createTestSeat(owner, pet);
  await openReportSheet(page, holder, photo.id);

  await submitReport(page);
  await expect(page.getByText('Our answer will reach your Inbox within 24 hours')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByText('This photo is gone')).toBeVisible();
  for (const user of [holder, owner, otherHolder]) {
    expect(await countVisiblePhotos(user, pet)).toBe(0);
  }
  const report = await getOwnReport(holder);
  expect(Date.parse(report.deadlineAt) - Date.parse(report.createdAt)).toBe(86_400_000);
  await page.goto('/settings');
  await getButton(page, /My reports/).click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  await expect(page.getByText('We’ll answer by')).toBeVisible();
});

test('an upheld report deletes the photo and answers the reporter', async ({ page }) => {
  const { owner, holder, pet } = await reportPhotoAndOpenConsole(page);

  await page.getByLabel('Message to the reporter').fill('We are sorry that you saw this.');
  await getButton(page, 'Uphold').click();
  await getButton(page, 'Uphold and delete').click();
  await expect(page.getByRole('status')).toContainText('Report upheld');

  await openApp(page, holder, '/inbox');
  await page.getByText('We removed the photo you reported').click();
  await expect(page.getByText('Upheld')).toBeVisible();
  await expect(page.getByText('We are sorry that you saw this.')).toBeVisible();
  expect(await countVisiblePhotos(owner, pet)).toBe(0);
});

test('a dismissed report restores the photo and answers the reporter', async ({ page }) => {
  const { holder, pet } = await reportPhotoAndOpenConsole(page);

  await getButton(page, 'Dismiss').click();
  await expect(page.getByRole('status')).toContainText('Report dismissed');

  await openApp(page, holder, '/inbox');
  await page.getByText('We looked at the photo you reported').click();
  await expect(page.getByText('Dismissed')).toBeVisible();
  await expect(page.getByText(HTML_NOTE)).toBeVisible();
  expect(await countVisiblePhotos(holder, pet)).toBe(1);
});
