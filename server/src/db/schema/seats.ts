import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { pets } from './pets.ts';
import { users } from './users.ts';

export const seatLevelEnum = pgEnum('seat_level', ['family', 'friends']);
export const seatStatusEnum = pgEnum('seat_status', ['invited', 'active', 'declined', 'revoked']);

export const seats = pgTable(
  'seats',
  {
    ...baseColumns,
    petId: uuid()
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    holderUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
    contact: text(),
    level: seatLevelEnum().notNull(),
    status: seatStatusEnum().notNull().default('invited'),
    inviteCode: text().notNull(),
    inviteExpiresAt: timestamptz().notNull(),
    acceptedAt: timestamptz(),
    lastVisitedAt: timestamptz(),
    viewAll: boolean().notNull(),
    viewFamilyGalleries: boolean().notNull(),
    contribute: boolean().notNull(),
    seeCaptions: boolean().notNull(),
    download: boolean().notNull(),
    /** That side chose to keep this seat writable after its own downgrade. */
    isKeptByOwner: boolean().notNull().default(false),
    isKeptByHolder: boolean().notNull().default(false),
    updatedAt: timestamptz()
      .notNull()
      .defaultNow()
      .$onUpdate(() => new Date()),
  },
  (table) => [
    index().on(table.petId),
    index().on(table.holderUserId),
    uniqueIndex().on(table.inviteCode),
    uniqueIndex('seats_active_holder_index')
      .on(table.holderUserId, table.petId)
      .where(sql`${table.status} = 'active'`),
  ],
);

export type SeatRow = typeof seats.$inferSelect;
export type SeatLevel = SeatRow['level'];
