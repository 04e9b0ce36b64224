import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { MessageState } from '@/components/common/MessageState';
import type { Report } from '@/network/generated';
import { openPublicPage } from '@/services/externalLinks';

import { ReportCard } from './ReportCard';

interface ReportListProps {
  reports: Report[];
}

export function ReportList({ reports }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const supportAction = {
    label: t('reports.contactSupport'),
    onPress: () => openPublicPage('support'),
  };
  if (reports.length === 0) {
    return (
      <MessageState
        icon="flag-outline"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
        action={supportAction}
      />
    );
  }
  return (
    <>
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      <Button {...supportAction} variant="text" />
    </>
  );
}
