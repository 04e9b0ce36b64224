import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

import type { AppContext } from '../../src/context.ts';
import type { Pet } from '../../src/modules/pets/schemas.ts';
import type { Photo } from '../../src/modules/photos/schemas.ts';
import { createPhoto } from '../../src/modules/uploads/service.ts';
import { createSeedJpeg } from './seedImages.ts';

interface SeedPhoto {
  uploaderId: string;
  imageIndex: number;
  daysAgo: number;
  caption?: string;
  galleryId?: string;
}

export function getDateDaysAgo(dayCount: number): string {
  return lightFormat(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}

export async function uploadSeedPhoto(
  context: AppContext,
  pet: Pet,
  { uploaderId, imageIndex, daysAgo, ...fields }: SeedPhoto,
): Promise<Photo> {
  const directory = await mkdtemp(path.join(tmpdir(), 'lapful-seed-'));
  const filePath = path.join(directory, 'photo.jpg');
  try {
    await writeFile(filePath, await createSeedJpeg(pet.species, imageIndex));
    return await createPhoto(context, uploaderId, filePath, {
      ...fields,
      petId: pet.id,
      takenDate: getDateDaysAgo(daysAgo),
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}
