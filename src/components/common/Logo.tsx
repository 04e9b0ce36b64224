import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Icon } from './Icon';

export function Logo(): ReactElement {
  return (
    <Container>
      <Icon name="paw" size={22} color="highlight" />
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
