import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { splitIntoChunks } from '@/domain/arrays';
import { approvePhotos, rejectPhotos } from '@/network/generated';
import { invalidatePet } from '@/query/invalidation';
import { MAX_SELECTION_SIZE } from '@/stores/selectionStore';

import type { Mutation } from './mutation';

export function useApprovePhotos(petId: string): Mutation<string[]> {
  return useMutation({
    mutationFn: (selectedIds) =>
      Promise.all(
        splitIntoChunks(selectedIds, MAX_SELECTION_SIZE).map((photoIds) =>
          approvePhotos({ path: { id: petId }, body: { photoIds } }),
        ),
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
      Promise.all(
        splitIntoChunks(selectedIds, MAX_SELECTION_SIZE).map((photoIds) =>
          rejectPhotos({ path: { id: petId }, body: { photoIds, note } }),
        ),
      ),
    onSuccess: () => invalidatePet(petId),
    meta: { hasInlineError: true },
  });
}
