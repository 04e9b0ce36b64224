import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createExport, type ExportJob } from '@/network/generated';
import {
  listExportsOptions,
  listExportsQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

/** A queued export's progress changes, and so does a ready export's remaining time. */
const REFETCH_INTERVALS_MS = {
  queued: 1000,
  ready: 60_000,
  failed: false,
  expired: false,
} as const;

/** The data is null for a user who has never exported. */
export function useLatestExportQuery(): UseQueryResult<ExportJob | null> {
  return useQuery({
    ...listExportsOptions(),
    select: ({ items }) => items[0] ?? null,
    refetchInterval({ state }) {
      const status = state.data?.items[0]?.status;
      return status && REFETCH_INTERVALS_MS[status];
    },
  });
}

export function useCreateExport(): Mutation {
  return useMutation({
    mutationFn: () => createExport(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listExportsQueryKey() }),
  });
}
