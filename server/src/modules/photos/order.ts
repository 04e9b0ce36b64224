import { asc, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { photos } from '../../db/schema/photos.ts';
import { createCursorSchema, cursorTimestampSchema } from '../../http/cursor.ts';
import { calendarDateSchema, timeOfDaySchema } from '../../http/schemas.ts';
import type { Photo } from './schemas.ts';

// These expressions match photos_album_order_index.
const sortColumns = [
  photos.takenDate,
  sql`coalesce(${photos.takenTime}, '00:00')`,
  photos.createdAt,
  photos.id,
];

export const newestFirst = sortColumns.map(desc);
export const oldestFirst = sortColumns.map(asc);

export const photoCursorSchema = createCursorSchema(
  z.tuple([calendarDateSchema, timeOfDaySchema, cursorTimestampSchema, z.uuid()]),
);

type PhotoSortKey = z.infer<typeof photoCursorSchema>;

export function getSortKey(photo: Photo): PhotoSortKey {
  return [photo.takenDate, photo.takenTime ?? '00:00', photo.createdAt, photo.id];
}

export function isOlderThan(sortKey: PhotoSortKey): SQL {
  return sql`${sortColumns} < ${sortKey}`;
}

export function isNewerThan(sortKey: PhotoSortKey): SQL {
  return sql`${sortColumns} > ${sortKey}`;
}
