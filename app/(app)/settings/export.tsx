import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveActions } from '@/components/accountData/ArchiveActions';
import { ExportContents } from '@/components/accountData/ExportContents';
import { ExportStatusCard } from '@/components/accountData/ExportStatusCard';
import { StartExportButton } from '@/components/accountData/StartExportButton';
import { Card } from '@/components/common/Card';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Skeleton } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/navigation/StackHeader';
import { radii } from '@/design/tokens';
import { useLatestExportQuery } from '@/hooks/exports';
import type { ExportJob } from '@/network/generated';

function renderActions(exportJob: ExportJob | null): ReactElement | null {
  if (exportJob?.status === 'queued') {
    return null;
  }
  if (exportJob?.status === 'ready') {
    return <ArchiveActions key={exportJob.id} exportJob={exportJob} />;
  }
  return <StartExportButton state={exportJob?.status ?? 'none'} />;
}

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const exportQuery = useLatestExportQuery();
  return (
    <Screen>
      <StackHeader title={t('accountData.export.title')} />
      <ScreenBody
        footer={exportQuery.data !== undefined && renderActions(exportQuery.data)}
        onRefresh={exportQuery.refetch}
      >
        <QueryBoundary
          query={exportQuery}
          skeleton={
            <Card $padding="lg" $gap="md" $align="center">
              <Skeleton width={96} height={96} borderRadius={radii.full} />
              <Skeleton width="60%" height={22} />
              <Skeleton width="90%" height={14} />
              <Skeleton width="50%" height={14} />
            </Card>
          }
        >
          {(exportJob) => (
            <ExportStatusCard exportJob={exportJob} fetchedAtMs={exportQuery.dataUpdatedAt} />
          )}
        </QueryBoundary>
        <ExportContents />
        {exportQuery.data?.status === 'ready' && <StartExportButton state="ready" />}
      </ScreenBody>
    </Screen>
  );
}
