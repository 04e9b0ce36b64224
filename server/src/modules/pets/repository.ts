import { and, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { definePreparedQuery, type Executor } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import {
  isPhotoVisible,
  isViewerSeat,
  joinedScope,
  owners,
  viewers,
} from '../access/visibility.ts';
import { newestFirst } from '../photos/order.ts';

export interface AlbumSummary {
  petId: string;
  cover: { id: string; thumbhash: string | null } | null;
  photoCount: number;
  pendingPhotoCount: number;
  newPhotoCount: number;
  holderCount: number;
}

const covers = alias(photos, 'covers');

const getSummaryQuery = definePreparedQuery((db) => {
  const isVisible = and(eq(photos.petId, pets.id), isPhotoVisible(joinedScope));
  const isApproved = and(isVisible, eq(photos.status, 'approved'));
  const isNew = and(
    gt(photos.approvedAt, sql`coalesce(${seats.lastVisitedAt}, ${seats.acceptedAt})`),
    ne(photos.uploaderId, viewers.id),
  );
  const chosenCoverId = db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isApproved, eq(photos.id, pets.coverPhotoId)));
  const newestImageId = db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isApproved, isNotNull(photos.thumbhash)))
    .orderBy(...newestFirst)
    .limit(1);

  return db
    .select({
      petId: pets.id,
      cover: { id: covers.id, thumbhash: covers.thumbhash },
      photoCount: db.$count(photos, isApproved),
      pendingPhotoCount: db.$count(photos, and(isVisible, eq(photos.status, 'pending'))),
      newPhotoCount: db.$count(photos, and(isApproved, isNew)),
      holderCount: db.$count(seats, and(eq(seats.petId, pets.id), eq(seats.status, 'active'))),
    })
    .from(pets)
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .innerJoin(viewers, eq(viewers.id, sql.placeholder('viewerId')))
    .leftJoin(seats, isViewerSeat)
    .leftJoin(covers, eq(covers.id, sql`coalesce(${chosenCoverId}, ${newestImageId})`))
    .where(sql`${pets.id} = any(${sql.placeholder('petIds')})`)
    .prepare('list_album_summaries');
});

/** Counts and covers of several albums as one viewer sees them, in one query. */
export function listAlbumSummaries(
  db: Executor,
  viewerId: string,
  petIds: string[],
): Promise<AlbumSummary[]> {
  return getSummaryQuery(db).execute({ viewerId, petIds });
}
