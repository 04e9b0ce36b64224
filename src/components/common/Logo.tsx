import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

export function Logo(): ReactElement {
  return (
    <Container>
      <PawImage source={require('@/assets/logo-mint.png')} accessibilityLabel="" />
    </Container>
  );
}

const Container = styled.View`
  width: 36px;
  height: 36px;
  align-items: center;
  justify-content: center;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.brand};
`;

const PawImage = styled(Image)`
  width: 26px;
  height: 26px;
`;
