import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { getRemainingTime } from '@/domain/remainingTime';
import { useLatestExportQuery } from '@/hooks/exports';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { data: exportJob, dataUpdatedAt } = useLatestExportQuery();

  function getSubtitle(): string {
    if (exportJob?.status !== 'ready') {
      return t(`accountData.export.states.${exportJob?.status ?? 'none'}.summary`);
    }
    const { unit, count } = getRemainingTime(exportJob.expiresAt, dataUpdatedAt);
    return t(`accountData.export.linkLasts.${unit}`, { count });
  }

  return (
    <Row
      icon="archive-outline"
      title={t('accountData.export.title')}
      subtitle={getSubtitle()}
      badge={
        exportJob?.status === 'ready' && (
          <Badge label={t('accountData.export.states.ready.badge')} tone="success" />
        )
      }
      onPress={() => router.navigate('/settings/export')}
    />
  );
}
