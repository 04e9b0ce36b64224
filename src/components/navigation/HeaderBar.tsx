import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { HStack } from '@/components/common/stacks';
import { sizes, spacing } from '@/design/tokens';

export const HEADER_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface HeaderBarProps {
  isTransparent?: boolean;
  children: ReactNode;
}

/** The row under the status bar that every header is built on. */
export function HeaderBar({ isTransparent = false, children }: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Container $gap="xs" $topInset={insets.top} $isTransparent={isTransparent}>
      {children}
    </Container>
  );
}

const Container = styled(HStack)<{ $topInset: number; $isTransparent: boolean }>`
  min-height: ${({ $topInset }) => $topInset + HEADER_BAR_HEIGHT}px;
  padding: ${({ $topInset }) => $topInset}px ${spacing.md}px 0;
  background-color: ${({ theme, $isTransparent }) => theme.colors[$isTransparent ? 'transparent' : 'surface']};
`;
