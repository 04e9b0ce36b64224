import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.ts';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: timestamptz().notNull(),
  failureCount: integer().notNull().default(0),
  lockedUntil: timestamptz(),
});
