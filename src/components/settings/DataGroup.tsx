import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { useBlockListQuery } from '@/hooks/blocks';
import { useReportListQuery } from '@/hooks/reports';

import { ExportRow } from './ExportRow';

export function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const { data: reports } = useReportListQuery();
  const { data: blocks } = useBlockListQuery();
  const openReports = reports?.filter(({ status }) => status === 'open');
  return (
    <RowGroup label={t('settings.groups.data')}>
      <ExportRow />
      <Row
        icon="flag-outline"
        title={t('reports.title')}
        subtitle={openReports && t('settings.reports.openCount', { count: openReports.length })}
        onPress={() => router.navigate('/settings/reports')}
      />
      <Row
        icon="ban-outline"
        title={t('reports.blocked.title')}
        subtitle={blocks && t('settings.blocked.count', { count: blocks.length })}
        onPress={() => router.navigate('/settings/blocked')}
      />
    </RowGroup>
  );
}
