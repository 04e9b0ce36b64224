import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/design/themes';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/design/tokens';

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
