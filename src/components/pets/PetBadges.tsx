import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { HStack } from '@/components/common/stacks';
import type { Pet } from '@/network/generated';

interface PetBadgesProps {
  pet: Pet;
}

export function PetBadges({ pet }: PetBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HStack $gap="xxs" $wrap>
      <Badge tone="surface" label={t(`common.roles.${pet.role}`)} />
      {pet.newPhotoCount > 0 && (
        <Badge tone="highlight" label={t('pets.newPhotos', { count: pet.newPhotoCount })} />
      )}
      {pet.readOnlyReason && !pet.isDemo && (
        <Badge tone="warning" icon="lock-closed" label={t('pets.readOnly')} />
      )}
    </HStack>
  );
}
