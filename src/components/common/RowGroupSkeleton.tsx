import type { ReactElement } from 'react';

import { radii, sizes } from '@/design/tokens';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { HStack, VStack } from './stacks';

interface RowGroupSkeletonProps {
  rowCount: number;
}

export function RowGroupSkeleton({ rowCount }: RowGroupSkeletonProps): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <HStack key={index} $gap="sm" $padding="sm">
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} borderRadius={radii.field} />
          <VStack $fill $gap="xs">
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={10} />
          </VStack>
        </HStack>
      ))}
    </RowGroup>
  );
}
