import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HStack } from '@/components/common/stacks';
import { BarButton } from '@/components/navigation/BarButton';
import { DeletePhotosButton } from '@/components/photoActions/DeletePhotosButton';
import { EditPhotoSheet } from '@/components/photoActions/EditPhotoSheet';
import { SavePhotosButton } from '@/components/photoActions/SavePhotosButton';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useUpdatePet } from '@/hooks/pets';
import type { Pet, Photo } from '@/network/generated';
import { showToast } from '@/services/toasts';

interface ViewerToolbarProps {
  pet: Pet;
  photo: Photo;
}

export function ViewerToolbar({ pet, photo }: ViewerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const updatePet = useUpdatePet(pet.id);
  // A sheet keeps the photo that it opened on, even if a refetch moves the viewer.
  const [sheet, setSheet] = useState<{ name: 'edit' | 'report'; photo: Photo } | null>(null);
  const { capabilities } = photo;
  const canSetCover =
    pet.capabilities.edit && photo.status === 'approved' && photo.thumbhash !== null;

  function setCover(): void {
    updatePet.mutate(
      { coverPhotoId: photo.id },
      { onSuccess: () => showToast(t('viewer.coverSet')) },
    );
  }

  return (
    <>
      <HStack role="toolbar">
        {capabilities.download && <SavePhotosButton photos={[photo]} color="onMedia" />}
        {capabilities.edit && (
          <BarButton
            icon="create-outline"
            label={t('common.edit')}
            color="onMedia"
            onPress={() => setSheet({ name: 'edit', photo })}
          />
        )}
        {canSetCover && (
          <BarButton
            icon={pet.coverPhotoId === photo.id ? 'image' : 'image-outline'}
            label={t('viewer.setCover')}
            color="onMedia"
            isBusy={updatePet.isPending}
            onPress={setCover}
          />
        )}
        {capabilities.report && (
          <BarButton
            icon="flag-outline"
            label={t('viewer.report')}
            color="onMedia"
            onPress={() => setSheet({ name: 'report', photo })}
          />
        )}
        {capabilities.delete && (
          <DeletePhotosButton petId={pet.id} photos={[photo]} color="onMedia" />
        )}
      </HStack>
      {sheet?.name === 'edit' && (
        <EditPhotoSheet pet={pet} photo={sheet.photo} onClose={() => setSheet(null)} />
      )}
      {sheet?.name === 'report' && (
        <ReportSheet photo={sheet.photo} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
