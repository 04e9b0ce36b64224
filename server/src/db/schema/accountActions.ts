import { index, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { baseColumns } from '../columns.ts';
import { users } from './users.ts';

export const accountActionTypeEnum = pgEnum('account_action_type', ['suspended', 'reinstated']);

/** The audit log of suspensions. The answer to a report is recorded on the report itself. */
export const accountActions = pgTable(
  'account_actions',
  {
    ...baseColumns,
    type: accountActionTypeEnum().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.userId), index().on(table.moderatorId)],
);

export type AccountActionType = (typeof accountActionTypeEnum.enumValues)[number];
