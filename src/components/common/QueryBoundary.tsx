import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { VStack } from './stacks';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  /** For content that takes the remaining height of its parent. */
  isSkeletonFullHeight?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading, offline or error state. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  isSkeletonFullHeight = false,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError || query.isPaused) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <VStack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      $gap="md"
      $grow={isSkeletonFullHeight}
    >
      {skeleton}
    </VStack>
  );
}
