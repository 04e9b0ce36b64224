import type { Page } from '@playwright/test';

import { openSeededPetScreen } from '../support/album';
import { createOwnedAlbum, createTestPet, createTestUser, LONG_PET_NAME } from '../support/api';
import { getButton, openApp, stallRequests } from '../support/app';
import { downgradeUser } from '../support/billing';
import { defineScreen, defineState } from '../support/scenes';

async function openSeededPetForm(page: Page) {
  await openSeededPetScreen(page, 'edit');
  await getButton(page, 'Change cover').waitFor();
}

async function openCoverSheet(page: Page) {
  await openSeededPetForm(page);
  await getButton(page, 'Change cover').click();
  await getButton(page, 'Take a photo').waitFor();
}

defineScreen('pet-form-new', async (page) => {
  await openApp(page, await createTestUser(), '/pets/new');
  await page.getByRole('radio', { name: 'Dog' }).click();
});

defineState('pet-form-invalid', async (page) => {
  await openApp(page, await createTestUser(), '/pets/new');
  await getButton(page, 'Save').click();
  await page.getByText('Enter a name.').waitFor();
});

defineState('pet-form-limit-reached', async (page) => {
  const { owner } = await createOwnedAlbum();
  await openApp(page, owner, '/pets/new');
  await getButton(page, /Upgrade to add another pet/).waitFor();
});

defineScreen('pet-form-edit', openSeededPetForm);

defineState('pet-form-cover-sources', openCoverSheet);

defineState('pet-form-cover-album', async (page) => {
  await openCoverSheet(page);
  await getButton(page, 'Choose from the album').click();
  await page.getByRole('dialog').locator('img').first().waitFor();
});

defineState('pet-form-delete', async (page) => {
  await openSeededPetForm(page);
  await getButton(page, 'Delete pet').click();
  await page.getByText('Delete Biscuit?').waitFor();
});

defineState('pet-form-discard', async (page) => {
  await openApp(page, await createTestUser());
  await getButton(page, 'Add a pet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor();
});

defineState('pet-form-read-only', async (page) => {
  const { owner } = await createOwnedAlbum({ isMember: true });
  const pet = await createTestPet(owner, { name: LONG_PET_NAME });
  await downgradeUser(owner);
  await openApp(page, owner, `/pets/${pet.id}/edit`);
  await page.getByText('Editing is paused').waitFor();
});

defineState('pet-form-loading', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await stallRequests(page, '/pets');
  await stallRequests(page, `/pets/${pet.id}`);
  await openApp(page, owner, `/pets/${pet.id}/edit`);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});
