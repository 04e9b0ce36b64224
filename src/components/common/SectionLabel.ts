import styled from 'styled-components/native';

import { AppText } from './AppText';

export const SectionLabel = styled(AppText).attrs({
  variant: 'smallStrong',
  color: 'secondaryText',
  role: 'heading',
})`
  letter-spacing: 0.8px;
  text-transform: uppercase;
`;
