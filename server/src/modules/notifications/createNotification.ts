import { randomUUID } from 'node:crypto';

import { and, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.ts';
import { notifications, type NotificationType } from '../../db/schema/notifications.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { fanOutPushJob } from '../push/jobs.ts';

type NewNotification = typeof notifications.$inferInsert;

export type NotificationEvent = Pick<
  NewNotification,
  'type' | 'actorId' | 'petId' | 'photoId' | 'photoCount' | 'note'
>;

/** Photos arrive and are approved one request at a time, so these types merge into batches. */
const BATCHED_TYPES: NotificationType[] = [
  'photos_added',
  'contribution_pending',
  'contribution_approved',
];
const BATCH_WINDOW = sql`interval '30 minutes'`;

function getBatchKey({ type, petId, actorId }: NewNotification): string | null {
  return BATCHED_TYPES.includes(type) ? [type, petId, actorId].join(':') : null;
}

async function closeExpiredBatches(tx: Transaction, userIds: string[]): Promise<void> {
  await tx
    .update(notifications)
    .set({ batchKey: null })
    .where(
      and(
        inArray(notifications.userId, userIds),
        isNull(notifications.readAt),
        isNotNull(notifications.batchKey),
        lt(notifications.createdAt, sql`now() - ${BATCH_WINDOW}`),
      ),
    );
}

/** Stores and pushes in a constant number of queries. A batched type takes one item per user. */
export async function createNotifications(
  tx: Transaction,
  newNotifications: NewNotification[],
): Promise<void> {
  if (newNotifications.length === 0) {
    return;
  }
  const userIds = newNotifications.map(({ userId }) => userId);
  await closeExpiredBatches(tx, userIds);

  const rows = newNotifications.map((values) => ({
    ...values,
    id: randomUUID(),
    batchKey: getBatchKey(values),
  }));
  await tx
    .insert(notifications)
    .values(rows)
    .onConflictDoUpdate({
      target: [notifications.userId, notifications.batchKey],
      targetWhere: isNull(notifications.readAt),
      set: {
        photoCount: sql`${notifications.photoCount} + excluded.photo_count`,
        addedPhotoIds: sql`${notifications.addedPhotoIds} || excluded.added_photo_ids`,
      },
    });
  // The id of a row that merged into a batch is never stored, so a batch is pushed once.
  await enqueueJob(tx, fanOutPushJob, { notificationIds: rows.map(({ id }) => id) });
}

export async function createNotification(
  tx: Transaction,
  userId: string,
  event: NotificationEvent,
): Promise<void> {
  await createNotifications(tx, [{ userId, ...event }]);
}
