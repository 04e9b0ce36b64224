import { sql } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, real, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { users } from './users.ts';

export const exportStatusEnum = pgEnum('export_status', ['queued', 'ready', 'failed', 'expired']);

export const exportJobs = pgTable(
  'export_jobs',
  {
    ...baseColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** `queued` lasts until the archive is complete. */
    status: exportStatusEnum().notNull().default('queued'),
    progress: real().notNull().default(0),
    /** Null until a worker claims the export. That worker then renews it while it writes. */
    heartbeatAt: timestamptz(),
    sizeBytes: bigint({ mode: 'number' }).notNull().default(0),
    readyAt: timestamptz(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.status),
    uniqueIndex('export_jobs_queued_user_index')
      .on(table.userId)
      .where(sql`${table.status} = 'queued'`),
  ],
);

export type ExportJobRow = typeof exportJobs.$inferSelect;
