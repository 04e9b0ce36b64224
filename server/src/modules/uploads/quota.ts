import { eq } from 'drizzle-orm';

import { getSingleRow, type Executor } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { PLAN_LIMITS } from '../plans/limits.ts';
import type { UploadCheck } from './schemas.ts';

/** Checks the owner's plan and quota. Contributors get these errors too, so neither is named. */
export async function assertUploadAllowed(
  db: Executor,
  { pet, ownerPlan }: PetAccess,
  { mediaType, sizeBytes }: UploadCheck,
): Promise<void> {
  const limits = PLAN_LIMITS[ownerPlan];
  if (mediaType !== 'jpg' && !limits.allowsVideo) {
    throw new ApiError(
      'media_type_not_in_plan',
      `pet ${pet.id} does not accept mediaType ${mediaType}`,
    );
  }
  const owner = await db
    .select()
    .from(users)
    .where(eq(users.id, pet.ownerId))
    .for('no key update')
    .then(getSingleRow);
  if (owner.storageUsedBytes + sizeBytes > limits.storageBytes) {
    throw new ApiError(
      'quota_exceeded',
      `sizeBytes ${sizeBytes} exceeds the storage left for pet ${pet.id}`,
    );
  }
}
