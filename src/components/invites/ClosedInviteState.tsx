import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/MessageState';
import { ScreenBody } from '@/components/common/ScreenBody';
import type { Pet, Seat } from '@/network/generated';
import { goBack } from '@/services/navigation';

interface ClosedInviteStateProps {
  pet: Pet;
  seat: Seat | undefined;
}

/** Replaces the code of an invite that was accepted or ended while the owner had it open. */
export function ClosedInviteState({ pet, seat }: ClosedInviteStateProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.done'), onPress: goBack };
  return (
    <ScreenBody>
      {seat?.status === 'active' && seat.holderName !== null ? (
        <MessageState
          icon="checkmark-done"
          tone="success"
          title={t('seats.acceptedBy', { name: seat.holderName })}
          message={t('invites.result.accepted', { petName: pet.name })}
          action={action}
        />
      ) : (
        <MessageState
          icon="ticket-outline"
          tone="warning"
          title={t('invites.refusals.invite_used')}
          message={t('invites.result.closed')}
          action={action}
        />
      )}
    </ScreenBody>
  );
}
