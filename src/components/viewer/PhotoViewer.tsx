import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { usePetQuery } from '@/hooks/pets';
import type { Photo } from '@/network/generated';
import { goBack } from '@/services/navigation';

import { usePagerPosition } from './usePagerPosition';
import { ViewerBoundary } from './ViewerBoundary';
import { ViewerLayout } from './ViewerLayout';

interface PhotoViewerProps {
  petId: string;
  asSeatId?: string;
  photos: Photo[];
  initialPhotoId?: string;
  onIndexChange?: (index: number) => void;
}

/** Pages through `photos`, and closes when none is left. */
export function PhotoViewer({
  petId,
  asSeatId,
  photos,
  initialPhotoId,
  onIndexChange,
}: PhotoViewerProps): ReactElement {
  const petQuery = usePetQuery(petId, asSeatId);
  const position = usePagerPosition(photos, initialPhotoId);
  const photo = photos[position.index];
  const isEmpty = photos.length === 0;
  const reportIndex = useEffectEvent((index: number) => onIndexChange?.(index));

  // The screen below stays mounted, so its focused field would keep the keyboard over the photo.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => reportIndex(position.index), [position.index]);
  useEffect(() => {
    if (isEmpty) {
      goBack();
    }
  }, [isEmpty]);

  return (
    <ViewerBoundary query={petQuery}>
      {(pet) =>
        photo && (
          <ViewerLayout
            pet={pet}
            photos={photos}
            photo={photo}
            position={position}
            isReadOnly={asSeatId !== undefined}
          />
        )
      }
    </ViewerBoundary>
  );
}
