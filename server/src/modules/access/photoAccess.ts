import { eq, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { assertPhotoCapability } from './capabilities.ts';
import { getPetAccess, type PetAccess } from './petAccess.ts';
import type { PhotoCapabilities } from './schemas.ts';
import { isPhotoVisible, isViewerSeat, joinedScope, owners, viewers } from './visibility.ts';

const getVisibilityQuery = definePreparedQuery((db) =>
  db
    .select({ photo: photos, isVisible: isPhotoVisible(joinedScope) })
    .from(photos)
    .innerJoin(pets, eq(pets.id, photos.petId))
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .innerJoin(viewers, eq(viewers.id, sql.placeholder('userId')))
    .leftJoin(seats, isViewerSeat)
    .where(eq(photos.id, sql.placeholder('photoId')))
    .prepare('get_photo_visibility'),
);

/** Returns the photo if the user can see it now. One query, because every media request runs it. */
export async function getVisiblePhoto(
  context: AppContext,
  userId: string,
  photoId: string,
): Promise<PhotoRow> {
  const [row] = await getVisibilityQuery(context.db).execute({ userId, photoId });
  if (row?.isVisible) {
    return row.photo;
  }
  if (row) {
    // Throws seat_revoked or album_closed if that is the reason.
    await getPetAccess(context, userId, row.photo.petId);
  }
  throw createNotFoundError();
}

/** Returns a visible photo with the user's access to its pet. Throws without `capability`. */
export async function getPhotoAccess(
  context: AppContext,
  userId: string,
  photoId: string,
  capability?: keyof PhotoCapabilities,
): Promise<{ photo: PhotoRow; access: PetAccess }> {
  const photo = await getVisiblePhoto(context, userId, photoId);
  const access = await getPetAccess(context, userId, photo.petId);
  if (capability) {
    assertPhotoCapability(access, photo, capability);
  }
  return { photo, access };
}
