import {
  onlineManager,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** Safe to call on every scroll event: a request that is in flight is not restarted. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  // During a refetch `fetchNextPage` only waits for it, and a list reports its end just once.
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}

/**
 * Call before refetching a list that is scrolled to its top: a refetch requests every cached page
 * in turn. Offline the pages stay, because they could not be loaded again.
 */
export function truncateToFirstPage(queryKey: QueryKey): void {
  if (onlineManager.isOnline()) {
    queryClient.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
  }
}
