import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useCheckout } from '@/hooks/billing';
import type { Account } from '@/network/generated';

import { CheckoutActions } from './CheckoutActions';
import { MembershipActions } from './MembershipActions';

interface PaywallActionsProps {
  account?: Account;
}

export function PaywallActions({ account }: PaywallActionsProps): ReactElement {
  const { t } = useTranslation();
  // The account becomes a member before the checkout settles, so the mutation lives above both views.
  const checkout = useCheckout();

  if (account?.plan === 'member' && !checkout.isPending) {
    return <MembershipActions />;
  }
  if (account?.isSuspended) {
    return <Notice icon="lock-closed" tone="warning" message={t('errors.account_suspended')} />;
  }
  return <CheckoutActions checkout={checkout} />;
}
