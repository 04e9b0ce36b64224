import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { MessageState } from '@/components/common/MessageState';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { SpotIllustration } from '@/components/common/SpotIllustration';
import { sizes, spacing } from '@/design/tokens';
import type { NotificationDay } from '@/domain/notifications';
import { refreshInbox } from '@/hooks/notifications';
import { useIsPushPromptDue } from '@/hooks/push';
import { loadNextPage } from '@/query/pagination';

import { NotificationDayGroup } from './NotificationDayGroup';
import { PushPrompt } from './PushPrompt';

interface NotificationListProps {
  query: UseInfiniteQueryResult<NotificationDay[]>;
}

export function NotificationList({ query }: NotificationListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isPushPromptDue = useIsPushPromptDue();

  return (
    <FlatList
      data={query.data}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <NotificationDayGroup day={item} />}
      // An empty header would still add a gap.
      ListHeaderComponent={isPushPromptDue ? PushPrompt : null}
      ListEmptyComponent={
        <MessageState
          illustration={<SpotIllustration name="windowNap" />}
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={t(query.isFetchNextPageError ? 'common.retry' : 'inbox.showOlder')}
            variant="text"
            shape="compact"
            isBusy={query.isFetchingNextPage}
            onPress={() => loadNextPage(query)}
          />
        ) : null
      }
      onEndReached={() => loadNextPage(query)}
      refreshControl={<PullToRefresh onRefresh={refreshInbox} />}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.md,
        padding: spacing.md,
        paddingBottom: insets.bottom + sizes.tabBar + 2 * spacing.md,
      }}
    />
  );
}
