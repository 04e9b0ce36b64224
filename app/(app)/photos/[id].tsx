import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/viewer/PhotoViewer';
import { ViewerBoundary } from '@/components/viewer/ViewerBoundary';
import { usePhotoQuery } from '@/hooks/photos';

/** One photo by itself, as a notification opens it. */
export default function SinglePhotoScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const photoQuery = usePhotoQuery(id);
  return (
    <ViewerBoundary query={photoQuery}>
      {(photo) => <PhotoViewer petId={photo.petId} photos={[photo]} />}
    </ViewerBoundary>
  );
}
