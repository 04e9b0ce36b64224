import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/design/themes';

interface SpinnerProps {
  color?: ColorName;
}

export function Spinner({ color = 'primary' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-hidden />;
}
