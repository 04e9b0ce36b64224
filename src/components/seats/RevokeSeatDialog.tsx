import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useRevokeSeat } from '@/hooks/seats';
import type { Seat } from '@/network/generated';
import { showToast } from '@/services/toasts';

interface RevokeSeatDialogProps {
  seat: Seat;
  onClose: () => void;
  onRevoked: () => void;
}

export function RevokeSeatDialog({
  seat,
  onClose,
  onRevoked,
}: RevokeSeatDialogProps): ReactElement {
  const { t } = useTranslation();
  const revokeSeat = useRevokeSeat(seat);

  function handleSuccess(): void {
    showToast(t('seats.revoke.done'));
    onRevoked();
  }

  return (
    <ConfirmDialog
      icon="person-remove-outline"
      title={t('seats.revoke.title', { name: seat.displayName })}
      message={t(seat.acceptedAt === null ? 'seats.revoke.invited' : 'seats.revoke.active')}
      confirmLabel={t('seats.revoke.confirm')}
      isDestructive
      isBusy={revokeSeat.isPending}
      error={revokeSeat.error}
      onConfirm={() => revokeSeat.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
