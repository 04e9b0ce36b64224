import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { radii, shadows } from '@/design/tokens';

import { VStack } from './stacks';

// styled-components ignores `style` in `attrs`, and turns `box-shadow` into iOS-only properties.
function ShadowView({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[shadows.card, style]} />;
}

export const Card = styled(VStack).attrs({ as: ShadowView })`
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
