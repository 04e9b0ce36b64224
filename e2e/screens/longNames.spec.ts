import type { Page } from '@playwright/test';

import { acceptInvite } from '@/network/generated';

import { getTiles } from '../support/album';
import {
  createTestGallery,
  createTestInvite,
  createTestPet,
  createTestPhoto,
  createTestSeat,
  createTestUser,
  LONG_PERSON_NAME,
  LONG_PET_NAME,
} from '../support/api';
import { getButton, openApp } from '../support/app';
import { defineState } from '../support/scenes';

const LONG_GALLERY_NAME = 'Sunday afternoons at the lake with Wilma';
const LONG_CAPTION =
  'He waited by the door all morning, then slept through the whole visit and woke up just as everybody was putting their coats on to leave.';

/** An album in which every name has the maximum length. */
async function createLongNameAlbum() {
  const owner = await createTestUser({ displayName: LONG_PERSON_NAME, isMember: true });
  const pet = await createTestPet(owner, {
    name: LONG_PET_NAME,
    breed: 'Nova Scotia Duck Tolling Retriever',
    birthday: '2019-09-28',
    joinedDate: '2019-11-30',
  });
  const gallery = await createTestGallery(owner, pet, { name: LONG_GALLERY_NAME });
  await createTestPhoto(owner, pet, { caption: LONG_CAPTION, galleryId: gallery.id });
  const { holder } = await createTestSeat(owner, pet, { displayName: LONG_PERSON_NAME });
  return { owner, holder, pet };
}

async function openLongNameAlbum(page: Page, role: 'owner' | 'holder', subpath = '') {
  const album = await createLongNameAlbum();
  await openApp(page, album[role], `/pets/${album.pet.id}${subpath}`);
}

defineState('my-pets-long-names', async (page) => {
  const { owner } = await createLongNameAlbum();
  await openApp(page, owner);
  await page.getByText(LONG_PET_NAME).waitFor();
});

defineState('my-pets-holder-long-names', async (page) => {
  const { owner, holder } = await createLongNameAlbum();
  const secondPet = await createTestPet(owner, { name: 'Miso', species: 'cat' });
  const { inviteCode: code } = await createTestInvite(owner, secondPet);
  await acceptInvite({ client: holder.client, path: { code } });
  await openApp(page, holder);
  await page.getByText(LONG_PET_NAME).waitFor();
});

defineState('album-long-names', async (page) => {
  await openLongNameAlbum(page, 'holder');
  await getTiles(page).waitFor();
});

defineState('seat-holder-menu-long-names', async (page) => {
  await openLongNameAlbum(page, 'holder');
  await getButton(page, 'Album options').click();
  await page.getByText('What you can do').waitFor();
});

defineState('viewer-long-names', async (page) => {
  await openLongNameAlbum(page, 'owner', '/search');
  await getTiles(page).click();
  await page.getByText(LONG_CAPTION).waitFor();
});

defineState('galleries-long-names', async (page) => {
  await openLongNameAlbum(page, 'owner', '/galleries');
  await page.getByText(LONG_GALLERY_NAME).waitFor();
});

defineState('seats-long-names', async (page) => {
  await openLongNameAlbum(page, 'owner', '/seats');
  await page.getByText(LONG_PERSON_NAME).waitFor();
});

defineState('accept-invite-long-names', async (page) => {
  const { owner, pet } = await createLongNameAlbum();
  const { inviteCode } = await createTestInvite(owner, pet);
  await openApp(page, await createTestUser(), `/invite/${inviteCode}`);
  await getButton(page, 'Accept').waitFor();
});
