import { and, eq, isNull, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { encodeCursor } from '../../http/cursor.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { findNotifications } from './repository.ts';
import type { NotificationPage, NotificationPageQuery } from './schemas.ts';

export async function listNotifications(
  context: AppContext,
  userId: string,
  { cursor, limit }: NotificationPageQuery,
): Promise<NotificationPage> {
  const where = cursor && sql`${[notifications.createdAt, notifications.id]} < ${cursor}`;
  const rows = await findNotifications(context, userId, { where, limit: limit + 1 });
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor([lastItem.createdAt, lastItem.id]) : null };
}

export async function markNotificationRead(
  { db, clock }: AppContext,
  userId: string,
  notificationId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(eq(notifications.id, notificationId), eq(notifications.userId, userId)));
  if (rowCount === 0) {
    throw createNotFoundError();
  }
}

export async function markAllNotificationsRead(
  { db, clock }: AppContext,
  userId: string,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt)));
}
