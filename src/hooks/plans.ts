import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  saveKeepSelection,
  type KeepGroup,
  type KeepSelection,
  type PlanTable,
} from '@/network/generated';
import {
  getPlanTableOptions,
  listKeepGroupsOptions,
} from '@/network/generated/@tanstack/react-query.gen';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

export function usePlanTableQuery(): UseQueryResult<PlanTable> {
  return useQuery(getPlanTableOptions());
}

/** The pets and seats that exceed the plan. The list is empty unless a downgrade left some. */
export function useKeepGroupsQuery(): UseQueryResult<KeepGroup[]> {
  return useQuery({ ...listKeepGroupsOptions(), select: ({ items }) => items, staleTime: 0 });
}

export function useSaveKeepSelection(): Mutation<KeepSelection> {
  return useMutation({
    mutationFn: (body) => saveKeepSelection({ body }),
    // The choice changes capabilities in every album. A failure can mean that an id is stale.
    onSettled: () => void queryClient.invalidateQueries(),
    meta: { skipsErrorToast: true },
  });
}
