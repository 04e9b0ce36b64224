import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { updateAccount, type Account, type AccountUpdate } from '@/network/generated';
import { getAccountOptions } from '@/network/generated/@tanstack/react-query.gen';
import { invalidateOverview } from '@/query/invalidation';

import type { Mutation } from './mutation';

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery(getAccountOptions());
}

export function useUpdateAccount(): Mutation<AccountUpdate> {
  return useMutation({
    mutationFn: (body) => updateAccount({ body }),
    onSuccess: invalidateOverview,
  });
}
