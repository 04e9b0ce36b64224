import { and, count, desc, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { isInSmallSubquery } from '../../db/conditions.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';
import { getVisibleGallery } from '../access/galleryAccess.ts';
import { getPetAccess } from '../access/petAccess.ts';
import { getAlbumAccess } from '../access/seatPreview.ts';
import {
  isPlacementVisible,
  isViewerSeat,
  joinedScope,
  owners,
  viewers,
} from '../access/visibility.ts';
import { matchesAlbumFilter } from './filter.ts';
import type { AlbumFilter, AlbumMonth, Person, PlacementQuery } from './schemas.ts';

export async function listMonths(
  context: AppContext,
  userId: string,
  petId: string,
  filter: AlbumFilter,
): Promise<AlbumMonth[]> {
  const access = await getAlbumAccess(context, userId, petId, filter.asSeatId);
  const monthStart = sql`date_trunc('month', ${photos.takenDate}::timestamp)`;
  return context.db
    .select({ month: sql<string>`to_char(${monthStart}, 'YYYY-MM')`, photoCount: count() })
    .from(photos)
    .where(matchesAlbumFilter(access, filter))
    .groupBy(monthStart)
    .orderBy(desc(monthStart));
}

/** Lists the people who added a photo that the viewer can see. */
export async function listUploaders(
  context: AppContext,
  userId: string,
  petId: string,
  asSeatId?: string,
): Promise<Person[]> {
  const { db } = context;
  const access = await getAlbumAccess(context, userId, petId, asSeatId);
  const uploaderIds = db
    .selectDistinct({ id: photos.uploaderId })
    .from(photos)
    .where(matchesAlbumFilter(access, {}));
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(isInSmallSubquery(users.id, uploaderIds))
    .orderBy(users.displayName);
}

/** Lists the seats, by the owner's names for them, that see a photo in this placement. */
export async function listViewers(
  context: AppContext,
  userId: string,
  petId: string,
  query: PlacementQuery,
): Promise<Person[]> {
  const { db } = context;
  const access = await getPetAccess(context, userId, petId, 'manage');
  const { audience } = query.galleryId
    ? await getVisibleGallery(db, access, query.galleryId)
    : query;
  const placement = { isInGallery: query.galleryId !== undefined, audience };
  return db
    .select({ id: seats.id, displayName: seats.displayName })
    .from(pets)
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .innerJoin(seats, eq(seats.petId, pets.id))
    .innerJoin(viewers, isViewerSeat)
    .where(
      and(eq(pets.id, petId), joinedScope.canOpenAlbum, isPlacementVisible(joinedScope, placement)),
    )
    .orderBy(seats.level, seats.createdAt);
}

export async function recordVisit(
  context: AppContext,
  userId: string,
  petId: string,
): Promise<void> {
  const { seat } = await getPetAccess(context, userId, petId);
  if (seat) {
    await context.db
      .update(seats)
      .set({ lastVisitedAt: context.clock.now() })
      .where(eq(seats.id, seat.id));
  }
}
