import { expect, type Page } from '@playwright/test';

import { openSeededPetScreen } from '../support/album';
import { createOwnedAlbum } from '../support/api';
import { getButton, openApp } from '../support/app';
import {
  defineRequestStates,
  defineScreen,
  defineState,
  waitForStableLayout,
} from '../support/scenes';

async function openSeededGalleries(page: Page) {
  await openSeededPetScreen(page, 'galleries');
  await page.getByText('Beach days').waitFor();
}

defineScreen('galleries', openSeededGalleries);

defineScreen('gallery-edit', async (page) => {
  await openSeededGalleries(page);
  await getButton(page, /^At home/).click();
  await page.getByText('Edit gallery').waitFor();
});

defineState('gallery-delete', async (page) => {
  await openSeededGalleries(page);
  await getButton(page, /^At home/).click();
  await getButton(page, 'Delete gallery').click();
  await page.getByText('Keep them Family only').waitFor();
});

defineState('galleries-empty', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  await page.getByText('No galleries yet').waitFor();
});

defineState('gallery-new-free-plan', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  await getButton(page, 'New gallery').click();
  // A click during the opening animation would scroll the sheet's container.
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await waitForStableLayout(page);
  await getButton(page, 'Save').click();
  await page.getByText('Enter a name.').waitFor();
});

defineRequestStates('galleries', '/pets/:petId/galleries', '/pets/:petId/galleries');
