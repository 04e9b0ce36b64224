import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CapabilityBoundary } from '@/components/pets/CapabilityBoundary';
import { UploadForm } from '@/components/upload/UploadForm';

export default function PhotoUploadScreen(): ReactElement {
  const { t } = useTranslation();
  const { galleryId } = useLocalSearchParams<{ galleryId?: string }>();
  return (
    <CapabilityBoundary
      title={t('upload.title')}
      capability="upload"
      deniedTitle={t('upload.unavailableTitle')}
    >
      {(pet) => <UploadForm pet={pet} initialGalleryId={galleryId || null} />}
    </CapabilityBoundary>
  );
}
