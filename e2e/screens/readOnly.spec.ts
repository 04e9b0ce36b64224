import type { Page } from '@playwright/test';

import { getTiles } from '../support/album';
import {
  createOwnedAlbum,
  createTestGallery,
  createTestPet,
  createTestPhoto,
  createTestSeat,
} from '../support/api';
import { getButton, openApp } from '../support/app';
import { downgradeUser } from '../support/billing';
import { defineState } from '../support/scenes';

/** Opens `path` as a former member. `:petId` is the pet beyond the free plan's limit. */
async function openAfterDowngrade(page: Page, path: string) {
  const { owner } = await createOwnedAlbum({ isMember: true });
  const pet = await createTestPet(owner, { name: 'Juno' });
  const gallery = await createTestGallery(owner, pet, { name: 'Walks', palette: 'purple' });
  await createTestPhoto(owner, pet, { galleryId: gallery.id });
  await createTestSeat(owner, pet);
  await downgradeUser(owner);
  await openApp(page, owner, path.replace(':petId', pet.id));
}

defineState('my-pets-read-only', async (page) => {
  await openAfterDowngrade(page, '/');
  await page.getByText('Read-only').evaluate((element) => element.scrollIntoView());
});

defineState('album-read-only', async (page) => {
  await openAfterDowngrade(page, '/pets/:petId');
  await getTiles(page).waitFor();
});

for (const screenName of ['galleries', 'seats', 'upload']) {
  defineState(`${screenName}-read-only`, async (page) => {
    await openAfterDowngrade(page, `/pets/:petId/${screenName}`);
    await getButton(page, 'Choose what to keep').waitFor();
  });
}
