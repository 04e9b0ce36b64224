import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { DatePrompt } from '@/components/common/DatePrompt';
import { VStack } from '@/components/common/stacks';
import { GalleryPickerSheet } from '@/components/galleries/GalleryPickerSheet';
import { BarButton } from '@/components/navigation/BarButton';
import { FloatingBar } from '@/components/navigation/FloatingBar';
import { DeletePhotosButton } from '@/components/photoActions/DeletePhotosButton';
import { SavePhotosButton } from '@/components/photoActions/SavePhotosButton';
import { useUpdatePhotos } from '@/hooks/photos';
import type { Pet, Photo, PhotoCapabilities, UpdatePhotosData } from '@/network/generated';
import { showToast } from '@/services/toasts';
import type { SelectionStore } from '@/stores/selectionStore';

interface SelectionToolbarProps {
  pet: Pet;
  photos: Photo[];
  selection: SelectionStore;
}

/** Offers the actions that every selected photo allows. */
export function SelectionToolbar({
  pet,
  photos,
  selection,
}: SelectionToolbarProps): ReactElement | null {
  const { t } = useTranslation();
  const { selectedIds, endSelection, retainPhotos } = useStore(selection);
  const updatePhotos = useUpdatePhotos(pet.id);
  const [prompt, setPrompt] = useState<'gallery' | 'date' | null>(null);
  const selectedPhotos = photos.filter(({ id }) => selectedIds.includes(id));
  const [firstPhoto] = selectedPhotos;
  const isAllowed = (capability: keyof PhotoCapabilities): boolean =>
    selectedPhotos.every(({ capabilities }) => capabilities[capability]);

  // A refetch can remove a selected photo.
  useEffect(() => retainPhotos(photos.map(({ id }) => id)), [photos, retainPhotos]);

  function applyUpdate(update: UpdatePhotosData['body']['update']): void {
    const photoIds = selectedPhotos.map(({ id }) => id);
    updatePhotos.mutate(
      { photoIds, update },
      {
        onSuccess() {
          showToast(t('album.selection.updated', { count: photoIds.length }));
          endSelection();
        },
      },
    );
  }

  if (!firstPhoto) {
    return null;
  }
  return (
    <>
      <FloatingBar role="toolbar">
        {isAllowed('edit') && (
          <>
            <BarButton
              icon="albums-outline"
              label={t('album.selection.move')}
              color="text"
              isBusy={updatePhotos.isPending}
              onPress={() => setPrompt('gallery')}
            />
            <BarButton
              icon="calendar-outline"
              label={t('common.fields.date')}
              color="text"
              isBusy={updatePhotos.isPending}
              onPress={() => setPrompt('date')}
            />
          </>
        )}
        {isAllowed('download') && (
          <SavePhotosButton photos={selectedPhotos} color="text" onSaved={endSelection} />
        )}
        {isAllowed('delete') && (
          <DeletePhotosButton
            petId={pet.id}
            photos={selectedPhotos}
            color="text"
            onDeleted={endSelection}
          />
        )}
        {!isAllowed('download') && !isAllowed('delete') && (
          <VStack $fill $justify="center">
            <AppText variant="caption" color="secondaryText" align="center">
              {t('album.selection.noActions')}
            </AppText>
          </VStack>
        )}
      </FloatingBar>
      {prompt === 'gallery' && (
        <GalleryPickerSheet
          pet={pet}
          title={t('album.selection.moveTitle')}
          onSelect={(galleryId) => applyUpdate({ galleryId })}
          onClose={() => setPrompt(null)}
        />
      )}
      {prompt === 'date' && (
        <DatePrompt
          title={t('album.selection.dateTitle')}
          initialDate={firstPhoto.takenDate}
          onConfirm={(takenDate) => applyUpdate({ takenDate })}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
