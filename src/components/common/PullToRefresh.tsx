import { useState, type ComponentType, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useIsOnline } from '@/hooks/useIsOnline';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  /** On Android, a gesture-handler list works only with that library's RefreshControl. */
  component?: ComponentType<RefreshControlProps>;
  onRefresh: () => Promise<unknown>;
}

/** For a list's `refreshControl`. It spins for a pull only, not for background refetches. */
export function PullToRefresh({
  component: Control = RefreshControl,
  onRefresh,
  ...controlProps
}: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <Control
      {...controlProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
