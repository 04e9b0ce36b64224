import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deletePhotos,
  updatePhoto,
  updatePhotos,
  type Photo,
  type PhotoPage,
  type PhotoUpdate,
  type UpdatePhotosData,
} from '@/network/generated';
import {
  getPhotoOptions,
  listPhotosInfiniteQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';
import { usePlatformServices } from '@/platform/PlatformServices';
import { invalidatePet, matchResourceType } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';
import { savePhotosToLibrary } from '@/services/photoSaving';

import type { Mutation } from './mutation';

/** Shows a change at once. The refetch of every loaded page then follows in the background. */
function updateCachedPages(petId: string, updateItems: (items: Photo[]) => Photo[]): void {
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

export function usePhotoQuery(photoId: string): UseQueryResult<Photo> {
  return useQuery({
    ...getPhotoOptions({ path: { id: photoId } }),
    gcTime: 0,
    meta: { resourceType: 'photo' },
  });
}

export function useUpdatePhoto({ id, petId }: Photo): Mutation<PhotoUpdate> {
  return useMutation({
    mutationFn: (body) => updatePhoto({ path: { id }, body }),
    onSuccess({ data: photo }) {
      queryClient.setQueryData(
        getPhotoOptions({ path: { id } }).queryKey,
        (cached) => cached && photo,
      );
      updateCachedPages(petId, (items) => items.map((item) => (item.id === id ? photo : item)));
    },
  });
}

export function useUpdatePhotos(petId: string): Mutation<UpdatePhotosData['body']> {
  return useMutation({
    mutationFn: (body) => updatePhotos({ path: { id: petId }, body }),
    onSuccess: () => void invalidatePet(petId),
  });
}

export function useDeletePhotos(petId: string): Mutation<string[]> {
  return useMutation({
    mutationFn: (photoIds) => deletePhotos({ path: { id: petId }, body: { photoIds } }),
    onSuccess(_response, photoIds) {
      updateCachedPages(petId, (items) => items.filter(({ id }) => !photoIds.includes(id)));
      void queryClient.invalidateQueries(matchResourceType('photo'));
    },
  });
}

/** The result is false if the user has denied access to the library. */
export function useSavePhotos(): Mutation<Photo[], boolean> {
  const services = usePlatformServices();
  return useMutation({ mutationFn: (photos) => savePhotosToLibrary(services, photos) });
}
