import { useEffect, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { radii } from '@/design/tokens';

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'flex' | 'aspectRatio' | 'borderRadius'>;

/** A pulsing block. Reanimated holds it still when the system reduces motion. */
export function Skeleton(shape: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { backgroundColor: colors.divider, borderRadius: radii.thumbnail },
        shape,
        pulseStyle,
      ]}
    />
  );
}
