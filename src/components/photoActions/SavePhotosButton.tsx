import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDialog } from '@/components/common/PermissionDialog';
import { BarButton } from '@/components/navigation/BarButton';
import type { ColorName } from '@/design/themes';
import { useSavePhotos } from '@/hooks/photos';
import type { Photo } from '@/network/generated';

interface SavePhotosButtonProps {
  photos: Photo[];
  color: ColorName;
  onSaved?: () => void;
}

export function SavePhotosButton({ photos, color, onSaved }: SavePhotosButtonProps): ReactElement {
  const { t } = useTranslation();
  const savePhotos = useSavePhotos();

  function handleResult(isSaved: boolean): void {
    if (isSaved) {
      onSaved?.();
    }
  }

  return (
    <>
      <BarButton
        icon="download-outline"
        label={t('common.save')}
        color={color}
        isBusy={savePhotos.isPending}
        onPress={() => savePhotos.mutate(photos, { onSuccess: handleResult })}
      />
      {savePhotos.data === false && (
        <PermissionDialog
          icon="images-outline"
          title={t('viewer.saveDeniedTitle')}
          message={t('viewer.saveDeniedMessage')}
          onClose={savePhotos.reset}
        />
      )}
    </>
  );
}
