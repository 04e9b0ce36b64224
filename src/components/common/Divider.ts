import styled from 'styled-components/native';

export const Divider = styled.View`
  min-width: 1px;
  min-height: 1px;
  align-self: stretch;
  background-color: ${({ theme }) => theme.colors.divider};
`;
