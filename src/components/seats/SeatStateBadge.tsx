import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { getSeatState, type SeatState } from '@/domain/seats';
import type { Seat } from '@/network/generated';

const STATE_TONES = {
  active: 'success',
  invited: 'primary',
  readOnly: 'warning',
  expired: 'warning',
  declined: 'neutral',
  left: 'neutral',
  revoked: 'neutral',
} as const satisfies Record<SeatState, string>;

interface SeatStateBadgeProps {
  seat: Seat;
}

export function SeatStateBadge({ seat }: SeatStateBadgeProps): ReactElement {
  const { t } = useTranslation();
  const state = getSeatState(seat);
  return <Badge tone={STATE_TONES[state]} label={t(`seats.states.${state}`)} />;
}
