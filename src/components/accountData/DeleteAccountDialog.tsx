import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TextField } from '@/components/common/TextField';
import { useDeleteAccount } from '@/hooks/account';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAccountDialogProps {
  onClose: () => void;
}

export function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const [confirmationText, setConfirmationText] = useState('');
  const deleteAccount = useDeleteAccount();
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('accountData.deletion.dialog.title')}
      message={t('accountData.deletion.dialog.message')}
      confirmLabel={t('accountData.deletion.dialog.confirm')}
      isDestructive
      isBusy={deleteAccount.isPending}
      isConfirmDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
      error={deleteAccount.error}
      onConfirm={deleteAccount.mutate}
      onCancel={onClose}
    >
      <TextField
        label={t('accountData.deletion.dialog.field', { word: CONFIRMATION_WORD })}
        value={confirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setConfirmationText}
      />
    </ConfirmDialog>
  );
}
