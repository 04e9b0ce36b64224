import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { LegalLinks } from '@/components/common/LegalLinks';
import { Notice } from '@/components/common/Notice';
import { VStack } from '@/components/common/stacks';
import { useEntitlementQuery } from '@/hooks/billing';
import { formatDate } from '@/i18n/formatters';
import { openSubscriptionManagement } from '@/services/externalLinks';

const STATUS_STYLES = {
  renewing: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'calendar', tone: 'primary' },
  grace: { icon: 'card', tone: 'warning' },
} as const;

export function MembershipActions(): ReactElement {
  const { t } = useTranslation();
  const { data: entitlement } = useEntitlementQuery();
  return (
    <VStack $gap="sm">
      {entitlement?.expiresAt ? (
        <Notice
          {...STATUS_STYLES[entitlement.status]}
          message={t(`billing.statuses.${entitlement.status}`, {
            date: formatDate(entitlement.expiresAt, 'long'),
          })}
        />
      ) : null}
      <Button
        label={t('billing.paywall.manage')}
        icon="open-outline"
        onPress={() => openSubscriptionManagement(entitlement?.store)}
      />
      <LegalLinks note={t('billing.paywall.manageNote')} />
    </VStack>
  );
}
