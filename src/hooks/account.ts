import {
  useMutation,
  useQuery,
  type MutationMeta,
  type UseQueryResult,
} from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import {
  deleteAccount,
  deleteAllSessions,
  deleteSession,
  updateAccount,
  type Account,
  type AccountUpdate,
} from '@/network/generated';
import { getAccountOptions, listPetsQueryKey } from '@/network/generated/@tanstack/react-query.gen';
import { queryClient } from '@/query/queryClient';
import { showToast } from '@/services/toasts';
import { setTokens } from '@/stores/sessionStore';

import type { Mutation } from './mutation';

const SIGN_OUT_TIMEOUT_MS = 4000;

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery(getAccountOptions());
}

export function useIsSuspended(): boolean {
  return useAccountQuery().data?.isSuspended ?? false;
}

export function useUpdateAccount(meta?: MutationMeta): Mutation<AccountUpdate, Account> {
  return useMutation({
    mutationFn: async (body) => (await updateAccount({ body })).data,
    async onSuccess(account) {
      queryClient.setQueryData(getAccountOptions().queryKey, account);
      await queryClient.invalidateQueries({ queryKey: listPetsQueryKey() });
    },
    // Quick changes reach the server in order, so the last response is the current state.
    scope: { id: 'account' },
    meta,
  });
}

/** Signs out on this phone even if the server cannot be reached. */
export function useSignOut(): Mutation {
  return useMutation({
    mutationFn: () => deleteSession({ timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => setTokens(null),
    meta: { skipsErrorToast: true },
  });
}

export function useSignOutEverywhere(): Mutation {
  return useMutation({
    mutationFn: () => deleteAllSessions(),
    onSuccess: () => setTokens(null),
    meta: { skipsErrorToast: true },
  });
}

export function useDeleteAccount(): Mutation {
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess() {
      setTokens(null);
      showToast(i18n.t('accountData.deletion.done'));
    },
    meta: { skipsErrorToast: true },
  });
}
