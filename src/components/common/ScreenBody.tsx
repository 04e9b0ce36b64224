import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design/tokens';

import { PinnedFooter } from './PinnedFooter';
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
          <PinnedFooter onHeightChange={setFooterHeight}>{footer}</PinnedFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
