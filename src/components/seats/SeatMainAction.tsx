import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { hasSeatEnded } from '@/domain/seats';
import { useRenewInvite } from '@/hooks/seats';
import type { Seat } from '@/network/generated';

interface SeatMainActionProps {
  seat: Seat;
  isWritable: boolean;
  onClose: () => void;
}

/** The next step for a seat in its current state. */
export function SeatMainAction({ seat, isWritable, onClose }: SeatMainActionProps): ReactElement {
  const { t } = useTranslation();
  const renewInvite = useRenewInvite(seat);
  const { id: seatId, petId: id, displayName, contact } = seat;

  function openPreview(): void {
    router.navigate({ pathname: '/pets/[id]', params: { id, asSeatId: seatId } });
  }

  function openInvite(): void {
    router.navigate({ pathname: '/pets/[id]/seats/[seatId]', params: { id, seatId } });
  }

  function openInviteForm(): void {
    onClose();
    router.navigate({
      pathname: '/pets/[id]/seats/new',
      params: { id, displayName, contact: contact ?? '' },
    });
  }

  if (seat.status === 'active') {
    return (
      <Button
        label={t('seats.preview', { name: displayName })}
        icon="eye-outline"
        variant="outlined"
        onPress={openPreview}
      />
    );
  }
  if (hasSeatEnded(seat)) {
    return (
      <Button
        label={t('seats.inviteAgain')}
        icon="person-add-outline"
        variant="outlined"
        isDisabled={!isWritable}
        onPress={openInviteForm}
      />
    );
  }
  if (seat.isInviteExpired) {
    return (
      <Button
        label={t('seats.renew')}
        icon="refresh"
        isDisabled={!isWritable}
        isBusy={renewInvite.isPending}
        onPress={() => renewInvite.mutate(undefined, { onSuccess: openInvite })}
      />
    );
  }
  return (
    <Button
      label={t('seats.showInvite')}
      icon="qr-code-outline"
      variant="outlined"
      onPress={openInvite}
    />
  );
}
