import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/stacks';
import { radii, shadows, spacing } from '@/design/tokens';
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
    <Container $gap="sm" style={shadows.floating}>
      <Icon name="eye" size={24} color="highlight" />
      <VStack $fill>
        <AppText variant="bodyStrong" color="onMedia" numberOfLines={2}>
          {t('album.preview.title', { name: seat?.displayName ?? '…' })}
        </AppText>
        <AppText variant="caption" color="onMedia">
          {t('album.preview.message')}
        </AppText>
      </VStack>
      <Button label={t('common.done')} variant="highlight" shape="pill" onPress={goBack} />
    </Container>
  );
}

const Container = styled(HStack)`
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.brand};
`;
