import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useDeleteGallery } from '@/hooks/galleries';
import type { Gallery } from '@/network/generated';

interface DeleteGalleryDialogProps {
  gallery: Gallery;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteGalleryDialog({
  gallery,
  onDeleted,
  onCancel,
}: DeleteGalleryDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteGallery = useDeleteGallery(gallery);
  const [audience, setAudience] = useState(gallery.audience);
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('galleries.deleteTitle', { name: gallery.name })}
      message={t('galleries.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={deleteGallery.isPending}
      onConfirm={() => deleteGallery.mutate(audience, { onSuccess: onDeleted, onError: onCancel })}
      onCancel={onCancel}
    >
      {gallery.audience === 'family' && (
        <Card>
          <SwitchRow
            title={t('galleries.keepFamilyOnly')}
            isOn={audience === 'family'}
            onChange={(isOn) => setAudience(isOn ? 'family' : 'everyone')}
          />
        </Card>
      )}
    </ConfirmDialog>
  );
}
