import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.ts';
import { users } from './users.ts';

export const storeEnum = pgEnum('store', ['apple', 'google']);

/** One row per store subscription, so a subscription belongs to one account at a time. */
export const entitlements = pgTable(
  'entitlements',
  {
    store: storeEnum().notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    subscriptionId: text().notNull(),
    /** The row outlives its account, so that a refunded receipt is still known as refunded. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),

    active: boolean().notNull(),
    productId: text().notNull(),
    purchasedAt: timestamptz().notNull(),
    expiresAt: timestamptz(),
    periodReportedAt: timestamptz().notNull(),

    willRenew: boolean().notNull().default(true),
    graceExpiresAt: timestamptz(),
    renewalReportedAt: timestamptz(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index().on(table.userId),
  ],
);

export type EntitlementRow = typeof entitlements.$inferSelect;
export type Store = EntitlementRow['store'];
