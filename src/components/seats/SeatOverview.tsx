import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { MessageState } from '@/components/common/MessageState';
import { SpotIllustration } from '@/components/common/SpotIllustration';
import { hasSeatEnded, SEAT_LEVELS } from '@/domain/seats';
import type { Pet, SeatList } from '@/network/generated';

import { SeatDetailSheet } from './SeatDetailSheet';
import { SeatGroup } from './SeatGroup';
import { SeatUsageCard } from './SeatUsageCard';

interface SeatOverviewProps {
  pet: Pet;
  seatList: SeatList;
}

export function SeatOverview({ pet, seatList }: SeatOverviewProps): ReactElement {
  const { t } = useTranslation();
  const [selectedSeatId, setSelectedSeatId] = useState<string | null>(null);
  const { items: seats, usage } = seatList;
  const selectedSeat = seats.find(({ id }) => id === selectedSeatId);

  return (
    <>
      <ReadOnlyNotice pet={pet} />
      <SeatUsageCard usage={usage} />
      {seats.length === 0 && (
        <MessageState
          illustration={<SpotIllustration name="lakeSunset" />}
          title={t('seats.emptyTitle', { petName: pet.name })}
          message={t('seats.emptyMessage')}
        />
      )}
      {SEAT_LEVELS.map((level) => (
        <SeatGroup
          key={level}
          label={t(`common.roles.${level}`)}
          seats={seats.filter((seat) => seat.level === level && !hasSeatEnded(seat))}
          onSelect={setSelectedSeatId}
        />
      ))}
      <SeatGroup
        label={t('seats.pastSeats')}
        seats={seats.filter(hasSeatEnded)}
        onSelect={setSelectedSeatId}
      />
      {selectedSeat && (
        <SeatDetailSheet
          pet={pet}
          seat={selectedSeat}
          usage={usage}
          onClose={() => setSelectedSeatId(null)}
        />
      )}
    </>
  );
}
