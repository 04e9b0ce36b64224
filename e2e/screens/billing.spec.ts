import type { Page } from '@playwright/test';

import { acceptInvite } from '@/network/generated';

import {
  createJpeg,
  createOwnedAlbum,
  createTestInvite,
  createTestPet,
  createTestPhoto,
  createTestUser,
  LONG_PET_NAME,
} from '../support/api';
import { failRequests, getButton, openApp, setOffline, stallRequests } from '../support/app';
import {
  configureFakeStore,
  createDowngradedOwner,
  downgradeUser,
  PURCHASE_LABEL,
  type FakeStoreSettings,
} from '../support/billing';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';

async function openPaywall(page: Page, storeSettings: FakeStoreSettings = {}) {
  const { owner } = await createOwnedAlbum();
  await configureFakeStore(owner, storeSettings);
  await openApp(page, owner, '/paywall');
}

defineScreen('paywall', async (page) => {
  await openApp(page, await createTestUser({ email: 'sam@example.com' }), '/paywall');
  await page.getByText('10 GB').waitFor();
  await getButton(page, PURCHASE_LABEL).waitFor();
});

defineState('paywall-no-pet', async (page) => {
  await openApp(page, await createTestUser(), '/paywall');
  await getButton(page, PURCHASE_LABEL).waitFor();
});

defineState('paywall-long-name', async (page) => {
  const owner = await createTestUser();
  await createTestPet(owner, { name: LONG_PET_NAME });
  await openApp(page, owner, '/paywall');
  await page.getByText(`More room for ${LONG_PET_NAME}`).waitFor();
});

defineState('paywall-member', async (page) => {
  await openPaywall(page, { hasSubscription: true });
  await page.getByText('Your plan renews on').waitFor();
});

defineState('paywall-success', async (page) => {
  await openPaywall(page);
  await getButton(page, PURCHASE_LABEL).click();
  await page.getByText('You’re a Member now').waitFor();
});

for (const [nextOutcome, message] of [
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'waiting for approval'],
  ['failed', 'didn’t go through'],
] as const) {
  defineState(`paywall-${nextOutcome}`, async (page) => {
    await openPaywall(page, { nextOutcome });
    await getButton(page, PURCHASE_LABEL).click();
    await page.getByText(message).waitFor();
  });
}

defineState('paywall-unconfirmed', async (page) => {
  await failRequests(page, '/purchases');
  await openPaywall(page);
  await getButton(page, PURCHASE_LABEL).click();
  await page.getByText('Your purchase is safe').waitFor();
});

defineState('paywall-nothing-to-restore', async (page) => {
  await openPaywall(page);
  await getButton(page, 'Restore').click();
  await page.getByText('Nothing to restore').waitFor();
});

defineState('paywall-store-unavailable', async (page) => {
  await openPaywall(page, { isAvailable: false });
  await page.getByText('The store isn’t available').waitFor();
});

defineState('paywall-loading', async (page) => {
  await stallRequests(page, '/plans');
  await stallRequests(page, '/dev/store');
  await openPaywall(page);
  await page.getByText('More room for Biscuit').waitFor();
});

defineState('paywall-error', async (page) => {
  await failRequests(page, '/plans');
  await openPaywall(page);
  await page.getByText('That didn’t load').waitFor();
});

defineState('paywall-offline', async (page) => {
  await openPaywall(page);
  await page.getByText('10 GB').waitFor();
  await getButton(page, PURCHASE_LABEL).waitFor();
  await setOffline(page, true);
  await page.getByText('You’re offline').waitFor();
});

defineState('downgrade-settings', async (page) => {
  const { owner } = await createOwnedAlbum({ isMember: true });
  const secondPet = await createTestPet(owner);
  for (const sizeBytes of [26_000_000, 27_000_000]) {
    await createTestPhoto(owner, secondPet, { file: new Blob([await createJpeg(sizeBytes)]) });
  }
  await downgradeUser(owner);
  await openApp(page, owner, '/settings');
  await page.getByText('Some pets or seats are read-only').waitFor();
});

defineState('plan-card-member', async (page) => {
  await openApp(page, await createTestUser({ email: 'maya@example.com' }), '/settings');
  await page.getByText('Member plan').waitFor();
});

defineScreen('keep', async (page) => {
  const { owner } = await createDowngradedOwner();
  await openApp(page, owner, '/keep');
  await page.getByText('Nothing gets deleted').waitFor();
});

defineState('keep-too-many', async (page) => {
  const { owner } = await createDowngradedOwner();
  await openApp(page, owner, '/keep');
  await page.getByRole('checkbox', { name: 'Lena' }).click();
  await page.getByText('1 too many').waitFor();
});

defineState('keep-held-seats', async (page) => {
  const owner = await createTestUser({ isMember: true });
  const holder = await createTestUser({ isMember: true });
  for (const name of ['Biscuit', LONG_PET_NAME, 'Miso', 'Pepper', 'Olive', 'Waffles']) {
    const { inviteCode } = await createTestInvite(owner, await createTestPet(owner, { name }));
    await acceptInvite({ client: holder.client, path: { code: inviteCode } });
  }
  await downgradeUser(holder);
  await openApp(page, holder, '/keep');
  await page.getByText('Keeping 5').waitFor();
});

defineState('keep-empty', async (page) => {
  await openApp(page, await createTestUser(), '/keep');
  await page.getByText('Everything fits').waitFor();
});

defineRequestStates('keep', '/keep', '/me/keep-groups');
