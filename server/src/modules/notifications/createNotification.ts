import type { Transaction } from '../../db/database.ts';
import { notifications } from '../../db/schema/notifications.ts';

export type NotificationEvent = Pick<
  typeof notifications.$inferInsert,
  'type' | 'actorId' | 'petId' | 'photoId' | 'photoCount' | 'note'
>;

export async function createNotification(
  tx: Transaction,
  userId: string,
  event: NotificationEvent,
): Promise<void> {
  await tx.insert(notifications).values({ userId, ...event });
}
