import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useChangeSeatLevel } from '@/hooks/seats';
import type { Seat, SeatLevel } from '@/network/generated';

interface ChangeLevelDialogProps {
  seat: Seat;
  level: SeatLevel;
  onClose: () => void;
}

export function ChangeLevelDialog({ seat, level, onClose }: ChangeLevelDialogProps): ReactElement {
  const { t } = useTranslation();
  const changeLevel = useChangeSeatLevel(seat);
  const levelLabel = t(`common.roles.${level}`);
  return (
    <ConfirmDialog
      icon="swap-horizontal"
      title={t('seats.changeLevel.title', { name: seat.displayName, level: levelLabel })}
      message={t(`seats.changeLevel.${level}`)}
      confirmLabel={t('seats.changeLevel.confirm', { level: levelLabel })}
      isBusy={changeLevel.isPending}
      error={changeLevel.error}
      onConfirm={() => changeLevel.mutate(level, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
