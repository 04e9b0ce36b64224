import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.ts';
import { users } from './users.ts';

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  active: boolean().notNull(),
  productId: text().notNull(),
  expiresAt: timestamptz(),
});
