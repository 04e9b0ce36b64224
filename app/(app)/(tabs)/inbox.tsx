import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { VStack } from '@/components/common/stacks';
import { NotificationList } from '@/components/inbox/NotificationList';
import { HeaderAction } from '@/components/navigation/HeaderAction';
import { TabHeader } from '@/components/navigation/TabHeader';
import {
  useMarkAllNotificationsRead,
  useNotificationDaysQuery,
  useUnreadCountQuery,
} from '@/hooks/notifications';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { invalidateInbox } from '@/query/invalidation';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const daysQuery = useNotificationDaysQuery();
  const { data: unreadCount = 0 } = useUnreadCountQuery();
  const { mutate: markAllRead } = useMarkAllNotificationsRead();
  useRefetchOnFocus(invalidateInbox);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.inbox')}>
        {unreadCount > 0 && (
          <HeaderAction
            label={t('inbox.markAllRead')}
            icon="checkmark-done"
            variant="tinted"
            onPress={markAllRead}
          />
        )}
      </TabHeader>
      <QueryBoundary
        query={daysQuery}
        skeleton={
          <VStack $padding="md" $gap="sm">
            <Skeleton width={56} height={12} />
            <RowGroupSkeleton rowCount={5} />
          </VStack>
        }
      >
        {() => <NotificationList query={daysQuery} />}
      </QueryBoundary>
    </Screen>
  );
}
