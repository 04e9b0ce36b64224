import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ControlRow } from '@/components/common/ControlRow';
import { VStack } from '@/components/common/stacks';
import { StatRow } from '@/components/common/StatRow';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/design/tokens';
import { countDaysBetween, getToday } from '@/domain/calendarDates';
import { joinDetails } from '@/domain/text';
import { formatAge, formatNumber } from '@/i18n/formatters';
import type { Pet } from '@/network/generated';

import { PetBadges } from './PetBadges';
import { PetCover } from './PetCover';

interface OwnPetCardProps {
  pet: Pet;
}

export function OwnPetCard({ pet }: OwnPetCardProps): ReactElement {
  const { t } = useTranslation();
  const today = getToday();
  const details = joinDetails(pet.breed, formatAge(pet.birthday, today));

  function createStat(
    name: 'photos' | 'people' | 'days',
    count: number,
  ): { label: string; value: string } {
    return { label: t(`pets.stats.${name}`, { count }), value: formatNumber(count) };
  }

  const stats = [createStat('photos', pet.photoCount), createStat('people', pet.holderCount ?? 0)];
  if (pet.joinedDate) {
    stats.push(createStat('days', countDaysBetween(pet.joinedDate, today)));
  }

  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/pets/${pet.id}`)}>
        <Cover>
          <PetCover pet={pet} />
          <PetBadges pet={pet} />
        </Cover>
        <Summary>
          <VStack>
            <AppText variant="heading">{pet.name}</AppText>
            {details !== '' && (
              <AppText variant="caption" color="secondaryText">
                {details}
              </AppText>
            )}
          </VStack>
          <StatRow stats={stats} />
        </Summary>
      </Touchable>
      <Actions>
        <ControlRow>
          {pet.capabilities.upload && (
            <Button
              label={t('pets.addPhoto')}
              icon="add"
              variant="outlined"
              shape="compact"
              onPress={() => router.navigate(`/pets/${pet.id}/upload`)}
            />
          )}
          <Button
            label={t('pets.review')}
            badgeCount={pet.pendingPhotoCount}
            variant="outlined"
            shape="compact"
            onPress={() => router.navigate(`/pets/${pet.id}/review`)}
          />
        </ControlRow>
      </Actions>
    </Card>
  );
}

const Cover = styled.View`
  aspect-ratio: 1.7;
  padding: ${spacing.sm}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;

const Summary = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px;
`;

const Actions = styled.View`
  padding: 0 ${spacing.sm}px ${spacing.sm}px;
`;
