import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { spacing } from '@/design/tokens';

interface PinnedFooterProps {
  onHeightChange: (height: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bar that holds a form's main action above the home indicator. */
export function PinnedFooter({ onHeightChange, style, children }: PinnedFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Container
      $bottomInset={insets.bottom}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={style}
    >
      {children}
    </Container>
  );
}

const Container = styled.View<{ $bottomInset: number }>`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.md}px ${({ $bottomInset }) => $bottomInset + spacing.sm}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.surface};
`;
