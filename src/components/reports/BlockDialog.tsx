import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useCreateBlock } from '@/hooks/blocks';
import type { BlockTarget } from '@/network/generated';
import { showToast } from '@/services/toasts';

interface BlockDialogProps {
  name: string;
  target: BlockTarget;
  /** Runs on cancel only. */
  onClose: () => void;
  onBlocked: () => void;
}

export function BlockDialog({ name, target, onClose, onBlocked }: BlockDialogProps): ReactElement {
  const { t } = useTranslation();
  const createBlock = useCreateBlock(() => {
    showToast(t('reports.block.done', { name }));
    onBlocked();
  });
  return (
    <ConfirmDialog
      icon="ban-outline"
      title={t('reports.block.title', { name })}
      message={t('reports.block.message')}
      confirmLabel={t('reports.block.confirm')}
      isDestructive
      isBusy={createBlock.isPending}
      error={createBlock.error}
      onConfirm={() => createBlock.mutate(target)}
      onCancel={onClose}
    />
  );
}
