import {
  getAccountQueryKey,
  listBlocksQueryKey,
  listExportsQueryKey,
  listPasskeysQueryKey,
  listReportsQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';

import { queryClient } from './queryClient';

/** Refetches the account and every list that a row of the Settings tab summarizes. */
export async function invalidateSettings(): Promise<void> {
  const queryKeys = [
    getAccountQueryKey(),
    listPasskeysQueryKey(),
    listExportsQueryKey(),
    listReportsQueryKey(),
    listBlocksQueryKey(),
  ];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
