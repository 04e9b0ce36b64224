import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
