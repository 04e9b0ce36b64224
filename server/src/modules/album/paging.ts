import { and, lt, not, sql, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { photos } from '../../db/schema/photos.ts';
import { encodeCursor } from '../../http/cursor.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { getAlbumAccess } from '../access/seatPreview.ts';
import { getSortKey, isNewerThan, isOlderThan, oldestFirst } from '../photos/order.ts';
import { findPhotos } from '../photos/repository.ts';
import type { Photo } from '../photos/schemas.ts';
import { matchesAlbumFilter } from './filter.ts';
import type { PhotoPage, PhotoPageQuery } from './schemas.ts';

function createCursor(photo: Photo | undefined): string | null {
  return photo ? encodeCursor(getSortKey(photo)) : null;
}

function isInOrBeforeMonth(month: string): SQL {
  return lt(photos.takenDate, sql`(${`${month}-01`}::date + interval '1 month')::date`);
}

/** Reads up to `limit` photos in one direction, with the cursor that continues in it. */
async function readPage(
  context: AppContext,
  access: PetAccess,
  query: PhotoPageQuery,
  { start, orderBy }: { start: SQL | undefined; orderBy?: SQL[] },
): Promise<{ items: Photo[]; cursor: string | null }> {
  const where = and(matchesAlbumFilter(access, query), start);
  const rows = await findPhotos(context, access, { where, orderBy, limit: query.limit + 1 });
  const items = rows.slice(0, query.limit);
  return { items, cursor: rows.length > items.length ? createCursor(items.at(-1)) : null };
}

async function readNewerPage(
  context: AppContext,
  access: PetAccess,
  query: PhotoPageQuery,
  start: SQL,
): Promise<PhotoPage> {
  const { items, cursor } = await readPage(context, access, query, { start, orderBy: oldestFirst });
  return { items: items.toReversed(), nextCursor: createCursor(items[0]), previousCursor: cursor };
}

async function readMonthPage(
  context: AppContext,
  access: PetAccess,
  query: PhotoPageQuery,
  month: string,
): Promise<PhotoPage> {
  const start = isInOrBeforeMonth(month);
  const [page, newerPage] = await Promise.all([
    readPage(context, access, query, { start }),
    readPage(context, access, { ...query, limit: 1 }, { start: not(start) }),
  ]);
  if (page.items.length === 0) {
    // Nothing is that old, so the nearest photos are the oldest ones.
    return { ...(await readNewerPage(context, access, query, not(start))), nextCursor: null };
  }
  const previousCursor = newerPage.items.length > 0 ? createCursor(page.items[0]) : null;
  return { items: page.items, nextCursor: page.cursor, previousCursor };
}

export async function listPhotos(
  context: AppContext,
  userId: string,
  petId: string,
  query: PhotoPageQuery,
): Promise<PhotoPage> {
  const access = await getAlbumAccess(context, userId, petId, query.asSeatId);
  if (query.before) {
    return readNewerPage(context, access, query, isNewerThan(query.before));
  }
  if (query.month && !query.cursor) {
    return readMonthPage(context, access, query, query.month);
  }
  const start = query.cursor && isOlderThan(query.cursor);
  const { items, cursor } = await readPage(context, access, query, { start });
  return { items, nextCursor: cursor, previousCursor: start ? createCursor(items[0]) : null };
}
