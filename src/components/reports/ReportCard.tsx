import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { VStack } from '@/components/common/stacks';
import { joinDetails } from '@/domain/text';
import { formatDate } from '@/i18n/formatters';
import type { Report } from '@/network/generated';

import { DeadlineNotice } from './DeadlineNotice';
import { REASON_ICONS } from './reasonIcons';

const STATUS_TONES = { open: 'warning', upheld: 'success', dismissed: 'neutral' } as const;

interface ReportCardProps {
  report: Report;
}

export function ReportCard({ report }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, reason, note, answeredAt, answerNote } = report;
  const albumName = report.petName ?? t('reports.deletedAlbum');
  return (
    <RowGroup>
      <Row
        icon={REASON_ICONS[reason]}
        title={t(`reports.reasons.${reason}`)}
        subtitle={joinDetails(albumName, formatDate(report.createdAt, 'medium'))}
        badge={<Badge label={t(`reports.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      />
      <VStack $gap="sm" $padding="md">
        {note !== null && (
          <VStack $gap="xxs">
            <AppText variant="smallStrong" color="secondaryText">
              {t('reports.ownNote')}
            </AppText>
            <AppText>{note}</AppText>
          </VStack>
        )}
        {status === 'open' || answeredAt === null ? (
          <DeadlineNotice deadlineAt={report.deadlineAt} />
        ) : (
          <VStack $gap="xxs">
            <AppText variant="smallStrong" color="secondaryText">
              {t('reports.answeredOn', { date: formatDate(answeredAt, 'medium') })}
            </AppText>
            <AppText>{t(`reports.answers.${status}`)}</AppText>
            {answerNote !== null && <AppText>{answerNote}</AppText>}
          </VStack>
        )}
      </VStack>
    </RowGroup>
  );
}
