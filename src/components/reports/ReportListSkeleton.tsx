import type { ReactElement } from 'react';

import { RowGroup } from '@/components/common/RowGroup';
import { RowSkeleton } from '@/components/common/RowSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { VStack } from '@/components/common/stacks';
import { radii, sizes } from '@/design/tokens';

const CARD_COUNT = 3;

export function ReportListSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <RowGroup key={index}>
      <RowSkeleton />
      <VStack $padding="md">
        <Skeleton height={sizes.touchTarget} borderRadius={radii.field} />
      </VStack>
    </RowGroup>
  ));
}
