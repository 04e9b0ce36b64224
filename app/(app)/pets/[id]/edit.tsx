import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetEditForm } from '@/components/petForm/PetEditForm';
import { PetFormFrame } from '@/components/petForm/PetFormFrame';

export default function PetEditScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PetFormFrame
      title={t('petForm.editTitle')}
      capability="manage"
      deniedTitle={t('petForm.deniedTitle')}
    >
      {(pet) => <PetEditForm pet={pet} />}
    </PetFormFrame>
  );
}
