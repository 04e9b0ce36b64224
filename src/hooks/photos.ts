import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { i18n } from '@/i18n/i18n';
import {
  deletePhotos,
  updatePhoto,
  updatePhotos,
  type Photo,
  type PhotoUpdate,
  type UpdatePhotosData,
} from '@/network/generated';
import { getPhotoOptions } from '@/network/generated/@tanstack/react-query.gen';
import { usePlatformServices } from '@/platform/PlatformServices';
import { invalidatePet, matchResourceType, updateCachedPages } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';
import { savePhotoToLibrary } from '@/services/photoSaving';
import { showToast } from '@/services/toasts';

import type { Mutation } from './mutation';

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
  // The library keeps duplicates, so the retry of a failed save skips the photos that it saved.
  const savedPhotoIds = useRef(new Set<string>());
  return useMutation({
    async mutationFn(photos) {
      if (!(await services.mediaLibrary.requestSavePermission())) {
        return false;
      }
      for (const photo of photos.filter(({ id }) => !savedPhotoIds.current.has(id))) {
        await savePhotoToLibrary(services, photo);
        savedPhotoIds.current.add(photo.id);
      }
      savedPhotoIds.current.clear();
      return true;
    },
    // A video's download can outlast the button that started it.
    onSuccess(isSaved, photos) {
      if (isSaved) {
        showToast(i18n.t('viewer.saved', { count: photos.length }));
      }
    },
  });
}
