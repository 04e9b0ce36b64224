import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { listOriginalFiles, type OriginalFile } from '../media/files.ts';

export interface ExportedPhoto {
  photo: PhotoRow;
  petName: string;
  files: (OriginalFile & { entryName: string })[];
}

/** `petNumber` keeps it unique whatever the case, and apart from names that Windows reserves. */
function createDirectoryName(petNumber: string, petName: string): string {
  const words = petName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [petNumber, ...words].join('-');
}

/** Lists the user's uploads in any album and status, named like `1-Biscuit/2024-05-01_0007.jpg`. */
export async function listExportedPhotos(db: Executor, userId: string): Promise<ExportedPhoto[]> {
  const rows = await db
    .select({
      photo: photos,
      petName: pets.name,
      petNumber: sql<string>`dense_rank() over (order by ${pets.createdAt}, ${pets.id})`,
      photoNumber: sql<string>`row_number() over (
        partition by ${pets.id}
        order by ${photos.takenDate}, ${photos.takenTime}, ${photos.createdAt}, ${photos.id}
      )`,
    })
    .from(photos)
    .innerJoin(pets, eq(pets.id, photos.petId))
    .where(eq(photos.uploaderId, userId))
    .orderBy(({ petNumber, photoNumber }) => [petNumber, photoNumber]);

  return rows.map(({ photo, petName, petNumber, photoNumber }) => {
    const directoryName = createDirectoryName(petNumber, petName);
    const baseName = `${photo.takenDate}_${photoNumber.padStart(4, '0')}`;
    const files = listOriginalFiles(photo).map((file) => ({
      ...file,
      entryName: `${directoryName}/${baseName}.${file.fileExtension}`,
    }));
    return { photo, petName, files };
  });
}
