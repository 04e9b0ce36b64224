import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { COMPACT_FONT_SCALE, radii } from '@/design/tokens';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
}

export function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <Container>
      <AppText
        variant="smallStrong"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  min-width: 20px;
  padding: 2px 5px;
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.danger};
`;
