import { index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { baseColumns } from '../columns.ts';
import { users } from './users.ts';

export const blocks = pgTable(
  'blocks',
  {
    ...baseColumns,
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    uniqueIndex().on(table.blockerId, table.blockedUserId),
    index().on(table.blockedUserId),
  ],
);
