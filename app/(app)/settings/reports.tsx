import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/navigation/StackHeader';
import { ReportList } from '@/components/reports/ReportList';
import { ReportListSkeleton } from '@/components/reports/ReportListSkeleton';
import { useReportListQuery } from '@/hooks/reports';

export default function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const reportsQuery = useReportListQuery();
  return (
    <Screen>
      <StackHeader title={t('reports.title')} />
      <ScreenBody onRefresh={reportsQuery.refetch}>
        <QueryBoundary query={reportsQuery} skeleton={<ReportListSkeleton />}>
          {(reports) => <ReportList reports={reports} />}
        </QueryBoundary>
      </ScreenBody>
    </Screen>
  );
}
