import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useCreateExport } from '@/hooks/exports';

interface StartExportButtonProps {
  /** The status of the latest export, which decides the wording. */
  state: 'none' | 'ready' | 'failed' | 'expired';
}

export function StartExportButton({ state }: StartExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const createExport = useCreateExport();
  return (
    <Button
      label={t(`accountData.export.states.${state}.action`)}
      variant={state === 'ready' ? 'outlined' : 'primary'}
      isBusy={createExport.isPending}
      onPress={createExport.mutate}
    />
  );
}
