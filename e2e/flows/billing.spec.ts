import { expect, test } from '@playwright/test';

import { createOwnedAlbum } from '../support/api';
import { getButton, openApp } from '../support/app';
import { configureFakeStore, createDowngradedOwner, PURCHASE_LABEL } from '../support/billing';

test('a purchase unlocks a second pet and keeps what was typed', async ({ page }) => {
  const { owner } = await createOwnedAlbum();
  await openApp(page, owner, '/pets/new');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Miso');

  await getButton(page, /Upgrade to add another pet/).click();
  await getButton(page, PURCHASE_LABEL).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Miso' }).first()).toBeVisible();
});

test('a locked palette opens the paywall without a console warning', async ({ page }) => {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  await getButton(page, 'New gallery').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Naps');

  await page.getByRole('radio', { name: /^Purple/ }).click();
  await getButton(page, PURCHASE_LABEL).waitFor();

  const warnings = (await page.consoleMessages()).filter((message) => message.type() === 'warning');
  expect(warnings.map((warning) => warning.text())).toEqual([]);
});

test('a failed purchase is explained and leaves the free plan', async ({ page }) => {
  const { owner } = await createOwnedAlbum();
  await configureFakeStore(owner, { nextOutcome: 'failed' });
  await openApp(page, owner, '/settings');

  await getButton(page, 'Upgrade').click();
  await getButton(page, PURCHASE_LABEL).click();

  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
});

test('Restore finds a subscription bought on another phone', async ({ page }) => {
  const { owner } = await createOwnedAlbum();
  await openApp(page, owner, '/settings');
  await getButton(page, 'Upgrade').click();
  await getButton(page, PURCHASE_LABEL).waitFor();
  await configureFakeStore(owner, { hasSubscription: true });

  await getButton(page, 'Restore').click();

  await expect(page.getByRole('heading', { name: 'Member plan' })).toBeVisible();
});

test('after a downgrade the owner chooses which pet stays writable', async ({ page }) => {
  const { owner, olderPet, newerPet } = await createDowngradedOwner();
  await openApp(page, owner, `/pets/${newerPet.id}`);

  await getButton(page, 'Choose what to keep').click();
  await page.getByRole('radio', { name: /^Miso/ }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Add (a )?photo/)).toBeVisible();
  await page.goto(`/pets/${olderPet.id}`);
  await expect(page.getByText('This album doesn’t fit your free plan')).toBeVisible();
});
