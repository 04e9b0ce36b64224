import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { VStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE } from '@/design/tokens';
import type { Plan } from '@/network/generated';

const COLUMN_WIDTHS: Record<Plan, number> = { free: 64, member: 76 };

interface PlanColumnProps {
  plan: Plan;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** One plan's cell in a row of the comparison. */
export function PlanColumn({ plan, style, children }: PlanColumnProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = COLUMN_WIDTHS[plan] * Math.min(fontScale, COMPACT_FONT_SCALE);
  return (
    <VStack $align="center" style={[{ width }, style]}>
      {children}
    </VStack>
  );
}
