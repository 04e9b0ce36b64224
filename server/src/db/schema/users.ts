import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

import { LOCALES } from '../../locale.ts';
import { baseColumns } from '../columns.ts';

export const users = pgTable(
  'users',
  {
    ...baseColumns,
    email: text().notNull().unique(),
    displayName: text().notNull(),
    locale: text({ enum: LOCALES }).notNull().default('en'),
    storageUsedBytes: bigint({ mode: 'number' }).notNull().default(0),
    hideDemos: boolean().notNull().default(false),
    isModerator: boolean().notNull().default(false),
    isSuspended: boolean().notNull().default(false),
  },
  (table) => [
    index('users_moderator_index')
      .on(table.id)
      .where(sql`${table.isModerator}`),
    index('users_suspended_index')
      .on(table.email)
      .where(sql`${table.isSuspended}`),
  ],
);

export type UserRow = typeof users.$inferSelect;
