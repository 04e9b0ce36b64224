import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import type { ImportedMedia } from '@/domain/media/importedMedia';
import type { Pet } from '@/network/generated';
import { checkBatch, type CheckedMedia } from '@/services/upload/uploadCheck';
import { filterByPet, useUploadStore, type Upload } from '@/stores/uploadStore';

import { useRefetchOnFocus } from './useRefetchOnFocus';

export function usePetUploads(petId: string): Upload[] {
  return useUploadStore(useShallow(({ uploads }) => filterByPet(uploads, petId)));
}

/** Runs again when the user returns to the screen, because the paywall may have changed the plan. */
export function useBatchCheckQuery(
  pet: Pet,
  batch: ImportedMedia[],
  isEnabled: boolean,
): UseQueryResult<CheckedMedia[]> {
  const query = useQuery({
    queryKey: ['batchCheck', pet.id, batch.map(({ id }) => id)],
    queryFn: () => checkBatch(pet, batch),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
