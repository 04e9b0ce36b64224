import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { pets } from './pets.ts';
import { photos } from './photos.ts';
import { users } from './users.ts';

export const notificationTypeEnum = pgEnum('notification_type', [
  'contribution_pending',
  'contribution_approved',
  'contribution_rejected',
  'caption_changed',
  'photos_added',
  'invite_accepted',
  'invite_declined',
  'seat_revoked',
  'photo_under_review',
  'report_upheld',
  'report_dismissed',
  'export_ready',
]);

export const notifications = pgTable(
  'notifications',
  {
    ...baseColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: notificationTypeEnum().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    petId: uuid().references(() => pets.id, { onDelete: 'cascade' }),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    photoCount: integer().notNull().default(1),
    /** The photos of a `photos_added` notification, whose visibility is checked on every read. */
    addedPhotoIds: uuid().array().notNull().default([]),
    note: text(),
    /** While the notification is unread, later events with the same key merge into it. */
    batchKey: text(),
    readAt: timestamptz(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    uniqueIndex('notifications_unread_index')
      .on(table.userId, table.batchKey)
      .where(sql`${table.readAt} is null`),
    index().on(table.actorId),
    index().on(table.petId),
    index().on(table.photoId),
  ],
);

export type NotificationType = (typeof notificationTypeEnum.enumValues)[number];
