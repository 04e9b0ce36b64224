import type { ReactElement } from 'react';

import { SuspensionNotice } from '@/components/common/SuspensionNotice';
import { useCheckout } from '@/hooks/billing';
import type { Account } from '@/network/generated';

import { CheckoutActions } from './CheckoutActions';
import { MembershipActions } from './MembershipActions';

interface PaywallActionsProps {
  account?: Account;
}

export function PaywallActions({ account }: PaywallActionsProps): ReactElement {
  // The account becomes a member before the checkout settles, so the mutation lives above both views.
  const checkout = useCheckout();

  if (account?.plan === 'member' && !checkout.isPending) {
    return <MembershipActions />;
  }
  if (account?.isSuspended) {
    return <SuspensionNotice />;
  }
  return <CheckoutActions checkout={checkout} />;
}
