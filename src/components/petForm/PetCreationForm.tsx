import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScreenBody } from '@/components/common/ScreenBody';
import { PetLimitCard } from '@/components/pets/PetLimitCard';
import { useAccountQuery } from '@/hooks/account';
import { useCreatePet } from '@/hooks/pets';
import { getErrorCode } from '@/network/errors';

import { CoverField } from './CoverField';
import { PetFields } from './PetFields';
import { usePetForm } from './usePetForm';

export function PetCreationForm(): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  const createPet = useCreatePet();
  const { control, handleSubmit, coverChoice, discardDialog, finishSave } = usePetForm();
  // It stays true while the screen closes, so a second press cannot create a second pet.
  const isSaving = createPet.isPending || createPet.isSuccess;

  function offerUpgrade(error: Error): void {
    if (getErrorCode(error) === 'pet_limit_reached' && account?.plan !== 'member') {
      router.navigate('/paywall');
    }
  }

  const submitForm = handleSubmit((values) =>
    createPet.mutate(values, { onSuccess: finishSave, onError: offerUpgrade }),
  );

  return (
    <ScreenBody
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving || coverChoice.selection.isPicking}
          onPress={submitForm}
        />
      }
    >
      {account && !account.canAddPet && !isSaving && <PetLimitCard account={account} />}
      <CoverField choice={coverChoice} />
      <PetFields control={control} />
      {discardDialog}
    </ScreenBody>
  );
}
