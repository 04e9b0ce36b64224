import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { pets } from './pets.ts';
import { users } from './users.ts';

export const reportReasonEnum = pgEnum('report_reason', [
  'inappropriate',
  'harassment',
  'not_mine',
  'other',
]);
export const reportStatusEnum = pgEnum('report_status', ['open', 'upheld', 'dismissed']);

/** A report outlives its photo, its pet and every account that it refers to. */
export const reports = pgTable(
  'reports',
  {
    ...baseColumns,
    /** Not a foreign key, so that the reports on a deleted photo are still answered together. */
    photoId: uuid().notNull(),
    petId: uuid().references(() => pets.id, { onDelete: 'set null' }),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: reportReasonEnum().notNull(),
    note: text(),
    status: reportStatusEnum().notNull().default('open'),
    deadlineAt: timestamptz().notNull(),
    remindedAt: timestamptz(),
    answeredAt: timestamptz(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The moderator's message to the reporter. */
    answerNote: text(),
  },
  (table) => [
    uniqueIndex().on(table.photoId, table.reporterId),
    index().on(table.status, table.deadlineAt),
    index().on(table.answeredAt),
    index().on(table.reporterId, table.createdAt),
    index().on(table.uploaderId),
    index().on(table.moderatorId),
    index().on(table.petId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
export type ReportReason = ReportRow['reason'];
