import type { ReactElement } from 'react';

import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { radii } from '@/design/tokens';

export function SettingsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={98} borderRadius={radii.card} />
      <RowGroupSkeleton rowCount={3} />
      <RowGroupSkeleton rowCount={3} />
    </>
  );
}
