import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import type { Seat } from '@/network/generated';

import { describeSeatDate, describeSeatVisibility } from './describeSeat';
import { SeatStateBadge } from './SeatStateBadge';

interface SeatGroupProps {
  label: string;
  seats: Seat[];
  onSelect: (seatId: string) => void;
}

export function SeatGroup({ label, seats, onSelect }: SeatGroupProps): ReactElement | null {
  if (seats.length === 0) {
    return null;
  }
  return (
    <RowGroup label={label}>
      {seats.map((seat) => (
        <Row
          key={seat.id}
          leading={<Avatar name={seat.displayName} />}
          title={seat.displayName}
          subtitle={
            seat.status === 'active' ? describeSeatVisibility(seat) : describeSeatDate(seat)
          }
          badge={<SeatStateBadge seat={seat} />}
          onPress={() => onSelect(seat.id)}
        />
      ))}
    </RowGroup>
  );
}
