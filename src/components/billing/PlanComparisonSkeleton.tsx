import type { ReactElement } from 'react';

import { Skeleton } from '@/components/common/Skeleton';
import { HStack, VStack } from '@/components/common/stacks';

const ROW_COUNT = 8;

export function PlanComparisonSkeleton(): ReactElement {
  return (
    <VStack $grow $justify="space-between" $gap="lg" $padding="sm">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <HStack key={index} $gap="lg">
          <Skeleton flex={4} height={15} />
          <Skeleton flex={1} height={15} />
          <Skeleton flex={1} height={15} />
        </HStack>
      ))}
    </VStack>
  );
}
