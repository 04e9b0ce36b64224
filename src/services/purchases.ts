import { getErrorCode, isTransientError } from '@/network/errors';
import { verifyPurchase } from '@/network/generated';
import { getAccountOptions } from '@/network/generated/@tanstack/react-query.gen';
import type { Billing, StoreEntitlement } from '@/platform/Billing';
import { queryClient } from '@/query/queryClient';

/** `unconfirmed`: the store took the payment, and the server has not verified it yet. */
export type CheckoutOutcome =
  'purchased' | 'restored' | 'cancelled' | 'pending' | 'unconfirmed' | 'nothingToRestore';

/** Returns whether the subscription is current. The plan affects every query's limits. */
async function claimSubscription(entitlement: StoreEntitlement): Promise<boolean> {
  const { data } = await verifyPurchase({ body: { ...entitlement, allowsTransfer: true } });
  await queryClient.invalidateQueries();
  return data.entitlement !== null;
}

export async function purchaseMembership(
  billing: Billing,
  productId: string,
): Promise<CheckoutOutcome> {
  const result = await billing.purchase(productId);
  if (result.status !== 'purchased') {
    return result.status;
  }
  try {
    return (await claimSubscription(result.entitlement)) ? 'purchased' : 'unconfirmed';
  } catch (error) {
    if (isTransientError(error)) {
      return 'unconfirmed';
    }
    throw error;
  }
}

export async function restoreMembership(billing: Billing): Promise<CheckoutOutcome> {
  const entitlement = await billing.restore();
  return entitlement && (await claimSubscription(entitlement)) ? 'restored' : 'nothingToRestore';
}

/** Sends the phone's subscription in case the server missed it. Never takes it from another account. */
export async function resendPurchase(billing: Billing): Promise<void> {
  try {
    const entitlement = await billing.getEntitlement();
    if (!entitlement) {
      return;
    }
    const { data } = await verifyPurchase({ body: { ...entitlement, allowsTransfer: false } });
    const { plan: cachedPlan } = await queryClient.query({
      ...getAccountOptions(),
      staleTime: 'static',
    });
    if (data.entitlement && cachedPlan === 'free') {
      await queryClient.invalidateQueries();
    }
  } catch (error) {
    // A background request shows no error. The next launch retries it.
    if (getErrorCode(error) !== 'subscription_in_use' && !isTransientError(error)) {
      console.warn('failed to resend the store purchase', error);
    }
  }
}
