import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showErrorToast } from '@/services/toasts';

import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';

interface PermissionDialogProps {
  icon: IconName;
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionDialog({ onClose, ...dialogProps }: PermissionDialogProps): ReactElement {
  const { t } = useTranslation();

  function openSystemSettings(): void {
    onClose();
    Linking.openSettings().catch(showErrorToast);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={openSystemSettings}
      onCancel={onClose}
    />
  );
}
