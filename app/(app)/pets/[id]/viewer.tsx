import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/viewer/PhotoViewer';
import { ViewerBoundary } from '@/components/viewer/ViewerBoundary';
import { usePhotoListQuery, type PhotoFilter } from '@/hooks/album';
import { loadNextPage } from '@/query/pagination';

const PREFETCH_PHOTO_COUNT = 10;

export default function ViewerScreen(): ReactElement {
  const { id, photoId, ...filter } = useLocalSearchParams<
    PhotoFilter & { id: string; photoId?: string }
  >();
  const photosQuery = usePhotoListQuery(id, filter);

  function loadNearbyPage(index: number, photoCount: number): void {
    if (photosQuery.hasNextPage && index >= photoCount - PREFETCH_PHOTO_COUNT) {
      void loadNextPage(photosQuery);
    } else if (photosQuery.hasPreviousPage && index < PREFETCH_PHOTO_COUNT) {
      void photosQuery.fetchPreviousPage({ cancelRefetch: false });
    }
  }

  return (
    <ViewerBoundary query={photosQuery}>
      {(photos) => (
        <PhotoViewer
          petId={id}
          asSeatId={filter.asSeatId}
          photos={photos}
          initialPhotoId={photoId}
          onIndexChange={(index) => loadNearbyPage(index, photos.length)}
        />
      )}
    </ViewerBoundary>
  );
}
