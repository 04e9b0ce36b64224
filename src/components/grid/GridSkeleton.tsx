import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { HStack, VStack } from '@/components/common/stacks';
import { TILE_GAP } from '@/domain/gridLayout';

const GAP_STYLE = { gap: TILE_GAP };
const INDEXES = [0, 1, 2];

export function GridSkeleton(): ReactElement {
  return (
    <View style={GAP_STYLE}>
      <VStack $padding="md">
        <Skeleton width={140} height={14} />
      </VStack>
      {INDEXES.map((rowIndex) => (
        <HStack key={rowIndex} style={GAP_STYLE}>
          {INDEXES.map((columnIndex) => (
            <Skeleton key={columnIndex} flex={1} aspectRatio={1} borderRadius={0} />
          ))}
        </HStack>
      ))}
    </View>
  );
}
