import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { sizes, spacing } from '@/design/tokens';

import { PullToRefresh } from './PullToRefresh';

interface ScreenBodyProps {
  /** The main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The padded, scrolling content under a screen's header. */
export function ScreenBody({
  footer,
  hasTabBar = false,
  onRefresh,
  children,
}: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarClearance = hasTabBar ? sizes.tabBar + spacing.md : 0;
  const paddingBottom = spacing.md + (footer ? 0 : insets.bottom + tabBarClearance);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{ flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingBottom }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer
            $bottomInset={insets.bottom}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const Footer = styled.View<{ $bottomInset: number }>`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.md}px ${({ $bottomInset }) => $bottomInset + spacing.sm}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.surface};
`;
