import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useArchiveDownload } from '@/hooks/useArchiveDownload';
import { formatBytes } from '@/i18n/formatters';
import type { ReadyExportJob } from '@/network/generated';

import { LabeledProgress } from './LabeledProgress';

interface ArchiveActionsProps {
  exportJob: ReadyExportJob;
}

export function ArchiveActions({ exportJob }: ArchiveActionsProps): ReactElement {
  const { t } = useTranslation();
  const { status, progress, shareArchive, cancelDownload } = useArchiveDownload(exportJob.url);

  if (status === 'pending') {
    const label = t('accountData.export.download.progress', {
      downloaded: formatBytes(progress * exportJob.sizeBytes),
      total: formatBytes(exportJob.sizeBytes),
    });
    return (
      <>
        <LabeledProgress label={label} progress={progress} />
        <Button label={t('common.cancel')} variant="text" onPress={cancelDownload} />
      </>
    );
  }

  const isDownloaded = status === 'success';
  return (
    <>
      {status === 'error' && (
        <Notice
          icon="alert-circle"
          tone="danger"
          message={t('accountData.export.download.failed')}
        />
      )}
      <Button
        label={t(`accountData.export.download.${isDownloaded ? 'share' : 'start'}`)}
        icon={isDownloaded ? 'share-outline' : 'download-outline'}
        onPress={shareArchive}
      />
    </>
  );
}
