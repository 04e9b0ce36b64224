import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import type { Checkout } from '@/hooks/billing';

const OUTCOME_STYLES = {
  cancelled: { icon: 'information-circle', tone: 'primary' },
  nothingToRestore: { icon: 'information-circle', tone: 'primary' },
  pending: { icon: 'time', tone: 'warning' },
  unconfirmed: { icon: 'time', tone: 'warning' },
} as const;

interface CheckoutNoticeProps {
  checkout: Checkout;
}

/** Says why the latest Purchase or Restore did not end in a membership. */
export function CheckoutNotice({ checkout }: CheckoutNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (checkout.isError) {
    const message = t(`billing.storeFailures.${checkout.variables.action}`);
    return <ErrorNotice error={checkout.error} platformErrorMessage={message} />;
  }
  const outcome = checkout.data;
  if (outcome === undefined || outcome === 'purchased' || outcome === 'restored') {
    return null;
  }
  return <Notice {...OUTCOME_STYLES[outcome]} message={t(`billing.outcomes.${outcome}`)} />;
}
