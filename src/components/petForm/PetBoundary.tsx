import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { MessageState } from '@/components/common/MessageState';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Skeleton } from '@/components/common/Skeleton';
import { VStack } from '@/components/common/stacks';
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

interface PetBoundaryProps {
  petId: string;
  capability: keyof PetCapabilities;
  deniedTitle: string;
  children: (pet: Pet) => ReactNode;
}

/** Renders a form once its pet has loaded, provided that the user has `capability`. */
export function PetBoundary({
  petId,
  capability,
  deniedTitle,
  children,
}: PetBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const petQuery = usePetQuery(petId);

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
    <QueryBoundary query={petQuery} skeleton={FORM_SKELETON}>
      {(pet) => (pet.capabilities[capability] ? children(pet) : renderDenial(pet))}
    </QueryBoundary>
  );
}
