import { Fragment, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { COMPACT_FONT_SCALE, radii, spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { HStack, VStack } from './stacks';

interface StatRowProps {
  stats: { label: string; value: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <Container $align="flex-start">
      {stats.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <VStack $fill accessible>
            <AppText variant="bodyStrong" align="center">
              {value}
            </AppText>
            <AppText
              variant="small"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </VStack>
        </Fragment>
      ))}
    </Container>
  );
}

const Container = styled(HStack)`
  padding: ${spacing.xs}px 0;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
