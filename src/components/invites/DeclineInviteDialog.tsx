import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useDeclineInvite } from '@/hooks/invites';
import { showToast } from '@/services/toasts';

interface DeclineInviteDialogProps {
  code: string;
  ownerName: string;
  onClose: () => void;
}

export function DeclineInviteDialog({
  code,
  ownerName,
  onClose,
}: DeclineInviteDialogProps): ReactElement {
  const { t } = useTranslation();
  const declineInvite = useDeclineInvite(code);

  function handleSuccess(): void {
    onClose();
    router.dismissTo('/');
    showToast(t('invites.offer.declined'));
  }

  return (
    <ConfirmDialog
      icon="mail-open-outline"
      title={t('invites.offer.declineTitle')}
      message={t('invites.offer.declineMessage', { ownerName })}
      confirmLabel={t('invites.offer.decline')}
      isDestructive
      isBusy={declineInvite.isPending}
      error={declineInvite.error}
      onConfirm={() => declineInvite.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
