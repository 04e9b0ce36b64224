import { randomUUID } from 'node:crypto';
import { link, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { eq } from 'drizzle-orm';

import type { AppContext } from '../../src/context.ts';
import { photos, type PhotoRow } from '../../src/db/schema/photos.ts';
import { addStorageUsage } from '../../src/modules/account/repository.ts';
import { getPhotoStorageKey } from '../../src/modules/media/files.ts';
import type { Pet } from '../../src/modules/pets/schemas.ts';
import { BISCUIT, seedAlbum } from './seedAlbums.ts';
import { getDateDaysAgo } from './uploadSeedPhoto.ts';

const ALBUM_SPAN_DAYS = 3650;

/** The files are hard links, so thousands of copies take no space. */
async function copyPhoto(
  { config }: AppContext,
  original: PhotoRow,
  takenDate: string,
): Promise<PhotoRow> {
  const id = randomUUID();
  const storageKey = getPhotoStorageKey(id);
  const sourceDirectory = path.join(config.MEDIA_DIRECTORY, original.storageKey);
  const targetDirectory = path.join(config.MEDIA_DIRECTORY, storageKey);
  await mkdir(targetDirectory);
  for (const name of await readdir(sourceDirectory)) {
    await link(path.join(sourceDirectory, name), path.join(targetDirectory, name));
  }
  return { ...original, id, storageKey, takenDate, checksum: id };
}

/** Gives a paid owner a pet with at least `photoCount` photos, spread over ten years. */
export async function seedLargeAlbum(
  context: AppContext,
  ownerId: string,
  photoCount: number,
): Promise<Pet> {
  const { db } = context;
  const profile = {
    name: 'Scout',
    species: 'dog',
    birthday: getDateDaysAgo(ALBUM_SPAN_DAYS + 60),
  } as const;
  const pet = await seedAlbum(context, ownerId, { ...BISCUIT, pet: profile });
  const originals = await db.select().from(photos).where(eq(photos.petId, pet.id));
  const batchBytes = originals.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

  for (let offset = originals.length; offset < photoCount; offset += originals.length) {
    const getTakenDate = (index: number): string =>
      getDateDaysAgo(Math.floor(((offset + index) * ALBUM_SPAN_DAYS) / photoCount));
    const copies = await Promise.all(
      originals.map((original, index) => copyPhoto(context, original, getTakenDate(index))),
    );
    await db.insert(photos).values(copies);
    await addStorageUsage(db, ownerId, batchBytes);
  }
  return pet;
}
