import { useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_BAR_HEIGHT } from '@/components/navigation/HeaderBar';
import { COMPACT_FONT_SCALE } from '@/design/tokens';

const COVER_ASPECT_RATIO = 1.25;
const FADE_DISTANCE = 80;

interface CollapsingCover {
  coverHeight: number;
  headerHeight: number;
  collapseProgress: SharedValue<number>;
  isCollapsed: boolean;
  areTabsPinned: boolean;
  /** The scroll offset at which the gallery tabs reach the header. */
  getPinnedOffset: () => number;
  handleTabsLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (offset: number) => void;
}

/** Derives from the scroll offset how far the cover has collapsed and whether tabs are pinned. */
export function useCollapsingCover(): CollapsingCover {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  // The cover grows with its text, which would otherwise reach the header's buttons.
  const textScale = Math.min(fontScale, COMPACT_FONT_SCALE);
  const coverHeight = (width / COVER_ASPECT_RATIO) * textScale + insets.top / 2;
  const headerHeight = insets.top + HEADER_BAR_HEIGHT;
  const tabsTop = useRef(coverHeight);
  const collapseProgress = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const getPinnedOffset = (): number => Math.floor(tabsTop.current - headerHeight);

  return {
    coverHeight,
    headerHeight,
    collapseProgress,
    isCollapsed,
    areTabsPinned,
    getPinnedOffset,
    handleTabsLayout({ nativeEvent }) {
      // A hidden screen can report an empty layout.
      if (nativeEvent.layout.y > 0) {
        tabsTop.current = nativeEvent.layout.y;
      }
    },
    handleScroll(offset) {
      const visibleCoverHeight = Math.max(0, coverHeight - headerHeight - offset);
      collapseProgress.set(Math.max(0, 1 - visibleCoverHeight / FADE_DISTANCE));
      setIsCollapsed(visibleCoverHeight < FADE_DISTANCE / 2);
      setAreTabsPinned(offset >= getPinnedOffset());
    },
  };
}
