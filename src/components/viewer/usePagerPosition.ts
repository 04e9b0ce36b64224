import { useCallback, useState } from 'react';

import type { Photo } from '@/network/generated';

export interface PagerPosition {
  index: number;
  /** Changes whenever the index changes other than by a swipe, to restart the pager there. */
  pagerKey: number;
  handleSwipe: (index: number) => void;
  jumpToIndex: (index: number) => void;
}

function findPhotoIndex(
  photos: Photo[],
  photoId: string | undefined,
  fallbackIndex: number,
): number {
  const index = photos.findIndex(({ id }) => id === photoId);
  return index >= 0 ? index : Math.max(0, Math.min(fallbackIndex, photos.length - 1));
}

/** Stays on the same photo when the list changes, or moves to its neighbour when it is gone. */
export function usePagerPosition(
  photos: Photo[],
  initialPhotoId: string | undefined,
): PagerPosition {
  const [state, setState] = useState(() => ({
    photos,
    index: findPhotoIndex(photos, initialPhotoId, 0),
    pagerKey: 0,
  }));

  function jumpToIndex(index: number): void {
    setState({
      photos,
      index,
      pagerKey: index === state.index ? state.pagerKey : state.pagerKey + 1,
    });
  }

  if (state.photos !== photos) {
    jumpToIndex(findPhotoIndex(photos, state.photos[state.index]?.id, state.index));
  }
  const handleSwipe = useCallback(
    (index: number) => setState((current) => ({ ...current, index })),
    [],
  );
  return { index: state.index, pagerKey: state.pagerKey, handleSwipe, jumpToIndex };
}
