import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { DashedCard } from '@/components/common/DashedCard';
import { MessageState } from '@/components/common/MessageState';
import { PrintStack } from '@/components/common/PrintStack';
import { Row } from '@/components/common/Row';
import { SectionLabel } from '@/components/common/SectionLabel';
import { VStack } from '@/components/common/stacks';
import type { Account, Pet } from '@/network/generated';

import { DemoSection } from './DemoSection';
import { OwnPetCard } from './OwnPetCard';
import { PetLimitCard } from './PetLimitCard';
import { SharedPetGrid } from './SharedPetGrid';

interface PetListProps {
  pets: Pet[];
  account: Account | undefined;
}

export function PetList({ pets, account }: PetListProps): ReactElement {
  const { t } = useTranslation();
  const ownPets = pets.filter(({ role }) => role === 'owner');
  const sharedPets = pets.filter(({ role }) => role === 'family' || role === 'friends');
  const canAddPet = account?.canAddPet ?? true;
  const canAddFirstPet = canAddPet && ownPets.length === 0;
  const openPetForm = (): void => router.navigate('/pets/new');

  return (
    <>
      {canAddFirstPet && sharedPets.length === 0 && (
        <Card>
          <MessageState
            illustration={<PrintStack />}
            title={t('pets.emptyTitle')}
            message={t('pets.emptyMessage')}
            action={{ label: t('pets.emptyAction'), icon: 'add', onPress: openPetForm }}
          />
        </Card>
      )}
      {ownPets.map((pet) => (
        <OwnPetCard key={pet.id} pet={pet} />
      ))}
      {account && !canAddPet && <PetLimitCard account={account} />}
      {sharedPets.length > 0 && (
        <VStack $gap="xs">
          <SectionLabel>{t('pets.shared')}</SectionLabel>
          <SharedPetGrid pets={sharedPets} />
        </VStack>
      )}
      {canAddFirstPet && sharedPets.length > 0 && (
        <DashedCard onPress={openPetForm}>
          <Row icon="add" title={t('pets.emptyTitle')} subtitle={t('pets.emptyMessage')} />
        </DashedCard>
      )}
      <DemoSection pets={pets.filter(({ isDemo }) => isDemo)} />
    </>
  );
}
