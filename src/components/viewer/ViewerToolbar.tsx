import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'styled-components/native';

import { HStack } from '@/components/common/stacks';
import { BarButton } from '@/components/navigation/BarButton';
import { DeletePhotosButton } from '@/components/photoActions/DeletePhotosButton';
import { EditPhotoSheet } from '@/components/photoActions/EditPhotoSheet';
import { SavePhotosButton } from '@/components/photoActions/SavePhotosButton';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { DecisionButtons } from '@/components/review/DecisionButtons';
import { RejectDialog } from '@/components/review/RejectDialog';
import { darkTheme } from '@/design/themes';
import { useUpdatePet } from '@/hooks/pets';
import type { Pet, Photo } from '@/network/generated';
import { showToast } from '@/services/toasts';

/** A sheet or dialog keeps the photo that it opened on, even if a refetch moves the viewer. */
interface Overlay {
  name: 'edit' | 'report' | 'reject';
  photo: Photo;
}

interface ViewerToolbarProps {
  pet: Pet;
  photo: Photo;
}

export function ViewerToolbar({ pet, photo }: ViewerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const updatePet = useUpdatePet(pet.id);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { capabilities } = photo;
  const isReviewing = pet.capabilities.manage && photo.status === 'pending';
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
      {isReviewing && (
        <ThemeProvider theme={darkTheme}>
          <DecisionButtons
            photo={photo}
            canApprove={pet.capabilities.edit}
            onReject={() => setOverlay({ name: 'reject', photo })}
          />
        </ThemeProvider>
      )}
      <HStack role="toolbar">
        {capabilities.download && <SavePhotosButton photos={[photo]} color="onMedia" />}
        {capabilities.edit && (
          <BarButton
            icon="create-outline"
            label={t('common.edit')}
            color="onMedia"
            onPress={() => setOverlay({ name: 'edit', photo })}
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
        {capabilities.report && !isReviewing && (
          <BarButton
            icon="flag-outline"
            label={t('viewer.report')}
            color="onMedia"
            onPress={() => setOverlay({ name: 'report', photo })}
          />
        )}
        {capabilities.delete && (
          <DeletePhotosButton petId={pet.id} photos={[photo]} color="onMedia" />
        )}
      </HStack>
      {overlay?.name === 'edit' && (
        <EditPhotoSheet pet={pet} photo={overlay.photo} onClose={closeOverlay} />
      )}
      {overlay?.name === 'report' && <ReportSheet photo={overlay.photo} onClose={closeOverlay} />}
      {overlay?.name === 'reject' && (
        <RejectDialog petId={pet.id} photoIds={[overlay.photo.id]} onClose={closeOverlay} />
      )}
    </>
  );
}
