import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { lockPetOwners } from '../../db/locks.ts';
import { photos } from '../../db/schema/photos.ts';
import { ApiError } from '../../http/errors.ts';
import { getPetAccess } from '../access/petAccess.ts';
import { getVisiblePhoto } from '../access/photoAccess.ts';
import {
  createNotifications,
  type NotificationEvent,
} from '../notifications/createNotification.ts';
import { notifyPhotosAdded } from '../notifications/notifyPhotosAdded.ts';
import { deletePhotoRows } from '../photos/deletion.ts';
import type { Photo } from '../photos/schemas.ts';
import { getPhoto } from '../photos/service.ts';
import type { BulkRejection, Rejection, ReviewResult } from './schemas.ts';

/** Of two concurrent decisions on one photo, only the first passes the status condition. */
function isPendingSelection(petId: string, photoIds: string[]): SQL {
  return sql`${eq(photos.petId, petId)} and ${inArray(photos.id, photoIds)} and ${eq(photos.status, 'pending')}`;
}

/** Sends one notification to each contributor, with the count of their photos. */
async function notifyContributors(
  tx: Transaction,
  reviewedPhotos: { uploaderId: string; id?: string }[],
  event: NotificationEvent,
): Promise<void> {
  const contributorIds = [...new Set(reviewedPhotos.map(({ uploaderId }) => uploaderId))];
  await createNotifications(
    tx,
    contributorIds.map((userId) => {
      const ownPhotos = reviewedPhotos.filter(({ uploaderId }) => uploaderId === userId);
      return { ...event, userId, photoId: ownPhotos[0]?.id, photoCount: ownPhotos.length };
    }),
  );
}

function assertPhotoReviewed(photoId: string, { photoCount }: ReviewResult): void {
  if (photoCount === 0) {
    throw new ApiError('photo_not_pending', `photo ${photoId} does not have status pending`);
  }
}

export async function approvePhotos(
  context: AppContext,
  userId: string,
  petId: string,
  photoIds: string[],
): Promise<ReviewResult> {
  await getPetAccess(context, userId, petId, 'edit');
  return context.db.transaction(async (tx) => {
    await lockPetOwners(tx, [petId]);
    const approvedPhotos = await tx
      .update(photos)
      .set({ status: 'approved', approvedAt: context.clock.now() })
      .where(isPendingSelection(petId, photoIds))
      .returning({ id: photos.id, uploaderId: photos.uploaderId });
    await notifyContributors(tx, approvedPhotos, {
      type: 'contribution_approved',
      actorId: userId,
      petId,
    });
    await notifyPhotosAdded(tx, { petId, photoIds: approvedPhotos.map(({ id }) => id) });
    return { photoCount: approvedPhotos.length };
  });
}

export async function rejectPhotos(
  context: AppContext,
  userId: string,
  petId: string,
  { photoIds, note }: BulkRejection,
): Promise<ReviewResult> {
  await getPetAccess(context, userId, petId, 'manage');
  return context.db.transaction(async (tx) => {
    const rejectedPhotos = await deletePhotoRows(tx, isPendingSelection(petId, photoIds));
    await notifyContributors(tx, rejectedPhotos, {
      type: 'contribution_rejected',
      actorId: userId,
      petId,
      note,
    });
    return { photoCount: rejectedPhotos.length };
  });
}

export async function approvePhoto(
  context: AppContext,
  userId: string,
  photoId: string,
): Promise<Photo> {
  const { petId } = await getVisiblePhoto(context, userId, photoId);
  assertPhotoReviewed(photoId, await approvePhotos(context, userId, petId, [photoId]));
  return getPhoto(context, userId, photoId);
}

export async function rejectPhoto(
  context: AppContext,
  userId: string,
  photoId: string,
  { note }: Rejection,
): Promise<void> {
  const { petId } = await getVisiblePhoto(context, userId, photoId);
  const result = await rejectPhotos(context, userId, petId, { photoIds: [photoId], note });
  assertPhotoReviewed(photoId, result);
}
