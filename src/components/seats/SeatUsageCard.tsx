import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { HStack, VStack } from '@/components/common/stacks';
import { SEAT_LEVELS } from '@/domain/seats';
import type { SeatList } from '@/network/generated';

interface SeatUsageCardProps {
  usage: SeatList['usage'];
}

export function SeatUsageCard({ usage }: SeatUsageCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card $padding="md" $gap="sm">
      <HStack $gap="md" $align="stretch">
        {SEAT_LEVELS.map((level) => (
          <VStack key={level} $fill $gap="xs" $justify="space-between">
            <VStack accessible>
              <AppText variant="heading">{t('seats.usage', usage[level])}</AppText>
              <AppText variant="captionStrong" color="secondaryText">
                {t(`seats.levelSeats.${level}`)}
              </AppText>
            </VStack>
            <ProgressBar
              label={t(`seats.levelSeats.${level}`)}
              progress={usage[level].usedCount / usage[level].maxCount}
            />
          </VStack>
        ))}
      </HStack>
      <AppText variant="small" color="secondaryText">
        {t('seats.usageScope')}
      </AppText>
    </Card>
  );
}
