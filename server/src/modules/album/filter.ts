import { and, eq, or, sql, type SQL } from 'drizzle-orm';

import { photos } from '../../db/schema/photos.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { isCaptionVisible, isPhotoVisible, type ViewerScope } from '../access/visibility.ts';
import { normalizeSearchText } from '../photos/captions.ts';
import { isPhotoInMemory } from './anniversaries.ts';
import type { AlbumFilter } from './schemas.ts';

// strpos, unlike LIKE, has no wildcard characters.
function matchesSearch(scope: ViewerScope, search: string): SQL {
  return sql`${isCaptionVisible(scope)} and strpos(${photos.searchText}, ${normalizeSearchText(search)}) > 0`;
}

/** The condition for the visible photos of an album that match `filter`. */
export function matchesAlbumFilter(
  { pet, scope }: PetAccess,
  filter: AlbumFilter,
): SQL | undefined {
  const { status, galleryId, mediaType, uploaderId, search, memoryDate } = filter;
  const isApprovedOrOwn = or(eq(photos.status, 'approved'), eq(photos.uploaderId, scope.viewerId));
  return and(
    eq(photos.petId, pet.id),
    isPhotoVisible(scope),
    status ? eq(photos.status, status) : isApprovedOrOwn,
    galleryId ? eq(photos.galleryId, galleryId) : undefined,
    mediaType ? eq(photos.mediaType, mediaType) : undefined,
    uploaderId ? eq(photos.uploaderId, uploaderId) : undefined,
    search ? matchesSearch(scope, search) : undefined,
    memoryDate ? isPhotoInMemory(pet, memoryDate) : undefined,
  );
}
