import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { splitIntoChunks } from '@/domain/arrays';
import { approvePhotos, rejectPhotos } from '@/network/generated';
import { invalidatePet } from '@/query/invalidation';
import { MAX_SELECTION_SIZE } from '@/stores/selectionStore';

import type { Mutation } from './mutation';

function sendInChunks(
  photoIds: string[],
  sendChunk: (photoIds: string[]) => Promise<unknown>,
): Promise<unknown> {
  return Promise.all(splitIntoChunks(photoIds, MAX_SELECTION_SIZE).map(sendChunk));
}

export function useApprovePhotos(petId: string): Mutation<string[]> {
  return useMutation({
    mutationFn: (selectedIds) =>
      sendInChunks(selectedIds, (photoIds) =>
        approvePhotos({ path: { id: petId }, body: { photoIds } }),
      ),
    async onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      await invalidatePet(petId);
    },
  });
}

export function useRejectPhotos(petId: string): Mutation<{ photoIds: string[]; note: string }> {
  return useMutation({
    mutationFn: ({ photoIds: selectedIds, note }) =>
      sendInChunks(selectedIds, (photoIds) =>
        rejectPhotos({ path: { id: petId }, body: { photoIds, note } }),
      ),
    onSuccess: () => invalidatePet(petId),
    meta: { skipsErrorToast: true },
  });
}
