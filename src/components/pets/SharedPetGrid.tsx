import type { ReactElement } from 'react';

import { HStack, VStack } from '@/components/common/stacks';
import { splitIntoChunks } from '@/domain/arrays';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import type { Pet } from '@/network/generated';

import { SharedPetCard } from './SharedPetCard';

interface SharedPetGridProps {
  pets: Pet[];
}

export function SharedPetGrid({ pets }: SharedPetGridProps): ReactElement {
  const columnCount = useLayoutTraits().hasLargeText ? 1 : 2;
  return (
    <VStack $gap="sm">
      {splitIntoChunks(pets, columnCount).map((rowPets, rowIndex) => (
        <HStack key={rowIndex} $gap="sm" $align="stretch">
          {rowPets.map((pet) => (
            <SharedPetCard key={pet.id} pet={pet} isWide={rowPets.length === 1} />
          ))}
        </HStack>
      ))}
    </VStack>
  );
}
