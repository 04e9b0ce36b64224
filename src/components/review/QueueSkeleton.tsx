import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { HStack } from '@/components/common/stacks';
import { radii, sizes } from '@/design/tokens';

export function QueueSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="80%" height={16} />
      <Card>
        <HStack $gap="sm" $padding="sm">
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} borderRadius={radii.full} />
          <Skeleton width="40%" height={14} />
        </HStack>
        <Skeleton aspectRatio={4 / 3} borderRadius={0} />
        <HStack $gap="sm" $padding="md">
          <Skeleton flex={1} height={sizes.touchTarget} borderRadius={radii.button} />
          <Skeleton flex={1} height={sizes.touchTarget} borderRadius={radii.button} />
        </HStack>
      </Card>
    </>
  );
}
