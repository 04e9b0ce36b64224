import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DashedCard } from '@/components/common/DashedCard';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { SuspensionNotice } from '@/components/common/SuspensionNotice';
import type { Account } from '@/network/generated';

interface PetLimitCardProps {
  account: Account;
}

/** Says why the account cannot add a pet, and offers the upgrade if that helps. */
export function PetLimitCard({ account }: PetLimitCardProps): ReactElement {
  const { t } = useTranslation();
  const limitText = t('pets.limit', { count: account.limits.ownPetCount });
  if (account.isSuspended) {
    return <SuspensionNotice />;
  }
  if (account.plan === 'member') {
    return <Notice icon="paw" message={limitText} />;
  }
  return (
    <DashedCard onPress={() => router.navigate('/paywall')}>
      <Row icon="sparkles-outline" title={t('pets.upgradeTitle')} subtitle={limitText} />
    </DashedCard>
  );
}
