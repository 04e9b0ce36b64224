import type { ReactElement } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { spacing } from '@/design/tokens';
import type { Photo } from '@/network/generated';
import { goBack } from '@/services/navigation';

import type { ClipPlayer } from './useClipPlayer';
import type { PagerPosition } from './usePagerPosition';
import { ViewerPage } from './ViewerPage';

// The current photo and one prefetched neighbour on each side.
const MOUNTED_PAGE_COUNT = 3;
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 900;

interface PhotoPagerProps {
  photos: Photo[];
  position: PagerPosition;
  clip: ClipPlayer;
  /** Receives the distance of a downward drag. */
  dragDistance: SharedValue<number>;
  onTap: () => void;
}

/** Swipe, pinch, double tap, hold, and drag down to dismiss. */
export function PhotoPager({
  photos,
  position,
  clip,
  dragDistance,
  onTap,
}: PhotoPagerProps): ReactElement {
  const isDismissed = useSharedValue(false);

  function handleVerticalPull({ translateY, velocityY, released }: VerticalPullOptions): void {
    'worklet';
    // After release, this is called again for every frame of the return animation.
    if (isDismissed.get()) {
      return;
    }
    dragDistance.set(Math.max(0, translateY));
    if (released && (translateY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
      isDismissed.set(true);
      scheduleOnRN(goBack);
    }
  }

  return (
    <Gallery
      key={position.pagerKey}
      data={photos}
      initialIndex={position.index}
      keyExtractor={({ id }) => id}
      renderItem={(photo, index) => (
        <ViewerPage photo={photo} isCurrent={index === position.index} clip={clip} />
      )}
      windowSize={MOUNTED_PAGE_COUNT}
      gap={spacing.md}
      tapOnEdgeToItem={false}
      longPressDuration={300}
      onIndexChange={position.handleSwipe}
      onTap={onTap}
      onLongPress={photos[position.index]?.mediaType === 'live' ? clip.play : undefined}
      onVerticalPull={handleVerticalPull}
    />
  );
}
