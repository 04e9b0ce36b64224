import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { HStack } from '@/components/common/stacks';
import { spacing } from '@/design/tokens';
import type { Pet } from '@/network/generated';

const MIN_WIDTH_FOR_FULL_LABELS = 400;

interface OwnerActionsProps {
  pet: Pet;
}

export function OwnerActions({ pet }: OwnerActionsProps): ReactElement {
  const { t } = useTranslation();
  const labelSize = useWindowDimensions().width >= MIN_WIDTH_FOR_FULL_LABELS ? 'full' : 'short';
  return (
    <Container $gap="xs" $wrap>
      <Action
        label={t('galleries.title')}
        onPress={() => router.navigate(`/pets/${pet.id}/galleries`)}
      />
      <Action
        label={t(`album.seats.${labelSize}`)}
        onPress={() => router.navigate(`/pets/${pet.id}/seats`)}
      />
      <Action
        label={t(`album.review.${labelSize}`)}
        badgeCount={pet.pendingPhotoCount}
        onPress={() => router.navigate(`/pets/${pet.id}/review`)}
      />
    </Container>
  );
}

const Container = styled(HStack)`
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.xxs}px;
`;

// The buttons grow to fill the row, so the small padding only sets when they wrap.
const Action = styled(Button).attrs({ variant: 'outlined', shape: 'compact' })`
  flex-grow: 1;
  padding-horizontal: 6px;
`;
