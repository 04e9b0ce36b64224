import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/viewer/PhotoViewer';
import { ViewerBoundary } from '@/components/viewer/ViewerBoundary';
import { usePhotoListQuery, type PhotoFilter } from '@/hooks/album';

const PAGING_MARGIN = 10;

export default function ViewerScreen(): ReactElement {
  const { id, photoId, ...filter } = useLocalSearchParams<
    PhotoFilter & { id: string; photoId?: string }
  >();
  const photosQuery = usePhotoListQuery(id, filter);

  function loadNearbyPage(index: number, photoCount: number): void {
    if (photosQuery.hasNextPage && index >= photoCount - PAGING_MARGIN) {
      void photosQuery.fetchNextPage({ cancelRefetch: false });
    } else if (photosQuery.hasPreviousPage && index < PAGING_MARGIN) {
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
