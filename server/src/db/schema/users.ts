import { bigint, boolean, pgTable, text } from 'drizzle-orm/pg-core';

import { LOCALES } from '../../locale.ts';
import { baseColumns } from '../columns.ts';

export const users = pgTable('users', {
  ...baseColumns,
  email: text().notNull().unique(),
  displayName: text().notNull(),
  locale: text({ enum: LOCALES }).notNull().default('en'),
  storageUsedBytes: bigint({ mode: 'number' }).notNull().default(0),
  hideDemos: boolean().notNull().default(false),
  isModerator: boolean().notNull().default(false),
  isSuspended: boolean().notNull().default(false),
});

export type UserRow = typeof users.$inferSelect;
