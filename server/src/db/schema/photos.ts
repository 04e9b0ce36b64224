import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  time,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { audienceEnum } from './audience.ts';
import { galleries } from './galleries.ts';
import { pets } from './pets.ts';
import { users } from './users.ts';

export const mediaTypeEnum = pgEnum('media_type', ['jpg', 'live', 'video']);
export const videoFormatEnum = pgEnum('video_format', ['mp4', 'mov']);
/** There is no `rejected` status: rejection deletes the row together with its files. */
export const photoStatusEnum = pgEnum('photo_status', ['pending', 'approved', 'hidden']);

export const photos = pgTable(
  'photos',
  {
    ...baseColumns,
    petId: uuid()
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    galleryId: uuid(),
    audience: audienceEnum().notNull().default('everyone'),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    mediaType: mediaTypeEnum().notNull(),
    status: photoStatusEnum().notNull(),
    /** Null until the photo first becomes part of the album. */
    approvedAt: timestamptz(),
    takenDate: date().notNull(),
    takenTime: time(),
    caption: text(),
    /** The caption with case and accents folded. */
    searchText: text(),
    /** Storage prefix of the uploaded and derived files. */
    storageKey: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    videoFormat: videoFormatEnum(),
    /** The part of `sizeBytes` that is the video or the live photo's clip. */
    videoSizeBytes: bigint({ mode: 'number' }).notNull().default(0),
    checksum: text().notNull(),
    idempotencyKey: text(),
    /** Width, height and thumbhash are null for a video without a poster frame. */
    width: integer(),
    height: integer(),
    thumbhash: text(),
    durationMs: integer(),
  },
  (table) => [
    // A photo in a gallery always has that gallery's audience, so visibility needs no join.
    foreignKey({
      name: 'photos_gallery_fk',
      columns: [table.petId, table.galleryId, table.audience],
      foreignColumns: [galleries.petId, galleries.id, galleries.audience],
    }).onUpdate('cascade'),
    index('photos_album_order_index').on(
      table.petId,
      table.takenDate,
      sql`coalesce(${table.takenTime}, '00:00')`,
      table.createdAt,
      table.id,
    ),
    // Holds every column that decides visibility, so that an album's counts read only this index.
    index('photos_count_index').on(
      table.petId,
      table.status,
      table.approvedAt,
      table.audience,
      table.galleryId,
      table.uploaderId,
    ),
    index('photos_gallery_order_index').on(
      table.galleryId,
      table.takenDate,
      sql`coalesce(${table.takenTime}, '00:00')`,
      table.createdAt,
      table.id,
    ),
    index().on(table.storageKey),
    uniqueIndex().on(table.uploaderId, table.petId, table.checksum),
    uniqueIndex().on(table.uploaderId, table.idempotencyKey),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;
export type MediaType = PhotoRow['mediaType'];
