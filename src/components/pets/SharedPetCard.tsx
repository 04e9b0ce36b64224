import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/design/tokens';
import type { Pet } from '@/network/generated';

import { PetBadges } from './PetBadges';
import { PetCover } from './PetCover';

interface SharedPetCardProps {
  pet: Pet;
  /** The card is alone in its row. */
  isWide: boolean;
}

export function SharedPetCard({ pet, isWide }: SharedPetCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card $fill>
      <Touchable onPress={() => router.navigate(`/pets/${pet.id}`)}>
        <Cover $isWide={isWide}>
          <PetCover pet={pet} />
          <PetBadges pet={pet} />
        </Cover>
        <VStack $padding="sm">
          <AppText variant="subheading" numberOfLines={2}>
            {pet.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {pet.isDemo
              ? t('pets.sampleAlbum')
              : t(`pets.ownedBy.${pet.species}`, { name: pet.ownerName })}
          </AppText>
        </VStack>
      </Touchable>
    </Card>
  );
}

const Cover = styled.View<{ $isWide: boolean }>`
  aspect-ratio: ${({ $isWide }) => ($isWide ? 1.7 : 1.25)};
  justify-content: flex-end;
  padding: ${spacing.xs}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
