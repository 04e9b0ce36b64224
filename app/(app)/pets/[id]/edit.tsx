import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/navigation/StackHeader';
import { PetBoundary } from '@/components/petForm/PetBoundary';
import { PetEditForm } from '@/components/petForm/PetEditForm';

export default function PetEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title={t('petForm.editTitle')} exit="close" />
      <PetBoundary petId={id} capability="manage" deniedTitle={t('petForm.deniedTitle')}>
        {(pet) => <PetEditForm pet={pet} />}
      </PetBoundary>
    </Screen>
  );
}
