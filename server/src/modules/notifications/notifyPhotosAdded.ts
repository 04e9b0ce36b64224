import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import {
  isPhotoVisible,
  isViewerSeat,
  joinedScope,
  owners,
  viewers,
} from '../access/visibility.ts';
import { createNotifications } from './createNotification.ts';

/** Notifies each active seat holder of the `photoIds` visible to them, except their own uploads. */
export async function notifyPhotosAdded(
  tx: Transaction,
  { petId, photoIds }: { petId: string; photoIds: string[] },
): Promise<void> {
  const recipients = await tx
    .select({
      userId: viewers.id,
      addedPhotoIds: sql<string[]>`array_agg(${photos.id})`,
      uploaderIds: sql<string[]>`array_agg(distinct ${photos.uploaderId})`,
    })
    .from(photos)
    .innerJoin(pets, eq(pets.id, photos.petId))
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .innerJoin(seats, eq(seats.petId, pets.id))
    .innerJoin(viewers, isViewerSeat)
    .where(
      and(
        eq(photos.petId, petId),
        inArray(photos.id, photoIds),
        ne(photos.uploaderId, viewers.id),
        isPhotoVisible(joinedScope),
      ),
    )
    .groupBy(viewers.id)
    .orderBy(viewers.id);
  await createNotifications(
    tx,
    recipients.map(({ userId, addedPhotoIds, uploaderIds }) => ({
      userId,
      type: 'photos_added',
      actorId: uploaderIds.length === 1 ? uploaderIds[0] : null,
      petId,
      addedPhotoIds,
      photoCount: addedPhotoIds.length,
    })),
  );
}
