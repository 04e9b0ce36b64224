import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useDeleteBlock } from '@/hooks/blocks';
import type { Block } from '@/network/generated';
import { showToast } from '@/services/toasts';

interface UnblockDialogProps {
  block: Block;
  onClose: () => void;
}

export function UnblockDialog({ block, onClose }: UnblockDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteBlock = useDeleteBlock();
  const name = block.displayName;

  function handleSuccess(): void {
    showToast(t('reports.unblock.done', { name }));
    onClose();
  }

  return (
    <ConfirmDialog
      icon="lock-open-outline"
      title={t('reports.unblock.title', { name })}
      message={t('reports.unblock.message')}
      confirmLabel={t('reports.unblock.confirm')}
      isBusy={deleteBlock.isPending}
      error={deleteBlock.error}
      onConfirm={() => deleteBlock.mutate(block.id, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
