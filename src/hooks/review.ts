import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { splitIntoChunks } from '@/domain/arrays';
import { approvePhotos, rejectPhotos, type ReviewResult } from '@/network/generated';
import { invalidatePet } from '@/query/invalidation';

import type { Mutation } from './mutation';

const MAX_PHOTOS_PER_REQUEST = 200;

interface Rejection {
  photoIds: string[];
  note: string;
}

/** Resolves to the count of reviewed photos, which leaves out any that were withdrawn meanwhile. */
async function reviewInChunks(
  photoIds: string[],
  sendChunk: (photoIds: string[]) => Promise<{ data: ReviewResult }>,
): Promise<number> {
  const responses = await Promise.all(
    splitIntoChunks(photoIds, MAX_PHOTOS_PER_REQUEST).map(sendChunk),
  );
  return responses.reduce((total, { data }) => total + data.photoCount, 0);
}

export function useApprovePhotos(petId: string): Mutation<string[], number> {
  return useMutation({
    mutationFn: (selectedIds) =>
      reviewInChunks(selectedIds, (photoIds) =>
        approvePhotos({ path: { id: petId }, body: { photoIds } }),
      ),
    async onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      await invalidatePet(petId);
    },
  });
}

export function useRejectPhotos(petId: string): Mutation<Rejection, number> {
  return useMutation({
    mutationFn: ({ photoIds: selectedIds, note }) =>
      reviewInChunks(selectedIds, (photoIds) =>
        rejectPhotos({ path: { id: petId }, body: { photoIds, note } }),
      ),
    onSuccess: () => invalidatePet(petId),
    meta: { hasInlineError: true },
  });
}
