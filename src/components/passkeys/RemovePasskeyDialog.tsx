import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useDeletePasskey } from '@/hooks/passkeys';

interface RemovePasskeyDialogProps {
  passkeyId: string;
  onClose: () => void;
}

export function RemovePasskeyDialog({
  passkeyId,
  onClose,
}: RemovePasskeyDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletePasskey = useDeletePasskey();
  return (
    <ConfirmDialog
      icon="key-outline"
      title={t('passkeys.remove.title')}
      message={t('passkeys.remove.message')}
      confirmLabel={t('passkeys.remove.confirm')}
      isDestructive
      isBusy={deletePasskey.isPending}
      error={deletePasskey.error}
      onConfirm={() => deletePasskey.mutate(passkeyId, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
