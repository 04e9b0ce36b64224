import type { ReactElement } from 'react';

import { HStack, VStack } from '@/components/common/stacks';
import { splitIntoChunks } from '@/domain/arrays';
import type { Pet } from '@/network/generated';

import { SharedPetCard } from './SharedPetCard';

const COLUMN_COUNT = 2;

interface SharedPetGridProps {
  pets: Pet[];
}

export function SharedPetGrid({ pets }: SharedPetGridProps): ReactElement {
  return (
    <VStack $gap="sm">
      {splitIntoChunks(pets, COLUMN_COUNT).map((rowPets, rowIndex) => (
        <HStack key={rowIndex} $gap="sm" $align="stretch">
          {rowPets.map((pet) => (
            <SharedPetCard key={pet.id} pet={pet} isWide={rowPets.length === 1} />
          ))}
        </HStack>
      ))}
    </VStack>
  );
}
