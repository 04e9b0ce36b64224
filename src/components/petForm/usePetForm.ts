import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import type { Pet } from '@/network/generated';
import { petFormSchema, type PetFormValues } from '@/validation/petSchemas';

import { useCoverChoice, type CoverChoice } from './useCoverChoice';

interface PetFormState extends Pick<UseFormReturn<PetFormValues>, 'control' | 'handleSubmit'> {
  coverChoice: CoverChoice;
  discardDialog: ReactNode;
  allowExit: () => void;
  /** Starts the upload of a new cover and leaves for the album. */
  finishSave: (savedPet: Pet) => void;
}

/** The state that creating and editing a pet have in common. */
export function usePetForm(pet?: Pet): PetFormState {
  const coverChoice = useCoverChoice();
  const { control, handleSubmit, formState } = useForm<PetFormValues>({
    resolver: zodResolver(petFormSchema),
    mode: 'onChange',
    defaultValues: {
      name: pet?.name ?? '',
      species: pet?.species,
      breed: pet?.breed ?? '',
      birthday: pet?.birthday ?? null,
      joinedDate: pet?.joinedDate ?? null,
    },
  });
  const { discardDialog, allowExit } = useDiscardGuard(formState.isDirty || coverChoice.hasChanged);

  function finishSave(savedPet: Pet): void {
    coverChoice.enqueueNewMedia(savedPet);
    allowExit();
    router.dismissTo(`/pets/${savedPet.id}`);
  }

  return { control, handleSubmit, coverChoice, discardDialog, allowExit, finishSave };
}
