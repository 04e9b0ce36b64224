import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE } from '@/design/tokens';
import { useSeatListQuery } from '@/hooks/seats';
import { goBack } from '@/services/navigation';

interface SeatPreviewBannerProps {
  petId: string;
  seatId: string;
}

export function SeatPreviewBanner({ petId, seatId }: SeatPreviewBannerProps): ReactElement {
  const { t } = useTranslation();
  const seat = useSeatListQuery(petId).data?.items.find(({ id }) => id === seatId);
  return (
    <HStack $gap="sm">
      <Icon name="eye" size={24} />
      <VStack $fill>
        <AppText
          variant="bodyStrong"
          color="primary"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('album.preview.title', { name: seat?.displayName ?? '…' })}
        </AppText>
        <AppText variant="caption" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('album.preview.message')}
        </AppText>
      </VStack>
      <Button label={t('common.done')} shape="pill" onPress={goBack} />
    </HStack>
  );
}
