import type { ReactElement } from 'react';

import { RowGroup } from './RowGroup';
import { RowSkeleton } from './RowSkeleton';

interface RowGroupSkeletonProps {
  rowCount: number;
}

export function RowGroupSkeleton({ rowCount }: RowGroupSkeletonProps): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </RowGroup>
  );
}
