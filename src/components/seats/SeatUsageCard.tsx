import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { StatRow } from '@/components/common/StatRow';
import { SEAT_LEVELS } from '@/domain/seats';
import type { SeatList } from '@/network/generated';

interface SeatUsageCardProps {
  usage: SeatList['usage'];
}

export function SeatUsageCard({ usage }: SeatUsageCardProps): ReactElement {
  const { t } = useTranslation();
  const stats = SEAT_LEVELS.map((level) => ({
    label: t(`seats.levelSeats.${level}`),
    value: t('seats.usage', usage[level]),
  }));
  return (
    <Card $padding="sm" $gap="xs">
      <StatRow stats={stats} />
      <AppText variant="small" color="secondaryText" align="center">
        {t('seats.usageScope')}
      </AppText>
    </Card>
  );
}
