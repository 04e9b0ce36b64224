import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { COMPACT_FONT_SCALE } from '@/design/tokens';
import type { Plan } from '@/network/generated';

interface PlanValueProps {
  plan: Plan;
  /** A formatted limit, or whether the plan includes the feature. */
  value: string | boolean;
}

export function PlanValue({ plan, value }: PlanValueProps): ReactElement {
  if (value === true) {
    return <Icon name="checkmark-circle" color="success" />;
  }
  if (value === false) {
    return <Icon name="remove" size={16} color="secondaryText" />;
  }
  return (
    <AppText
      variant={plan === 'member' ? 'bodyStrong' : 'body'}
      color={plan === 'member' ? 'primary' : 'secondaryText'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {value}
    </AppText>
  );
}
