import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { isLevelFull, SEAT_LEVELS } from '@/domain/seats';
import type { Seat, SeatLevel, SeatList } from '@/network/generated';

import { ChangeLevelDialog } from './ChangeLevelDialog';
import { SeatLimitNotice } from './SeatLimitNotice';

interface SeatLevelControlProps {
  seat: Seat;
  usage: SeatList['usage'];
}

export function SeatLevelControl({ seat, usage }: SeatLevelControlProps): ReactElement {
  const { t } = useTranslation();
  const [requestedLevel, setRequestedLevel] = useState(seat.level);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestLevel(level: SeatLevel): void {
    setRequestedLevel(level);
    setIsConfirming(level !== seat.level && !isLevelFull(usage[level]));
  }

  return (
    <>
      <SegmentedControl
        label={t('seats.level')}
        options={SEAT_LEVELS.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        value={seat.level}
        onChange={requestLevel}
      />
      {requestedLevel !== seat.level && isLevelFull(usage[requestedLevel]) && (
        <SeatLimitNotice level={requestedLevel} maxCount={usage[requestedLevel].maxCount} />
      )}
      {isConfirming && (
        <ChangeLevelDialog
          seat={seat}
          level={requestedLevel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
