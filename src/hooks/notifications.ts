import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  groupNotificationsByDay,
  isKnownNotificationType,
  type NotificationDay,
} from '@/domain/notifications';
import {
  markAllNotificationsRead,
  markNotificationRead,
  type NotificationPage,
} from '@/network/generated';
import {
  getUnreadCountOptions,
  listNotificationsInfiniteOptions,
  listNotificationsInfiniteQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';
import { invalidateInbox } from '@/query/invalidation';
import { truncateToFirstPage } from '@/query/pagination';

import type { Mutation } from './mutation';

/** Keeps the inbox and its badge current without push. Polling pauses in the background. */
const POLLING_OPTIONS = { refetchInterval: 60_000, refetchOnWindowFocus: 'always' } as const;

function selectDays({ pages }: InfiniteData<NotificationPage>): NotificationDay[] {
  const notifications = pages.flatMap(({ items }) => items);
  return groupNotificationsByDay(notifications.filter(({ type }) => isKnownNotificationType(type)));
}

export function useNotificationDaysQuery(): UseInfiniteQueryResult<NotificationDay[]> {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...POLLING_OPTIONS,
    // The tab stays mounted under other screens, where its pages need no refetch.
    subscribed: useIsFocused(),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectDays,
  });
}

/** For pull to refresh. */
export function refreshInbox(): Promise<void> {
  truncateToFirstPage({ queryKey: listNotificationsInfiniteQueryKey() });
  return invalidateInbox();
}

export function useUnreadCountQuery(): UseQueryResult<number> {
  return useQuery({
    ...getUnreadCountOptions(),
    ...POLLING_OPTIONS,
    select: ({ unreadCount }) => unreadCount,
  });
}

/** The variable is the notification's id. */
export function useMarkNotificationRead(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => markNotificationRead({ path: { id } }),
    onSuccess: invalidateInbox,
    // After a failure the notification keeps its unread dot, which needs no message.
    meta: { skipsErrorToast: true },
  });
}

export function useMarkAllNotificationsRead(): Mutation {
  return useMutation({ mutationFn: () => markAllNotificationsRead(), onSuccess: invalidateInbox });
}
