import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/navigation/StackHeader';
import { PetCreationForm } from '@/components/petForm/PetCreationForm';

export default function PetCreationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('petForm.createTitle')} exit="close" />
      <PetCreationForm />
    </Screen>
  );
}
