import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { radii, shadows, sizes, spacing } from '@/design/tokens';

/** The pill that floats above the home indicator. */
export function FloatingBar(viewProps: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Container {...viewProps} style={[shadows.floating, { bottom: insets.bottom + spacing.sm }]} />
  );
}

const Container = styled.View`
  position: absolute;
  left: ${spacing.md}px;
  right: ${spacing.md}px;
  height: ${sizes.tabBar}px;
  flex-direction: row;
  padding: 5px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
