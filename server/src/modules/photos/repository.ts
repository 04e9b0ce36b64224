import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { photos } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { getPhotoCapabilities } from '../access/capabilities.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { isCaptionVisible, isPhotoVisible } from '../access/visibility.ts';
import { createPhotoImage } from '../media/signedUrls.ts';
import { newestFirst } from './order.ts';
import type { Photo } from './schemas.ts';

interface PhotoQuery {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
}

/** Reads photos as the API returns them to this viewer, with signed URLs and capabilities. */
export async function findPhotos(
  context: AppContext,
  access: PetAccess,
  { where, orderBy = newestFirst, limit }: PhotoQuery,
): Promise<Photo[]> {
  const rows = await context.db
    .select({
      id: photos.id,
      petId: photos.petId,
      galleryId: photos.galleryId,
      audience: photos.audience,
      uploaderId: photos.uploaderId,
      uploaderName: users.displayName,
      mediaType: photos.mediaType,
      status: photos.status,
      takenDate: photos.takenDate,
      takenTime: photos.takenTime,
      caption: sql<
        string | null
      >`case when ${isCaptionVisible(access.scope)} then ${photos.caption} end`,
      sizeBytes: photos.sizeBytes,
      width: photos.width,
      height: photos.height,
      thumbhash: photos.thumbhash,
      durationMs: photos.durationMs,
      createdAt: photos.createdAt,
    })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.uploaderId))
    .where(and(eq(photos.petId, access.pet.id), isPhotoVisible(access.scope), where))
    .orderBy(...orderBy)
    .limit(limit);
  // Copying each row with a spread would take a tenth of a page's time.
  return rows.map((row) =>
    Object.assign(row, createPhotoImage(context, access.userId, row), {
      createdAt: row.createdAt.toISOString(),
      capabilities: getPhotoCapabilities(access, row),
    }),
  );
}

export async function getPhotoById(
  context: AppContext,
  access: PetAccess,
  photoId: string,
): Promise<Photo> {
  const [photo] = await findPhotos(context, access, { where: eq(photos.id, photoId), limit: 1 });
  if (!photo) {
    throw createNotFoundError();
  }
  return photo;
}
