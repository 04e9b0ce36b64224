import {
  onlineManager,
  type InfiniteData,
  type QueryFilters,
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
 * For a list that is scrolled to its top, whose refetch would request every cached page in turn.
 * Offline the pages stay, because they could not be loaded again.
 */
export function truncateToFirstPage(filters: QueryFilters): void {
  if (!onlineManager.isOnline()) {
    return;
  }
  queryClient.setQueriesData<InfiniteData<unknown>>(
    filters,
    (data) =>
      data && data.pages.length > 1
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : undefined,
    // Setting data would otherwise mark it as fresh.
    { updatedAt: 0 },
  );
}
