import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { BarButton } from '@/components/navigation/BarButton';
import type { ColorName } from '@/design/themes';
import { useDeletePhotos } from '@/hooks/photos';
import type { Photo } from '@/network/generated';

interface DeletePhotosButtonProps {
  petId: string;
  photos: Photo[];
  color: ColorName;
  onDeleted?: () => void;
}

export function DeletePhotosButton({
  petId,
  photos,
  color,
  onDeleted,
}: DeletePhotosButtonProps): ReactElement {
  const { t } = useTranslation();
  const deletePhotos = useDeletePhotos(petId);
  // Fixed when the dialog opens, so that a refetch cannot change what is confirmed.
  const [photoIds, setPhotoIds] = useState<string[] | null>(null);
  const closeDialog = (): void => setPhotoIds(null);

  return (
    <>
      <BarButton
        icon="trash-outline"
        label={t('common.delete')}
        color={color}
        onPress={() => setPhotoIds(photos.map(({ id }) => id))}
      />
      {photoIds && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('viewer.deleteTitle', { count: photoIds.length })}
          message={t('viewer.deleteMessage', { count: photoIds.length })}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={deletePhotos.isPending}
          onConfirm={() =>
            deletePhotos.mutate(photoIds, { onSuccess: onDeleted, onSettled: closeDialog })
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
