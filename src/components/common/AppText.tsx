import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/design/themes';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography, type TextVariant } from '@/design/tokens';

/** Headings grow less than body text, as in the system's own type scale, so that words stay whole. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: COMPACT_FONT_SCALE,
  title: COMPACT_FONT_SCALE,
  heading: 1.6,
  subheading: 1.8,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
