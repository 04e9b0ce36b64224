import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { users } from './users.ts';

/** A live photo's still or a video's poster frame, until the request with its clip arrives. */
export const stagedUploads = pgTable(
  'staged_uploads',
  {
    ...baseColumns,
    uploaderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Storage prefix of the JPEG and its derived images. */
    storageKey: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);

export type StagedUploadRow = typeof stagedUploads.$inferSelect;
