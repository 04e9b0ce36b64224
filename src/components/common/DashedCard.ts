import styled from 'styled-components/native';

import { radii } from '@/design/tokens';

import { Touchable } from './Touchable';

/** The "add" card or tile. Put a `Row` or an `Icon` inside. */
export const DashedCard = styled(Touchable)`
  border: 1px dashed ${({ theme }) => theme.colors.primary};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
