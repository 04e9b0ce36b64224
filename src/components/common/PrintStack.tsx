import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { radii, shadows } from '@/design/tokens';

const PRINTS = [
  {
    source: require('@/assets/illustrations/cat-gray.png'),
    style: { left: '1%', top: '16%', width: '41%', transform: [{ rotate: '-9deg' }] },
  },
  {
    source: require('@/assets/illustrations/cat.png'),
    style: { right: '1%', top: '16%', width: '41%', transform: [{ rotate: '9deg' }] },
  },
  {
    source: require('@/assets/illustrations/dog.png'),
    style: { left: '26%', top: '2%', width: '48%', transform: [{ rotate: '-1deg' }] },
  },
] as const;

/** Three illustrated photo prints, fanned out. */
export function PrintStack(): ReactElement {
  return (
    <Container aria-hidden>
      {PRINTS.map(({ source, style }, index) => (
        <Print key={index} style={[shadows.floating, style]}>
          <Picture source={source} accessibilityLabel="" />
        </Print>
      ))}
    </Container>
  );
}

const Container = styled.View`
  width: 100%;
  max-width: 400px;
  aspect-ratio: 1.65;
  align-self: center;
`;

const Print = styled.View`
  position: absolute;
  padding: 7px 7px 22px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.onMedia};
`;

const Picture = styled(Image)`
  aspect-ratio: 1;
  border-radius: ${radii.thumbnail}px;
`;
