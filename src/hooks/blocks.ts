import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createBlock, deleteBlock, type Block, type BlockTarget } from '@/network/generated';
import {
  listBlocksOptions,
  listBlocksQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

export function useBlockListQuery(): UseQueryResult<Block[]> {
  return useQuery({ ...listBlocksOptions(), select: ({ items }) => items });
}

/** `onBlocked` runs before the refetch, so that a holder can exit an album that is now closed. */
export function useCreateBlock(onBlocked: () => void): Mutation<BlockTarget> {
  return useMutation({
    mutationFn: (body) => createBlock({ body }),
    onSuccess() {
      onBlocked();
      // A block ends seats on any pet of either user.
      void queryClient.invalidateQueries();
    },
    meta: { skipsErrorToast: true },
  });
}

export function useDeleteBlock(): Mutation<string> {
  return useMutation({
    mutationFn: (blockId) => deleteBlock({ path: { id: blockId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listBlocksQueryKey() }),
    meta: { skipsErrorToast: true },
  });
}
