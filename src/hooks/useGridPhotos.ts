import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { omitPartialMonth } from '@/domain/gridLayout';
import type { Photo } from '@/network/generated';

import { usePhotoListQuery, type PhotoFilter } from './album';

interface GridPhotos {
  query: UseInfiniteQueryResult<Photo[]>;
  photos: Photo[];
  loadOlderPhotos: () => void;
  loadNewerPhotos: () => Promise<void>;
}

function getDrawablePhotos(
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
    () => getDrawablePhotos(data, hasPreviousPage, filter.month),
    [data, hasPreviousPage, filter.month],
  );

  function loadOlderPhotos(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  /** Loads pages until one more month is whole. */
  async function loadNewerPhotos(): Promise<void> {
    let result = query;
    while (result.hasPreviousPage) {
      result = await result.fetchPreviousPage({ cancelRefetch: false });
      const drawablePhotos = getDrawablePhotos(result.data, result.hasPreviousPage, filter.month);
      if (result.isError || drawablePhotos.length > photos.length) {
        return;
      }
    }
  }

  return { query, photos, loadOlderPhotos, loadNewerPhotos };
}
