import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/design/tokens';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 720;

interface LayoutTraits {
  isNarrow: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

/** The conditions under which a layout switches to its compact form. */
export function useLayoutTraits(): LayoutTraits {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    hasLargeText: fontScale > COMPACT_FONT_SCALE,
  };
}
