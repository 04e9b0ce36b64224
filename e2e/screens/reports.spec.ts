import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';

import { createBlock } from '@/network/generated';

import {
  createOwnedAlbum,
  createSharedAlbum,
  createTestSeat,
  createTestUser,
  getSeededAlbum,
  LONG_PERSON_NAME,
} from '../support/api';
import { getButton, openApp, setOffline } from '../support/app';
import { createReportedAlbum, openReportSheet, submitReport } from '../support/moderation';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';

async function openSheetAsHolder(page: Page) {
  const { holder, photo } = await createSharedAlbum();
  await openReportSheet(page, holder, photo.id);
}

async function openBlockList(page: Page) {
  const { owner, pet } = await createOwnedAlbum();
  for (const displayName of [LONG_PERSON_NAME, 'Tom']) {
    const { seat } = await createTestSeat(owner, pet, { displayName });
    await createBlock({ client: owner.client, body: { seatId: seat.id } });
  }
  await openApp(page, owner, '/settings/blocked');
  await page.getByText(LONG_PERSON_NAME).waitFor();
}

defineScreen('report-sheet', async (page) => {
  await openSheetAsHolder(page);
  await page.getByRole('radio', { name: 'Not mine' }).click();
});

defineState('report-sheet-invalid', async (page) => {
  await openSheetAsHolder(page);
  await getButton(page, 'Send report').click();
  await page.getByText('Choose a reason.').waitFor();
});

defineState('report-sheet-offline', async (page) => {
  await openSheetAsHolder(page);
  await setOffline(page, true);
  await submitReport(page, 'The caption is aimed at me.');
  await page.getByText('This needs a connection').waitFor();
});

defineState('report-sheet-sent', async (page) => {
  await openSheetAsHolder(page);
  await submitReport(page);
  await page.getByText('Thanks for telling us').waitFor();
});

defineScreen('my-reports', async (page) => {
  const { user } = await getSeededAlbum();
  await openApp(page, user, '/settings/reports');
  await page.getByText('Upheld').waitFor();
});

defineState('my-reports-answered', async (page) => {
  const { user } = await getSeededAlbum();
  await openApp(page, user, '/settings/reports');
  await getButton(page, 'Contact support').scrollIntoViewIfNeeded();
});

defineState('my-reports-overdue', async (page) => {
  const { holder, report } = await createReportedAlbum({
    note: 'That collar looks far too tight.',
  });
  await page.clock.setSystemTime(addHours(report.deadlineAt, 1));
  await openApp(page, holder, '/settings/reports');
  await page.getByText('our answer was due').waitFor();
});

defineState('block-dialog', async (page) => {
  const { holder, pet } = await createSharedAlbum();
  await openApp(page, holder, `/pets/${pet.id}`);
  await getButton(page, 'Album options').click();
  await getButton(page, 'Block Maya').click();
  await page.getByText('Block Maya?').waitFor();
});

defineScreen('blocked-people', openBlockList);

defineState('blocked-people-unblock', async (page) => {
  await openBlockList(page);
  await page.getByText(LONG_PERSON_NAME).click();
  await page.getByText('Earlier seats don’t come back').waitFor();
});

const LIST_SCREENS = [
  { name: 'my-reports', path: '/settings/reports', apiPath: '/reports', emptyTitle: 'No reports' },
  {
    name: 'blocked-people',
    path: '/settings/blocked',
    apiPath: '/blocks',
    emptyTitle: 'Nobody is blocked',
  },
];

for (const { name, path, apiPath, emptyTitle } of LIST_SCREENS) {
  defineState(`${name}-empty`, async (page) => {
    await openApp(page, await createTestUser(), path);
    await page.getByText(emptyTitle).waitFor();
  });

  defineRequestStates(name, path, apiPath);
}
