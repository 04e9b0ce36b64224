import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { HStack, VStack } from '@/components/common/stacks';
import { radii, sizes } from '@/design/tokens';

export function PetListSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton aspectRatio={1.7} borderRadius={0} />
        <VStack $gap="sm" $padding="sm">
          <Skeleton width="40%" height={22} />
          <Skeleton height={sizes.button} borderRadius={radii.field} />
          <Skeleton height={sizes.touchTarget} borderRadius={radii.button} />
        </VStack>
      </Card>
      <HStack $gap="sm">
        <Skeleton flex={1} aspectRatio={0.9} borderRadius={radii.card} />
        <Skeleton flex={1} aspectRatio={0.9} borderRadius={radii.card} />
      </HStack>
    </>
  );
}
