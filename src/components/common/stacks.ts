import type { FlexStyle } from 'react-native';
import styled from 'styled-components/native';

import { spacing, type Spacing } from '@/design/tokens';

interface StackProps {
  $gap?: Spacing;
  $padding?: Spacing;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  $fill?: boolean;
  /** Like `$fill`, but never smaller than its content. For use inside a scroll view. */
  $grow?: boolean;
}

export const VStack = styled.View<StackProps>`
  ${({ $gap }) => $gap && `gap: ${spacing[$gap]}px;`}
  ${({ $padding }) => $padding && `padding: ${spacing[$padding]}px;`}
  ${({ $align }) => $align && `align-items: ${$align};`}
  ${({ $justify }) => $justify && `justify-content: ${$justify};`}
  ${({ $fill }) => $fill && 'flex: 1;'}
  ${({ $grow }) => $grow && 'flex-grow: 1;'}
`;

export const HStack = styled(VStack)<{ $wrap?: boolean }>`
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
  ${({ $wrap }) => $wrap && 'flex-wrap: wrap;'}
`;
