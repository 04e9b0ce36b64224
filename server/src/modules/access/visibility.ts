/** The one predicate behind lists, counts, covers, search, notifications and media bytes. */
import { isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Audience } from '../../db/schema/audience.ts';
import { galleries } from '../../db/schema/galleries.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';

export const owners = alias(users, 'owners');
export const viewers = alias(users, 'viewers');

/** One viewer's view of one album. Each field is a value or a SQL expression. */
export interface ViewerScope {
  viewerId: string | SQLWrapper;
  canOpenAlbum: boolean | SQLWrapper;
  isOwner: boolean | SQLWrapper;
  viewAll: boolean | SQLWrapper;
  viewFamilyGalleries: boolean | SQLWrapper;
  seeCaptions: boolean | SQLWrapper;
}

/** The left join condition of `seats` that `joinedScope` expects. */
export const isViewerSeat = sql`
  ${seats.petId} = ${pets.id} and ${seats.holderUserId} = ${viewers.id} and ${seats.status} = 'active'`;

const isOwner = sql<boolean>`(${pets.ownerId} = ${viewers.id})`;
const hasUsableSeat = sql`(${seats.id} is not null and not ${owners.isSuspended})`;

/**
 * The scope within a query that joins `pets`, `owners`, `viewers` and the viewer's seat.
 * Owners and demo viewers have no seat, so no permission restricts them.
 */
export const joinedScope = {
  viewerId: viewers.id,
  canOpenAlbum: sql<boolean>`(${isOwner} or (not ${viewers.isSuspended} and (${pets.isDemo} or ${hasUsableSeat})))`,
  isOwner,
  viewAll: sql<boolean>`coalesce(${seats.viewAll}, true)`,
  viewFamilyGalleries: sql<boolean>`coalesce(${seats.viewFamilyGalleries}, true)`,
  seeCaptions: sql<boolean>`coalesce(${seats.seeCaptions}, true)`,
} satisfies ViewerScope;

/** The scope within a prepared query, which receives the fields of `PetAccess.scope` as values. */
export const placeholderScope: ViewerScope = {
  viewerId: sql.placeholder('viewerId'),
  canOpenAlbum: sql.placeholder('canOpenAlbum'),
  isOwner: sql.placeholder('isOwner'),
  viewAll: sql.placeholder('viewAll'),
  viewFamilyGalleries: sql.placeholder('viewFamilyGalleries'),
  seeCaptions: sql.placeholder('seeCaptions'),
};

/** Whether the seat's permissions cover an approved photo in this placement. */
export function isPlacementVisible(
  scope: ViewerScope,
  placement: { isInGallery: boolean | SQLWrapper; audience: Audience | SQLWrapper },
): SQL<boolean> {
  return sql`((${scope.viewAll} or ${placement.isInGallery})
    and (${scope.viewFamilyGalleries} or ${placement.audience} = 'everyone'))`;
}

export function isPhotoVisible(
  scope: ViewerScope,
  status: SQLWrapper = photos.status,
): SQL<boolean> {
  const placement = { isInGallery: isNotNull(photos.galleryId), audience: photos.audience };
  const isOwnerOrUploader = sql`(${scope.isOwner} or ${photos.uploaderId} = ${scope.viewerId})`;
  return sql`(${scope.canOpenAlbum} and (
    (${status} = 'approved' and ${isPlacementVisible(scope, placement)})
    or (${status} = 'pending' and ${isOwnerOrUploader})
  ))`;
}

export function isGalleryVisible(scope: ViewerScope): SQL<boolean> {
  return isPlacementVisible(scope, { isInGallery: true, audience: galleries.audience });
}

export function isCaptionVisible(scope: ViewerScope): SQL<boolean> {
  return sql`(${scope.seeCaptions} or ${photos.uploaderId} = ${scope.viewerId})`;
}
