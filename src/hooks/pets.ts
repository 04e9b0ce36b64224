import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createPet,
  deletePet,
  updatePet,
  type Pet,
  type PetInput,
  type PetUpdate,
} from '@/network/generated';
import { getPetOptions, listPetsOptions } from '@/network/generated/@tanstack/react-query.gen';
import { invalidateOverview, invalidatePet } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

export function usePetListQuery(): UseQueryResult<Pet[]> {
  return useQuery({ ...listPetsOptions(), select: ({ items }) => items });
}

function findListedPet(petId: string): Pet | undefined {
  return queryClient.getQueryData(listPetsOptions().queryKey)?.items.find(({ id }) => id === petId);
}

/** With `asSeatId`, the owner gets the pet as that seat's holder does. */
export function usePetQuery(petId: string, asSeatId?: string): UseQueryResult<Pet> {
  return useQuery({
    ...getPetOptions({ path: { id: petId }, query: { asSeatId } }),
    // The entry from My Pets is the initial data.
    initialData: () => (asSeatId ? undefined : findListedPet(petId)),
    // A changed seat or plan takes effect at once, so every screen refetches the capabilities.
    staleTime: 0,
    meta: { resourceType: 'pet' },
  });
}

export function useCreatePet(): Mutation<PetInput, Pet> {
  return useMutation({
    mutationFn: async (body) => (await createPet({ body })).data,
    onSuccess: invalidateOverview,
    // After a lost response the pet exists, and a refusal can mean that `canAddPet` is out of date.
    onError: () => void invalidateOverview(),
  });
}

export function useUpdatePet(petId: string): Mutation<PetUpdate> {
  return useMutation({
    mutationFn: (body) => updatePet({ path: { id: petId }, body }),
    onSuccess: () => invalidatePet(petId),
  });
}

export function useDeletePet(petId: string): Mutation {
  return useMutation({
    mutationFn: () => deletePet({ path: { id: petId } }),
    onSuccess: invalidateOverview,
  });
}
