import { and, desc, eq, exists, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';

import type { AppContext } from '../../context.ts';
import { notifications, type NotificationType } from '../../db/schema/notifications.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';
import {
  isPhotoVisible,
  isViewerSeat,
  joinedScope,
  owners,
  viewers,
} from '../access/visibility.ts';
import type { PhotoImage } from '../media/schemas.ts';
import { createPhotoImage } from '../media/signedUrls.ts';
import type { Notification } from './schemas.ts';

const MAX_THUMBNAIL_COUNT = 4;
/** These never name a person, so that nobody learns who reported a photo. */
const ANONYMOUS_TYPES: NotificationType[] = [
  'photo_under_review',
  'report_upheld',
  'report_dismissed',
];

const actors = alias(users, 'actors');

/** Correlated with `notifications`: those of its photos that its reader can see now. */
const visiblePhotos = new QueryBuilder()
  .select({ id: photos.id, thumbhash: photos.thumbhash, createdAt: photos.createdAt })
  .from(photos)
  .innerJoin(pets, eq(pets.id, photos.petId))
  .innerJoin(owners, eq(owners.id, pets.ownerId))
  .innerJoin(viewers, eq(viewers.id, notifications.userId))
  .leftJoin(seats, isViewerSeat)
  .where(
    and(
      sql`${photos.id} = any(${notifications.addedPhotoIds} || ${notifications.photoId})`,
      isPhotoVisible(joinedScope),
    ),
  );

/** Omits a `photos_added` notification while none of its photos is visible to the reader. */
function isInInbox(userId: string): SQL | undefined {
  return and(
    eq(notifications.userId, userId),
    or(ne(notifications.type, 'photos_added'), exists(visiblePhotos)),
  );
}

/** Reads the user's notifications as the API returns them, newest first. */
export async function findNotifications(
  context: AppContext,
  userId: string,
  { where, limit }: { where: SQL | undefined; limit: number },
): Promise<Notification[]> {
  const rows = await context.db
    .select({
      id: notifications.id,
      type: notifications.type,
      createdAt: notifications.createdAt,
      isRead: sql<boolean>`${notifications.readAt} is not null`,
      actorName: actors.displayName,
      petId: notifications.petId,
      petName: pets.name,
      photoCount: notifications.photoCount,
      photos: sql<Pick<PhotoImage, 'id' | 'thumbhash'>[]>`(
        select coalesce(json_agg(photo order by photo.created_at), '[]') from ${visiblePhotos} photo
      )`,
      note: notifications.note,
    })
    .from(notifications)
    .leftJoin(actors, eq(actors.id, notifications.actorId))
    .leftJoin(pets, eq(pets.id, notifications.petId))
    .where(and(isInInbox(userId), where))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
  return rows.map((row) => {
    const photoCount = row.type === 'photos_added' ? row.photos.length : row.photoCount;
    const onlyPhoto = photoCount === 1 ? row.photos[0] : undefined;
    return {
      ...row,
      createdAt: row.createdAt.toISOString(),
      actorName: ANONYMOUS_TYPES.includes(row.type) ? null : row.actorName,
      photoId: onlyPhoto?.id ?? null,
      photoCount,
      photos: row.photos
        .slice(0, MAX_THUMBNAIL_COUNT)
        .map((photo) => createPhotoImage(context, userId, photo)),
    };
  });
}

export async function countUnreadNotifications(
  { db }: AppContext,
  userId: string,
): Promise<number> {
  return db.$count(notifications, and(isInInbox(userId), isNull(notifications.readAt)));
}
