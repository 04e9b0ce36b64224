import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

import type { AppContext } from '../../src/context.ts';
import type { MediaType } from '../../src/db/schema/photos.ts';
import type { Pet } from '../../src/modules/pets/schemas.ts';
import type { Photo } from '../../src/modules/photos/schemas.ts';
import { createPhoto } from '../../src/modules/uploads/service.ts';
import { stageUpload } from '../../src/modules/uploads/staging.ts';
import { withTemporaryFile } from '../../src/modules/uploads/temporaryFile.ts';
import { createSeedJpeg } from './seedImages.ts';

const CLIP_NAMES = { video: 'clip.mp4', live: 'live-clip.mp4' };
const CLIP_DURATION_MS = 3000;

interface SeedPhoto {
  uploaderId: string;
  imageIndex: number;
  daysAgo: number;
  caption?: string;
  galleryId?: string;
  mediaType?: MediaType;
}

export function getDateDaysAgo(dayCount: number): string {
  return lightFormat(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}

/** A trailing `free` box of a unique size keeps a repeated clip from being a duplicate. */
async function createSeedClip(name: string, index: number): Promise<Buffer> {
  const freeBox = Buffer.concat([Buffer.from('\0\0\0\0free'), Buffer.alloc(index)]);
  freeBox.writeUInt32BE(freeBox.length);
  return Buffer.concat([await readFile(path.join(import.meta.dirname, name)), freeBox]);
}

export async function uploadSeedPhoto(
  context: AppContext,
  pet: Pet,
  { uploaderId, imageIndex, daysAgo, mediaType = 'jpg', ...details }: SeedPhoto,
): Promise<Photo> {
  const fields = { ...details, mediaType, petId: pet.id, takenDate: getDateDaysAgo(daysAgo) };
  return withTemporaryFile(context.config, async (filePath) => {
    await writeFile(filePath, await createSeedJpeg(pet.species, imageIndex));
    if (mediaType === 'jpg') {
      return createPhoto(context, uploaderId, filePath, fields);
    }
    const still = await stageUpload(context, uploaderId, filePath);
    await writeFile(filePath, await createSeedClip(CLIP_NAMES[mediaType], imageIndex));
    return createPhoto(context, uploaderId, filePath, {
      ...fields,
      stillUploadId: still.id,
      durationMs: CLIP_DURATION_MS,
    });
  });
}
