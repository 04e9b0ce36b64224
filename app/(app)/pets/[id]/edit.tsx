import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetEditForm } from '@/components/petForm/PetEditForm';
import { CapabilityBoundary } from '@/components/pets/CapabilityBoundary';

export default function PetEditScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CapabilityBoundary
      title={t('petForm.editTitle')}
      capability="manage"
      deniedTitle={t('petForm.deniedTitle')}
    >
      {(pet) => <PetEditForm pet={pet} />}
    </CapabilityBoundary>
  );
}
