import { Children, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { spacing } from '@/design/tokens';

interface ControlRowProps {
  children: ReactNode;
}

/** Two buttons of equal width side by side. They stack when a label needs more than its half. */
export function ControlRow({ children }: ControlRowProps): ReactElement {
  return <Container>{Children.map(children, (child) => child && <Cell>{child}</Cell>)}</Container>;
}

// Cell padding replaces a gap, which would not fit beside two cells of 50%.
const Container = styled.View`
  flex-flow: row wrap;
  margin: -${spacing.xxs}px;
`;

const Cell = styled.View`
  min-width: 50%;
  flex-shrink: 1;
  flex-grow: 1;
  padding: ${spacing.xxs}px;
`;
