import { and, eq, isNotNull } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { memoryDismissals } from '../../db/schema/memoryDismissals.ts';
import { photos } from '../../db/schema/photos.ts';
import { getPetAccess } from '../access/petAccess.ts';
import { createPhotoImage } from '../media/signedUrls.ts';
import { newestFirst } from '../photos/order.ts';
import { countYearsBetween, findPetAnniversary } from './anniversaries.ts';
import { matchesAlbumFilter } from './filter.ts';
import type { Memory } from './schemas.ts';

export async function findMemory(
  context: AppContext,
  userId: string,
  petId: string,
  date: string,
): Promise<Memory | null> {
  const { db } = context;
  const access = await getPetAccess(context, userId, petId);
  const isInMemory = matchesAlbumFilter(access, { memoryDate: date });
  const [dismissalCount, photoCount, [cover]] = await Promise.all([
    db.$count(
      memoryDismissals,
      and(
        eq(memoryDismissals.userId, userId),
        eq(memoryDismissals.petId, petId),
        eq(memoryDismissals.date, date),
      ),
    ),
    db.$count(photos, isInMemory),
    db
      .select()
      .from(photos)
      .where(and(isInMemory, isNotNull(photos.thumbhash)))
      .orderBy(...newestFirst)
      .limit(1),
  ]);
  if (dismissalCount > 0 || !cover) {
    return null;
  }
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
