import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/ErrorState';
import { MessageState } from '@/components/common/MessageState';
import { describeError } from '@/i18n/describeError';
import { getErrorBody } from '@/network/errors';
import { openFromMyPets } from '@/services/navigation';

const REFUSALS = [
  { code: 'invite_not_found', icon: 'search-outline', tone: 'warning', action: 'enterCode' },
  { code: 'invite_expired', icon: 'hourglass-outline', tone: 'warning', action: 'enterCode' },
  { code: 'invite_used', icon: 'ticket-outline', tone: 'warning', action: 'enterCode' },
  { code: 'own_invite', icon: 'paw-outline', tone: 'primary', action: 'openSeats' },
  { code: 'already_holder', icon: 'checkmark-done', tone: 'success', action: 'openAlbum' },
  { code: 'rate_limited', icon: 'time-outline', tone: 'warning', action: 'openMyPets' },
] as const;

interface InviteErrorStateProps {
  error: Error;
  onRetry: () => void;
}

/** Says why an invite cannot be accepted, and offers the next step. */
export function InviteErrorState({ error, onRetry }: InviteErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const body = getErrorBody(error);
  const refusal = REFUSALS.find(({ code }) => code === body?.code);
  if (!refusal) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }

  const petId = body?.details?.petId;
  const actions = {
    enterCode: { label: t('invites.enterCode'), onPress: () => router.dismissTo('/join') },
    openSeats: { label: t('seats.title'), onPress: () => openFromMyPets(`/pets/${petId}/seats`) },
    openAlbum: { label: t('invites.openAlbum'), onPress: () => openFromMyPets(`/pets/${petId}`) },
    openMyPets: { label: t('common.goToPets'), onPress: () => router.dismissTo('/') },
  };
  return (
    <MessageState
      icon={refusal.icon}
      tone={refusal.tone}
      title={t(`invites.refusals.${refusal.code}`)}
      message={describeError(error)}
      action={actions[refusal.action]}
    />
  );
}
