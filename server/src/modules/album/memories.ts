import { and, eq, isNull, notExists, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/database.ts';
import { memoryDismissals } from '../../db/schema/memoryDismissals.ts';
import { photos } from '../../db/schema/photos.ts';
import { getPetAccess } from '../access/petAccess.ts';
import { placeholderScope } from '../access/visibility.ts';
import { createPhotoImage } from '../media/signedUrls.ts';
import { newestFirst } from '../photos/order.ts';
import { countYearsBetween, findPetAnniversary, listMemoryDates } from './anniversaries.ts';
import { isTakenOn, isVisibleInAlbum } from './filter.ts';
import type { Memory } from './schemas.ts';

/** The newest image of a memory, with the memory's photo count. A dismissed memory has no row. */
const getMemoryQuery = definePreparedQuery((db) => {
  const petId = sql.placeholder('petId');
  const dismissal = db
    .select()
    .from(memoryDismissals)
    .where(
      and(
        eq(memoryDismissals.userId, placeholderScope.viewerId),
        eq(memoryDismissals.petId, petId),
        eq(memoryDismissals.date, sql.placeholder('date')),
      ),
    );
  return db
    .select({
      cover: { id: photos.id, thumbhash: photos.thumbhash, takenDate: photos.takenDate },
      photoCount: sql`count(*) over ()`.mapWith(Number),
    })
    .from(photos)
    .where(
      and(
        isVisibleInAlbum(petId, placeholderScope),
        isTakenOn(sql.placeholder('takenDates')),
        notExists(dismissal),
      ),
    )
    .orderBy(isNull(photos.thumbhash), ...newestFirst)
    .limit(1)
    .prepare('get_memory');
});

export async function findMemory(
  context: AppContext,
  userId: string,
  petId: string,
  date: string,
): Promise<Memory | null> {
  const access = await getPetAccess(context, userId, petId);
  const [row] = await getMemoryQuery(context.db).execute({
    ...access.scope,
    petId,
    date,
    takenDates: listMemoryDates(access.pet, date),
  });
  if (!row?.cover.thumbhash) {
    return null;
  }
  const { cover, photoCount } = row;
  const anniversary = findPetAnniversary(access.pet, date) ?? {
    kind: 'on_this_day',
    yearCount: countYearsBetween(cover.takenDate, date),
  };
  return { ...anniversary, photoCount, cover: createPhotoImage(context, userId, cover) };
}

export async function dismissMemory(
  context: AppContext,
  userId: string,
  petId: string,
  date: string,
): Promise<void> {
  await getPetAccess(context, userId, petId);
  await context.db
    .insert(memoryDismissals)
    .values({ userId, petId, date })
    .onConflictDoUpdate({
      target: [memoryDismissals.userId, memoryDismissals.petId],
      set: { date },
    });
}
