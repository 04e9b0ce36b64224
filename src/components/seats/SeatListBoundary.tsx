import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { VStack } from '@/components/common/stacks';
import { usePetQuery } from '@/hooks/pets';
import { useSeatListQuery } from '@/hooks/seats';
import type { Pet, SeatList } from '@/network/generated';

interface SeatListBoundaryProps {
  petId: string;
  skeleton: ReactNode;
  children: (pet: Pet, seatList: SeatList) => ReactNode;
}

export function SeatListBoundary({ petId, skeleton, children }: SeatListBoundaryProps): ReactNode {
  const petQuery = usePetQuery(petId);
  const seatListQuery = useSeatListQuery(petId);

  const paddedSkeleton = (
    <VStack $padding="md" $gap="md">
      {skeleton}
    </VStack>
  );
  return (
    <QueryBoundary query={seatListQuery} skeleton={paddedSkeleton}>
      {(seatList) => (
        <QueryBoundary query={petQuery} skeleton={paddedSkeleton}>
          {(pet) => children(pet, seatList)}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
