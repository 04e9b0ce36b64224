import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '@/services/externalLinks';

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

  function handleConfirm(): void {
    onClose();
    openSystemSettings();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
