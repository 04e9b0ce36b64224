import type { ReactElement } from 'react';

import { radii, sizes } from '@/design/tokens';

import { Skeleton } from './Skeleton';
import { HStack, VStack } from './stacks';

interface RowSkeletonProps {
  tileSize?: number;
}

export function RowSkeleton({ tileSize = sizes.iconTile }: RowSkeletonProps): ReactElement {
  return (
    <HStack $gap="sm" $padding="sm">
      <Skeleton width={tileSize} height={tileSize} borderRadius={radii.field} />
      <VStack $fill $gap="xs">
        <Skeleton width="45%" height={14} />
        <Skeleton width="70%" height={10} />
      </VStack>
    </HStack>
  );
}
