import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createGallery,
  deleteGallery,
  reorderGalleries,
  updateGallery,
  type Audience,
  type Gallery,
  type GalleryInput,
} from '@/network/generated';
import { listGalleriesOptions } from '@/network/generated/@tanstack/react-query.gen';
import { invalidatePet } from '@/query/invalidation';

import type { Mutation } from './mutation';

export function useGalleryListQuery(petId: string, asSeatId?: string): UseQueryResult<Gallery[]> {
  return useQuery({
    ...listGalleriesOptions({ path: { id: petId }, query: { asSeatId } }),
    select: ({ items }) => items,
    gcTime: Infinity,
  });
}

export function useGallery(petId: string, galleryId: string | null): Gallery | undefined {
  return useGalleryListQuery(petId).data?.find(({ id }) => id === galleryId);
}

/** Creates a gallery, or with `galleryId` updates it. */
export function useSaveGallery(petId: string, galleryId?: string): Mutation<GalleryInput> {
  return useMutation({
    mutationFn: (body) =>
      galleryId
        ? updateGallery({ path: { id: galleryId }, body })
        : createGallery({ path: { id: petId }, body }),
    onSuccess: () => invalidatePet(petId),
  });
}

export function useReorderGalleries(petId: string): Mutation<Gallery[]> {
  return useMutation({
    mutationFn: (galleries) =>
      reorderGalleries({
        path: { id: petId },
        body: { galleryIds: galleries.map(({ id }) => id) },
      }),
    onSuccess: () => invalidatePet(petId),
    // Two quick drags reach the server in order.
    scope: { id: `gallery-order-${petId}` },
  });
}

/** The variable is the audience that the gallery's photos keep. */
export function useDeleteGallery({ id, petId }: Gallery): Mutation<Audience> {
  return useMutation({
    mutationFn: (audience) => deleteGallery({ path: { id }, query: { audience } }),
    onSuccess: () => invalidatePet(petId),
  });
}
