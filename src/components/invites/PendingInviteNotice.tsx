import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { usePendingInviteStore } from '@/stores/pendingInviteStore';

/** Tells someone who opened an invite link why they see the sign-in screen. */
export function PendingInviteNotice(): ReactElement | null {
  const { t } = useTranslation();
  const code = usePendingInviteStore((state) => state.code);
  return code === null ? null : <Notice icon="ticket" message={t('invites.signInFirst')} />;
}
