import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { Button } from '@/components/common/Button';
import { MessageState } from '@/components/common/MessageState';
import { ScreenBody } from '@/components/common/ScreenBody';
import { useUpdatePet } from '@/hooks/pets';
import type { Pet } from '@/network/generated';

import { CoverField } from './CoverField';
import { DeletePetButton } from './DeletePetButton';
import { PetFields } from './PetFields';
import { usePetForm } from './usePetForm';

interface PetEditFormProps {
  pet: Pet;
}

export function PetEditForm({ pet }: PetEditFormProps): ReactElement {
  const { t } = useTranslation();
  const updatePet = useUpdatePet(pet.id);
  const { control, handleSubmit, coverChoice, discardDialog, allowExit, finishSave } =
    usePetForm(pet);
  const deleteButton = <DeletePetButton pet={pet} onDeleted={allowExit} />;

  const submitForm = handleSubmit((values) =>
    updatePet.mutate(
      { ...values, coverPhotoId: coverChoice.albumPhoto?.id },
      { onSuccess: () => finishSave(pet) },
    ),
  );

  if (!pet.capabilities.edit) {
    return (
      <ScreenBody>
        <ReadOnlyNotice pet={pet} />
        <MessageState
          icon="lock-closed-outline"
          title={t('petForm.readOnlyTitle')}
          message={t('petForm.readOnlyMessage', { name: pet.name })}
        />
        {deleteButton}
        {discardDialog}
      </ScreenBody>
    );
  }
  return (
    <ScreenBody
      footer={
        <Button
          label={t('common.save')}
          isBusy={updatePet.isPending || coverChoice.selection.isPicking}
          onPress={submitForm}
        />
      }
    >
      <CoverField pet={pet} choice={coverChoice} />
      <PetFields control={control} />
      {deleteButton}
      {discardDialog}
    </ScreenBody>
  );
}
