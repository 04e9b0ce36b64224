import type { ReactElement } from 'react';

import { Skeleton } from '@/components/common/Skeleton';
import { radii } from '@/design/tokens';

const CARD_COUNT = 3;
const CARD_HEIGHT = 140;

export function ReportListSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Skeleton key={index} height={CARD_HEIGHT} borderRadius={radii.card} />
  ));
}
