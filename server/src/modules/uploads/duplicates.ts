import { and, eq, or } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { photos } from '../../db/schema/photos.ts';
import { ApiError } from '../../http/errors.ts';

/** The columns of the two unique indexes on `photos`. */
export interface UploadIdentity {
  uploaderId: string;
  petId: string;
  checksum: string;
  idempotencyKey: string | undefined;
}

export function createDuplicateError(petId: string, photoId?: string): ApiError {
  return new ApiError('duplicate_photo', `caller already uploaded this file to pet ${petId}`, {
    details: { photoId },
  });
}

/**
 * Returns the id of the photo that an earlier attempt of this upload created.
 * Throws if a different upload has the same bytes or the same Idempotency-Key.
 */
export async function findRetriedPhotoId(
  db: Executor,
  { uploaderId, petId, checksum, idempotencyKey }: UploadIdentity,
): Promise<string | undefined> {
  const hasSameFile = and(eq(photos.petId, petId), eq(photos.checksum, checksum));
  const hasSameKey = idempotencyKey ? eq(photos.idempotencyKey, idempotencyKey) : undefined;
  const [photo] = await db
    .select()
    .from(photos)
    .where(and(eq(photos.uploaderId, uploaderId), or(hasSameFile, hasSameKey)));
  if (!photo) {
    return undefined;
  }
  if (photo.idempotencyKey !== idempotencyKey) {
    throw createDuplicateError(petId, photo.id);
  }
  if (photo.petId !== petId || photo.checksum !== checksum) {
    throw new ApiError('invalid_request', 'Idempotency-Key was used for a different file or petId');
  }
  return photo.id;
}
