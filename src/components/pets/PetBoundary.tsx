import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/navigation/StackHeader';
import { usePetQuery } from '@/hooks/pets';
import type { Pet } from '@/network/generated';

interface PetBoundaryProps {
  title: string;
  skeleton: ReactNode;
  children: (pet: Pet) => ReactNode;
}

/** Renders a screen once the pet of its route has loaded, and a plain header until then. */
export function PetBoundary({ title, skeleton, children }: PetBoundaryProps): ReactNode {
  const { id, asSeatId } = useLocalSearchParams<{ id: string; asSeatId?: string }>();
  const petQuery = usePetQuery(id, asSeatId);
  if (petQuery.data) {
    return children(petQuery.data);
  }
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryBoundary query={petQuery} skeleton={skeleton}>
        {children}
      </QueryBoundary>
    </Screen>
  );
}
