import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { photos } from '../../db/schema/photos.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { isCaptionVisible, isPhotoVisible, type ViewerScope } from '../access/visibility.ts';
import { normalizeSearchText } from '../photos/captions.ts';
import { listMemoryDates } from './anniversaries.ts';
import type { AlbumFilter } from './schemas.ts';

/** Matches a caption that contains every word, in any order. Unlike LIKE, strpos has no wildcards. */
function matchesSearch(scope: ViewerScope, search: string): SQL | undefined {
  const words = normalizeSearchText(search).split(' ');
  return and(
    isCaptionVisible(scope),
    ...words.map((word) => sql`strpos(${photos.searchText}, ${word}) > 0`),
  );
}

/** Listing the dates, instead of formatting each row's date, lets a query use the album index. */
export function isTakenOn(dates: SQLWrapper): SQL {
  return sql`${photos.takenDate} = any(${dates})`;
}

/** Without `status`, an album holds its approved photos and the viewer's own pending ones. */
export function isVisibleInAlbum(
  petId: string | SQLWrapper,
  scope: ViewerScope,
  status?: AlbumFilter['status'],
): SQL | undefined {
  const isApprovedOrOwn = or(eq(photos.status, 'approved'), eq(photos.uploaderId, scope.viewerId));
  return and(
    eq(photos.petId, petId),
    isPhotoVisible(scope),
    status ? eq(photos.status, status) : isApprovedOrOwn,
  );
}

/** The condition for the visible photos of an album that match `filter`. */
export function matchesAlbumFilter(
  { pet, scope }: PetAccess,
  filter: AlbumFilter,
): SQL | undefined {
  const { status, galleryId, mediaType, uploaderId, search, memoryDate } = filter;
  return and(
    isVisibleInAlbum(pet.id, scope, status),
    galleryId ? eq(photos.galleryId, galleryId) : undefined,
    mediaType ? eq(photos.mediaType, mediaType) : undefined,
    uploaderId ? eq(photos.uploaderId, uploaderId) : undefined,
    search ? matchesSearch(scope, search) : undefined,
    memoryDate ? isTakenOn(sql.param(listMemoryDates(pet, memoryDate))) : undefined,
  );
}
