import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/navigation/StackHeader';
import { PetBoundary } from '@/components/petForm/PetBoundary';
import { UploadForm } from '@/components/upload/UploadForm';

export default function PhotoUploadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, galleryId } = useLocalSearchParams<{ id: string; galleryId?: string }>();
  return (
    <Screen>
      <StackHeader title={t('upload.title')} exit="close" />
      <PetBoundary petId={id} capability="upload" deniedTitle={t('upload.unavailableTitle')}>
        {(pet) => <UploadForm pet={pet} initialGalleryId={galleryId || null} />}
      </PetBoundary>
    </Screen>
  );
}
