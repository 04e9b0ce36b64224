import styled from 'styled-components/native';

import { radii, shadows } from '@/design/tokens';

import { VStack } from './stacks';

export const Card = styled(VStack).attrs({ style: shadows.card })`
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
