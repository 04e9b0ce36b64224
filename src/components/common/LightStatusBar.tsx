import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface LightStatusBarProps {
  isHidden?: boolean;
}

/** White status bar content, for a screen that draws a photo or a dark fill behind it. */
export function LightStatusBar({ isHidden }: LightStatusBarProps): ReactElement | null {
  const isFocused = useIsFocused();
  // A `BannerFrame` banner takes over the top inset, and its tint needs the default style.
  const isOverScreen = useSafeAreaInsets().top > 0;
  return isFocused ? <StatusBar style={isOverScreen ? 'light' : 'auto'} hidden={isHidden} /> : null;
}
