import type { Page } from '@playwright/test';

import { deletePet } from '@/network/generated';

import { createTestUser, LONG_PERSON_NAME } from '../support/api';
import { getButton } from '../support/app';
import {
  createReportedAlbum,
  openConsole,
  requestConsoleCode,
  submitConsoleCode,
} from '../support/moderation';
import { defineScreen, defineState } from '../support/scenes';
import { API_URL } from '../support/urls';

async function openSeededReport(page: Page) {
  await openConsole(page);
  await page.getByRole('link', { name: 'it isn’t the first one' }).click();
  await getButton(page, 'Uphold').waitFor();
}

async function openSuspendDialog(page: Page) {
  const { email } = await createTestUser({
    displayName: LONG_PERSON_NAME,
  });
  await openConsole(page, '/accounts');
  await findAccount(page, email);
  await getButton(page, 'Suspend account').click();
}

async function findAccount(page: Page, email: string) {
  await page.getByLabel('Account email').fill(email);
  await getButton(page, 'Find').click();
}

async function suspendNewAccount(page: Page) {
  await openSuspendDialog(page);
  await getButton(page, 'Suspend').click();
  await getButton(page, 'Reinstate account').waitFor();
}

defineScreen('console-sign-in', (page) => page.goto(`${API_URL}/console`));

defineState('console-code', (page) => requestConsoleCode(page));

defineState('console-code-refused', async (page) => {
  await requestConsoleCode(page);
  await submitConsoleCode(page, '123');
  await page.getByRole('alert').waitFor();
});

defineScreen('console-queue', (page) => openConsole(page));

defineScreen('console-history', (page) => openConsole(page, '/history'));

defineScreen('console-report', openSeededReport);

defineState('console-report-uphold', async (page) => {
  await openSeededReport(page);
  await getButton(page, 'Uphold').click();
});

defineState('console-report-answered', async (page) => {
  await openConsole(page, '/history');
  await page.getByRole('link', { name: 'my neighbour’s photo' }).click();
  await page.getByText('Answered by').waitFor();
});

defineState('console-report-photo-deleted', async (page) => {
  const { owner, pet, report } = await createReportedAlbum();
  await deletePet({ client: owner.client, path: { id: pet.id } });
  await openConsole(page, `/reports/${report.id}`);
});

defineScreen('console-accounts', async (page) => {
  await suspendNewAccount(page);
  await page.goto(`${API_URL}/console/accounts`);
});

defineScreen('console-account', async (page) => {
  await openConsole(page, '/accounts');
  await findAccount(page, 'sam@example.com');
  await getButton(page, 'Suspend account').waitFor();
});

defineState('console-account-suspend', openSuspendDialog);

defineState('console-account-suspended', suspendNewAccount);

defineState('console-not-found', (page) => openConsole(page, '/missing'));
