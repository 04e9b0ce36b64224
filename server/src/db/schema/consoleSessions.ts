import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.ts';
import { users } from './users.ts';

/** Separate from `sessions`, so that no app token opens the console, and no cookie the API. */
export const consoleSessions = pgTable(
  'console_sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);
