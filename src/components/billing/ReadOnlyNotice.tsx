import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { Pet } from '@/network/generated';

interface ReadOnlyNoticeProps {
  pet: Pet;
}

/** Says why an album is read-only. Renders nothing for a writable album or a demo. */
export function ReadOnlyNotice({ pet }: ReadOnlyNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const reason = pet.readOnlyReason;
  if (reason === null || reason === 'demo') {
    return null;
  }
  const keepAction = { label: t('billing.keep.title'), onPress: () => router.navigate('/keep') };
  return (
    <Notice
      icon="lock-closed"
      tone="warning"
      message={t(`billing.readOnly.${reason}`)}
      action={reason === 'own_plan' ? keepAction : undefined}
    />
  );
}
