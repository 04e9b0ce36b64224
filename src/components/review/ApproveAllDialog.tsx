import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useApprovePhotos } from '@/hooks/review';

interface ApproveAllDialogProps {
  petId: string;
  photoIds: string[];
  onClose: () => void;
}

export function ApproveAllDialog({
  petId,
  photoIds,
  onClose,
}: ApproveAllDialogProps): ReactElement {
  const { t } = useTranslation();
  const approvePhotos = useApprovePhotos(petId);
  return (
    <ConfirmDialog
      icon="checkmark-done"
      title={t('review.approveTitle', { photoCount: photoIds.length })}
      message={t('review.approveMessage')}
      confirmLabel={t('review.approve')}
      isBusy={approvePhotos.isPending}
      onConfirm={() => approvePhotos.mutate(photoIds, { onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
