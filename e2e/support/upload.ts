import type { Page } from '@playwright/test';
import axios from 'axios';

import { deleteGallery, listPhotos, type Pet } from '@/network/generated';

import {
  createJpeg,
  createOwnedAlbum,
  createTestGallery,
  createTestPhoto,
  getSeededAlbum,
  type TestUser,
} from './api';
import { getButton, openApp } from './app';
import { createMovieFixture } from '../../test/support/mediaFixtures';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const VIDEO_FILE = {
  name: 'zoomies.mp4',
  mimeType: 'video/mp4',
  buffer: createMovieFixture(),
};

export function createJpegFile(buffer: Buffer): PickedFile {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Pictures from the seeded album, as files to pick. */
export async function downloadSeededFiles(limit: number) {
  const { user, pet } = await getSeededAlbum();
  const { data } = await listPhotos({
    client: user.client,
    path: { id: pet.id },
    query: { limit },
  });
  const responses = await Promise.all(
    data.items.map(({ previewUrl }) => axios.get(previewUrl, { responseType: 'arraybuffer' })),
  );
  return responses.map((response) => createJpegFile(response.data));
}

/** A free owner's album that uses 49 of its 50 MB. */
export async function createNearlyFullAlbum() {
  const { owner, pet } = await createOwnedAlbum();
  await createTestPhoto(owner, pet, { file: new Blob([await createJpeg(49_000_000)]) });
  return { owner, pet };
}

export async function pickFiles(page: Page, files: PickedFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(files);
}

export async function openUploadWithFiles(
  page: Page,
  user: TestUser,
  pet: Pet,
  files: PickedFile[],
) {
  await openApp(page, user, `/pets/${pet.id}/upload`);
  await pickFiles(page, files);
}

/** Uploads a photo to a gallery that was deleted meanwhile, and opens the queue. "Naps" remains. */
export async function uploadToDeletedGallery(page: Page) {
  const { owner, pet } = await createOwnedAlbum();
  const gallery = await createTestGallery(owner, pet, { name: 'Walks' });
  await createTestGallery(owner, pet, { name: 'Naps' });
  await openApp(page, owner, `/pets/${pet.id}/upload?galleryId=${gallery.id}`);
  await pickFiles(page, [createJpegFile(await createJpeg())]);
  await deleteGallery({ client: owner.client, path: { id: gallery.id } });
  await getButton(page, 'Add 1 photo').click();
  await getButton(page, '1 photo wasn’t added').click();
}
