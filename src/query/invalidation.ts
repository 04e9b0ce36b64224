import type { QueryFilters } from '@tanstack/react-query';

import {
  getAccountQueryKey,
  listPetsQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';

import { queryClient } from './queryClient';

/** The first element of the query key of every signed URL. */
export const MEDIA_URL_QUERY_KEY = 'mediaUrl';

/** Matches every query whose route has this `:id`, such as all of `/pets/:id/...`. */
export function matchResource(id: string): QueryFilters {
  return { queryKey: [{ path: { id } }] };
}

/** Refetches My Pets and the account's usage and limits. */
export async function invalidateOverview(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: listPetsQueryKey() }),
    queryClient.invalidateQueries({ queryKey: getAccountQueryKey() }),
  ]);
}

/** Refetches everything that a change inside this album can affect. */
export async function invalidatePet(petId: string): Promise<void> {
  await Promise.all([queryClient.invalidateQueries(matchResource(petId)), invalidateOverview()]);
}
