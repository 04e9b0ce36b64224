import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { loadNextPage } from '@/query/pagination';

import { ErrorState } from './ErrorState';
import { Spinner } from './Spinner';

interface NextPageStatusProps {
  query: UseInfiniteQueryResult;
}

export function NextPageStatus({ query }: NextPageStatusProps): ReactElement {
  return (
    <>
      {query.isFetchingNextPage && <Spinner />}
      {query.isFetchNextPageError && (
        <ErrorState error={query.error} onRetry={() => loadNextPage(query)} />
      )}
    </>
  );
}
