import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useIsOnline } from '@/hooks/useIsOnline';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh: () => Promise<unknown>;
}

/** For a list's `refreshControl`. It spins for a pull only, not for background refetches. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
