import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useLayoutEffect, useMemo } from 'react';

import { omitPartialMonth } from '@/domain/gridLayout';
import { matchPhotoList, usePhotoListQuery, type PhotoFilter } from '@/hooks/album';
import type { Photo } from '@/network/generated';
import { truncateToFirstPage } from '@/query/pagination';

interface GridPhotos {
  query: UseInfiniteQueryResult<Photo[]>;
  photos: Photo[];
  loadNewerPhotos: () => Promise<void>;
}

function getRenderablePhotos(
  photos: Photo[] = [],
  hasPreviousPage: boolean,
  startMonth?: string,
): Photo[] {
  return hasPreviousPage && startMonth ? omitPartialMonth(photos, startMonth) : photos;
}

/** The photos of a grid, with paging in both directions. */
export function useGridPhotos(petId: string, filter: PhotoFilter): GridPhotos {
  const query = usePhotoListQuery(petId, filter);
  const { data, hasPreviousPage } = query;
  const photos = useMemo(
    () => getRenderablePhotos(data, hasPreviousPage, filter.month),
    [data, hasPreviousPage, filter.month],
  );

  // A grid opens at its top. This runs before the query subscribes, so the list is active only if
  // a screen underneath shows it.
  useLayoutEffect(
    () => truncateToFirstPage({ ...matchPhotoList(petId, filter), type: 'inactive' }),
    [petId, filter],
  );

  /** Loads pages until one more month is fully loaded. */
  async function loadNewerPhotos(): Promise<void> {
    let result = query;
    while (result.hasPreviousPage) {
      result = await result.fetchPreviousPage({ cancelRefetch: false });
      const renderablePhotos = getRenderablePhotos(
        result.data,
        result.hasPreviousPage,
        filter.month,
      );
      if (result.isError || renderablePhotos.length > photos.length) {
        return;
      }
    }
  }

  return { query, photos, loadNewerPhotos };
}
