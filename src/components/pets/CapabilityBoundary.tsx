import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { MessageState } from '@/components/common/MessageState';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Skeleton } from '@/components/common/Skeleton';
import { VStack } from '@/components/common/stacks';
import { StackHeader } from '@/components/navigation/StackHeader';
import { radii, sizes } from '@/design/tokens';
import { usePetQuery } from '@/hooks/pets';
import type { Pet, PetCapabilities } from '@/network/generated';
import { goBack } from '@/services/navigation';

const FORM_SKELETON = (
  <VStack $gap="md" $padding="md">
    <Skeleton aspectRatio={1.8} borderRadius={radii.card} />
    <Skeleton height={sizes.tabBar} borderRadius={radii.card} />
    <Skeleton height={sizes.field} borderRadius={radii.field} />
    <Skeleton height={sizes.field} borderRadius={radii.field} />
  </VStack>
);

interface CapabilityBoundaryProps {
  title: string;
  capability: keyof PetCapabilities;
  deniedTitle: string;
  children: (pet: Pet) => ReactNode;
}

/** The screen around a form about the route's pet. It requires the user to have `capability`. */
export function CapabilityBoundary({
  title,
  capability,
  deniedTitle,
  children,
}: CapabilityBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const petQuery = usePetQuery(id);

  function renderDenial(pet: Pet): ReactNode {
    return (
      <ScreenBody>
        <ReadOnlyNotice pet={pet} />
        <MessageState
          icon="lock-closed-outline"
          title={deniedTitle}
          message={t(pet.readOnlyReason ? 'errors.read_only' : 'errors.forbidden')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      </ScreenBody>
    );
  }

  return (
    <Screen>
      <StackHeader title={title} exit="close" />
      <QueryBoundary query={petQuery} skeleton={FORM_SKELETON}>
        {(pet) => (pet.capabilities[capability] ? children(pet) : renderDenial(pet))}
      </QueryBoundary>
    </Screen>
  );
}
