import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { radii, sizes } from '@/design/tokens';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
}

export function Avatar({ name }: AvatarProps): ReactElement {
  const [initial] = name.toUpperCase();
  return (
    <Container aria-hidden>
      <AppText variant="button" color="primary" allowFontScaling={false}>
        {initial}
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  width: ${sizes.iconTile}px;
  height: ${sizes.iconTile}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
