import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Safe to call on every scroll event: a request that is in flight is not restarted. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) {
    void query.fetchNextPage({ cancelRefetch: false });
  }
}
