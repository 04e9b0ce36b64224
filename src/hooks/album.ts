import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryFilters,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  dismissMemory,
  recordVisit,
  type AlbumMonth,
  type ListPhotosData,
  type ListViewersData,
  type Memory,
  type Person,
  type Photo,
  type PhotoPage,
} from '@/network/generated';
import {
  getMemoryOptions,
  listMonthsOptions,
  listPhotosInfiniteOptions,
  listPhotosInfiniteQueryKey,
  listUploadersOptions,
  listViewersOptions,
} from '@/network/generated/@tanstack/react-query.gen';
import { invalidatePet } from '@/query/invalidation';
import { truncateToFirstPage } from '@/query/pagination';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

/** Identifies one list of photos. The grid and the viewer share its cached pages. */
export type PhotoFilter = Omit<NonNullable<ListPhotosData['query']>, 'cursor' | 'before' | 'limit'>;

function flattenPages({ pages }: InfiniteData<PhotoPage>): Photo[] {
  return pages.flatMap(({ items }) => items);
}

export function usePhotoListQuery(
  petId: string,
  filter: PhotoFilter,
): UseInfiniteQueryResult<Photo[]> {
  const path = { id: petId };
  return useInfiniteQuery({
    ...listPhotosInfiniteOptions({ path, query: filter }),
    initialPageParam: { path },
    getNextPageParam: ({ nextCursor }) => nextCursor,
    getPreviousPageParam: ({ previousCursor }) =>
      previousCursor ? { path, query: { before: previousCursor } } : null,
    select: flattenPages,
    // `loadNextPage` reads `isRefetching` in an event handler, so no render tracks it.
    notifyOnChangeProps: 'all',
    // An album that was opened since launch stays available offline.
    gcTime: Infinity,
  });
}

export function matchPhotoList(petId: string, filter: PhotoFilter): QueryFilters {
  const queryKey = listPhotosInfiniteQueryKey({ path: { id: petId }, query: filter });
  return { queryKey, exact: true };
}

/** Drops the list's cached pages, so that it loads from its start again. */
export function resetPhotoList(petId: string, filter: PhotoFilter): void {
  void queryClient.resetQueries(matchPhotoList(petId, filter));
}

/** For pull to refresh. */
export function refreshPhotoList(petId: string, filter: PhotoFilter): Promise<void> {
  truncateToFirstPage(matchPhotoList(petId, filter));
  return invalidatePet(petId);
}

export function useMonthListQuery(
  petId: string,
  filter: Omit<PhotoFilter, 'month'>,
): UseQueryResult<AlbumMonth[]> {
  return useQuery({
    ...listMonthsOptions({ path: { id: petId }, query: filter }),
    select: ({ items }) => items,
  });
}

export function useUploaderListQuery(petId: string, asSeatId?: string): UseQueryResult<Person[]> {
  return useQuery({
    ...listUploadersOptions({ path: { id: petId }, query: { asSeatId } }),
    select: ({ items }) => items,
  });
}

/** Owner only: the seats that see a photo with this gallery and audience. */
export function useViewerListQuery(
  petId: string,
  placement: ListViewersData['query'],
): UseQueryResult<Person[]> {
  return useQuery({
    ...listViewersOptions({ path: { id: petId }, query: placement }),
    select: ({ items }) => items,
  });
}

export function useMemoryQuery(petId: string, date: string): UseQueryResult<Memory | null> {
  return useQuery({
    ...getMemoryOptions({ path: { id: petId }, query: { date } }),
    select: ({ memory }) => memory,
  });
}

export function useDismissMemory(petId: string, date: string): Mutation {
  const request = { path: { id: petId }, query: { date } };
  return useMutation({
    mutationFn: () => dismissMemory(request),
    onSuccess: () => queryClient.setQueryData(getMemoryOptions(request).queryKey, { memory: null }),
  });
}

export function useRecordVisit(petId: string): Mutation {
  return useMutation({
    mutationFn: () => recordVisit({ path: { id: petId } }),
    // The grid must show the photos that now count as seen, and the cached `newPhotoCount` must
    // return to 0, so that the next new photo changes it.
    onSuccess: () => invalidatePet(petId),
    // After a failure the pet's card still counts those photos as new, which needs no message.
    meta: { skipsErrorToast: true },
  });
}
