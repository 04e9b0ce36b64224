import { and, eq } from 'drizzle-orm';

import { getSingleRow, type Executor } from '../../db/database.ts';
import { photos, type MediaType } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { PLAN_LIMITS } from '../plans/limits.ts';
import { MAX_PENDING_PHOTOS_PER_SEAT } from './limits.ts';
import type { UploadCheck } from './schemas.ts';

export function assertMediaTypeInPlan({ pet, ownerPlan }: PetAccess, mediaType: MediaType): void {
  if (mediaType !== 'jpg' && !PLAN_LIMITS[ownerPlan].allowsVideo) {
    throw new ApiError(
      'media_type_not_in_plan',
      `pet ${pet.id} does not accept mediaType ${mediaType}`,
    );
  }
}

async function assertStorageQuota(
  db: Executor,
  { pet, ownerPlan }: PetAccess,
  sizeBytes: number,
): Promise<void> {
  const { usedBytes } = await db
    .select({ usedBytes: users.storageUsedBytes })
    .from(users)
    .where(eq(users.id, pet.ownerId))
    .then(getSingleRow);
  if (usedBytes + sizeBytes > PLAN_LIMITS[ownerPlan].storageBytes) {
    throw new ApiError(
      'quota_exceeded',
      `sizeBytes ${sizeBytes} exceeds the storage left for pet ${pet.id}`,
    );
  }
}

async function assertPendingLimit(db: Executor, { pet, userId }: PetAccess): Promise<void> {
  const pendingPhotoCount = await db.$count(
    photos,
    and(eq(photos.petId, pet.id), eq(photos.status, 'pending'), eq(photos.uploaderId, userId)),
  );
  if (pendingPhotoCount >= MAX_PENDING_PHOTOS_PER_SEAT) {
    throw new ApiError(
      'pending_limit_reached',
      `seat has the maximum of ${MAX_PENDING_PHOTOS_PER_SEAT} pending contributions`,
    );
  }
}

/** Checks the owner's plan and quota. Contributors get these errors too, so neither is named. */
export async function assertUploadAllowed(
  db: Executor,
  access: PetAccess,
  { mediaType, sizeBytes }: UploadCheck,
): Promise<void> {
  assertMediaTypeInPlan(access, mediaType);
  await assertStorageQuota(db, access, sizeBytes);
  if (access.seat) {
    await assertPendingLimit(db, access);
  }
}
