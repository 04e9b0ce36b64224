import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { paletteGradients } from '@/design/palettes';
import type { Palette } from '@/network/generated';

interface PaletteFillProps {
  palette: Palette;
}

/** Fills its parent with a palette's gradient. */
export function PaletteFill({ palette }: PaletteFillProps): ReactElement {
  return (
    <LinearGradient
      colors={paletteGradients[palette]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
