import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { users } from './users.ts';

/** One row per signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    ...baseColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull(),
    previousRefreshTokenHash: text(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.refreshTokenHash),
    index().on(table.previousRefreshTokenHash),
  ],
);
