import { date, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { pets } from './pets.ts';
import { users } from './users.ts';

/** The last day on which a user dismissed an album's memory card. */
export const memoryDismissals = pgTable(
  'memory_dismissals',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    petId: uuid()
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    date: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.petId] }), index().on(table.petId)],
);
