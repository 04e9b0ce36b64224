import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { LegalLinks } from '@/components/common/LegalLinks';
import { Notice } from '@/components/common/Notice';
import { VStack } from '@/components/common/stacks';
import { useMemberProductQuery, type Checkout } from '@/hooks/billing';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StoreProduct } from '@/platform/Billing';
import { goBack } from '@/services/navigation';
import type { CheckoutOutcome } from '@/services/purchases';
import { showToast } from '@/services/toasts';

import { CheckoutNotice } from './CheckoutNotice';

interface CheckoutActionsProps {
  checkout: Checkout;
}

export function CheckoutActions({ checkout }: CheckoutActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: product, isLoading, isLoadingError, refetch } = useMemberProductQuery();
  const pendingAction = checkout.isPending ? checkout.variables.action : null;

  function finishCheckout(outcome: CheckoutOutcome): void {
    if (outcome === 'purchased' || outcome === 'restored') {
      showToast(t(`billing.outcomes.${outcome}`));
      goBack();
    }
  }

  function startPurchase(): void {
    if (product) {
      checkout.mutate({ action: 'purchase', productId: product.id }, { onSuccess: finishCheckout });
    }
  }

  function reloadProduct(): void {
    checkout.reset();
    void refetch();
  }

  function formatPrice({ displayPrice, period }: StoreProduct): string {
    return t(`billing.prices.${period.unit}`, { price: displayPrice, count: period.count });
  }

  const price = product && formatPrice(product);
  return (
    <VStack $gap="xs">
      <CheckoutNotice checkout={checkout} />
      {isLoadingError && checkout.isIdle && (
        <Notice icon="storefront" tone="warning" message={t('billing.paywall.storeUnavailable')} />
      )}
      {isLoadingError ? (
        <Button label={t('common.retry')} onPress={reloadProduct} />
      ) : (
        <Button
          label={price ? t('billing.paywall.purchaseAt', { price }) : t('billing.paywall.purchase')}
          isBusy={isLoading || pendingAction === 'purchase'}
          isDisabled={!isOnline || pendingAction === 'restore'}
          onPress={startPurchase}
        />
      )}
      <LegalLinks note={t('billing.paywall.renewalTerms')}>
        <Button
          label={t('billing.paywall.restore')}
          variant="text"
          shape="compact"
          isBusy={pendingAction === 'restore'}
          isDisabled={!isOnline || pendingAction === 'purchase'}
          onPress={() => checkout.mutate({ action: 'restore' }, { onSuccess: finishCheckout })}
        />
      </LegalLinks>
    </VStack>
  );
}
