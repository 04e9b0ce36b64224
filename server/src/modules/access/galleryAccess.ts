import { and, eq } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { galleries, type GalleryRow } from '../../db/schema/galleries.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { PetAccess } from './petAccess.ts';
import { isGalleryVisible } from './visibility.ts';

/** Returns a gallery that the user can see. In a transaction, its audience holds until commit. */
export async function getVisibleGallery(
  db: Executor,
  access: PetAccess,
  galleryId: string,
): Promise<GalleryRow> {
  const [gallery] = await db
    .select()
    .from(galleries)
    .where(
      and(
        eq(galleries.id, galleryId),
        eq(galleries.petId, access.pet.id),
        isGalleryVisible(access.scope),
      ),
    )
    .for('key share');
  if (!gallery) {
    throw createNotFoundError();
  }
  return gallery;
}
