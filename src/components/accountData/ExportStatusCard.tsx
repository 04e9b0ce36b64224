import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Card } from '@/components/common/Card';
import { MessageState } from '@/components/common/MessageState';
import { PrintStack } from '@/components/common/PrintStack';
import { StatRow } from '@/components/common/StatRow';
import { spacing } from '@/design/tokens';
import { getRemainingTime } from '@/domain/remainingTime';
import { formatBytes } from '@/i18n/formatters';
import type { ExportJob } from '@/network/generated';

import { LabeledProgress } from './LabeledProgress';

const STATE_GRAPHICS = {
  none: { illustration: <PrintStack /> },
  queued: { icon: 'hourglass-outline', tone: 'primary' },
  ready: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  expired: { icon: 'time-outline', tone: 'warning' },
} as const;

interface ExportStatusCardProps {
  exportJob: ExportJob | null;
  fetchedAtMs: number;
}

export function ExportStatusCard({ exportJob, fetchedAtMs }: ExportStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const state = exportJob?.status ?? 'none';

  function formatTimeLeft(expiresAt: string): string {
    const { unit, count } = getRemainingTime(expiresAt, fetchedAtMs);
    return t(`accountData.export.duration.${unit}`, { count });
  }

  return (
    <Card>
      <MessageState
        {...STATE_GRAPHICS[state]}
        title={t(`accountData.export.states.${state}.title`)}
        message={t(`accountData.export.states.${state}.message`)}
      />
      {exportJob?.status === 'queued' && (
        <Details>
          <LabeledProgress
            label={t('accountData.export.progress', { count: Math.ceil(exportJob.progress * 100) })}
            progress={exportJob.progress}
          />
        </Details>
      )}
      {exportJob?.status === 'ready' && (
        <Details>
          <StatRow
            stats={[
              { label: t('accountData.export.size'), value: formatBytes(exportJob.sizeBytes) },
              {
                label: t('accountData.export.timeLeft'),
                value: formatTimeLeft(exportJob.expiresAt),
              },
            ]}
          />
        </Details>
      )}
    </Card>
  );
}

const Details = styled.View`
  padding: 0 ${spacing.lg}px ${spacing.lg}px;
`;
