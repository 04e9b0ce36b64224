import { boolean, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './sessions.ts';
import { users } from './users.ts';

export const pushPlatformEnum = pgEnum('push_platform', ['ios', 'android']);

/** A device's native token belongs to its session, so signing out deletes it. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: pushPlatformEnum().notNull(),
  token: text().notNull().unique(),
});

/** A user without a row has every kind switched on. */
export const pushPreferences = pgTable('push_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  newPhotos: boolean().notNull().default(true),
  contributions: boolean().notNull().default(true),
  reviewResults: boolean().notNull().default(true),
  seats: boolean().notNull().default(true),
  reports: boolean().notNull().default(true),
  exports: boolean().notNull().default(true),
});

export type PushPlatform = (typeof pushPlatformEnum.enumValues)[number];
