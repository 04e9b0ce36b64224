import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { GalleryPickerSheet } from '@/components/galleries/GalleryPickerSheet';
import type { Pet } from '@/network/generated';
import { usePlatformServices } from '@/platform/PlatformServices';
import { retryUploadsInGallery } from '@/services/upload/uploadQueue';
import type { Upload } from '@/stores/uploadStore';

interface ChooseGalleryButtonProps {
  pet: Pet;
  /** Failed uploads, which are sent again to the chosen gallery. */
  uploads: Upload[];
}

export function ChooseGalleryButton({ pet, uploads }: ChooseGalleryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { fileTransfer } = usePlatformServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button label={t('upload.queue.chooseGallery')} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <GalleryPickerSheet
          pet={pet}
          title={t('galleries.choose')}
          onSelect={(galleryId) =>
            retryUploadsInGallery(fileTransfer, uploads, galleryId ?? undefined)
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
