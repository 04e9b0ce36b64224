import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useLeaveAlbum } from '@/hooks/seats';
import type { Pet } from '@/network/generated';
import { exitAlbum } from '@/services/revocation';
import { showToast } from '@/services/toasts';

interface LeaveAlbumDialogProps {
  pet: Pet;
  onClose: () => void;
}

export function LeaveAlbumDialog({ pet, onClose }: LeaveAlbumDialogProps): ReactElement {
  const { t } = useTranslation();
  const leaveAlbum = useLeaveAlbum(pet.id);

  function handleSuccess(): void {
    onClose();
    exitAlbum(pet.id);
    showToast(t('seats.holder.left', { petName: pet.name }));
  }

  return (
    <ConfirmDialog
      icon="exit-outline"
      title={t('seats.holder.leaveTitle', { petName: pet.name })}
      message={t('seats.holder.leaveMessage')}
      confirmLabel={t('seats.holder.leaveConfirm')}
      isDestructive
      isBusy={leaveAlbum.isPending}
      error={leaveAlbum.error}
      onConfirm={() => leaveAlbum.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
