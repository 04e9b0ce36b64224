import type { InfiniteData, QueryFilters, QueryKey, QueryMeta } from '@tanstack/react-query';

import type { Photo, PhotoPage } from '@/network/generated';
import {
  getAccountQueryKey,
  getUnreadCountQueryKey,
  listBlocksQueryKey,
  listExportsQueryKey,
  listKeepGroupsQueryKey,
  listNotificationsQueryKey,
  listPasskeysQueryKey,
  listPetsQueryKey,
  listPhotosInfiniteQueryKey,
  listReportsQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';

import { queryClient } from './queryClient';

/** The first element of the query key of every signed URL. */
export const MEDIA_URL_QUERY_KEY = 'mediaUrl';

/** Matches every query whose route has this `:id`, such as all of `/pets/:id/...`. */
export function matchResource(id: string): QueryFilters {
  return { queryKey: [{ path: { id } }] };
}

/** Matches the queries of every pet or every photo, whatever its id. */
export function matchResourceType(resourceType: QueryMeta['resourceType']): QueryFilters {
  return { predicate: ({ meta }) => meta?.resourceType === resourceType };
}

async function invalidateKeys(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Refetches My Pets and the account's usage and limits. */
export function invalidateOverview(): Promise<void> {
  return invalidateKeys(listPetsQueryKey(), getAccountQueryKey());
}

/** Refetches everything that a change inside this album can affect. */
export async function invalidatePet(petId: string): Promise<void> {
  await Promise.all([queryClient.invalidateQueries(matchResource(petId)), invalidateOverview()]);
}

/** Refetches the account and every list that a row of the Settings tab summarizes. */
export function invalidateSettings(): Promise<void> {
  return invalidateKeys(
    getAccountQueryKey(),
    listKeepGroupsQueryKey(),
    listPasskeysQueryKey(),
    listExportsQueryKey(),
    listReportsQueryKey(),
    listBlocksQueryKey(),
  );
}

export function invalidateInbox(): Promise<void> {
  return invalidateKeys(listNotificationsQueryKey(), getUnreadCountQueryKey());
}

/** Shows a change at once. The refetch of every loaded page then follows in the background. */
export function updateCachedPages(petId: string, updateItems: (items: Photo[]) => Photo[]): void {
  queryClient.setQueriesData<InfiniteData<PhotoPage>>(
    { queryKey: listPhotosInfiniteQueryKey({ path: { id: petId } }) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
  void invalidatePet(petId);
}

export function evictReportedPhoto(photo: Photo): void {
  // A failed refetch would keep the photo's cached data, so its own queries are reset.
  void queryClient.resetQueries(matchResource(photo.id));
  updateCachedPages(photo.petId, (items) => items.filter(({ id }) => id !== photo.id));
}
