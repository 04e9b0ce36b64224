import { focusManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Entitlement } from '@/network/generated';
import {
  getAccountOptions,
  getEntitlementOptions,
} from '@/network/generated/@tanstack/react-query.gen';
import type { StoreProduct } from '@/platform/Billing';
import { usePlatformServices } from '@/platform/PlatformServices';
import { queryClient } from '@/query/queryClient';
import {
  purchaseMembership,
  resendPurchase,
  restoreMembership,
  type CheckoutOutcome,
} from '@/services/purchases';

import type { Mutation } from './mutation';

type CheckoutRequest = { action: 'purchase'; productId: string } | { action: 'restore' };

export type Checkout = Mutation<CheckoutRequest, CheckoutOutcome>;

export function useEntitlementQuery(): UseQueryResult<Entitlement | null> {
  return useQuery({
    ...getEntitlementOptions(),
    select: ({ entitlement }) => entitlement,
    // The user can cancel in the store and be back within seconds.
    staleTime: 0,
  });
}

/** Fails when the store is unreachable, and when it sells nothing to this phone. */
export function useMemberProductQuery(): UseQueryResult<StoreProduct> {
  const { billing } = usePlatformServices();
  return useQuery({
    queryKey: ['memberProduct'],
    async queryFn() {
      const [product] = await billing.getProducts();
      if (!product) {
        throw new Error('Billing.getProducts returned 0 products');
      }
      return product;
    },
  });
}

/** One mutation for Purchase and Restore, so that only the latest attempt has an outcome. */
export function useCheckout(): Checkout {
  const { billing } = usePlatformServices();
  return useMutation({
    mutationFn: (request) =>
      request.action === 'purchase'
        ? purchaseMembership(billing, request.productId)
        : restoreMembership(billing),
    meta: { skipsErrorToast: true },
  });
}

/** Resends at launch, and for a free account on each return, when a pending payment may be done. */
export function usePurchaseResend(): void {
  const { billing } = usePlatformServices();
  useEffect(() => {
    void resendPurchase(billing);
    return focusManager.subscribe((isFocused) => {
      if (isFocused && queryClient.getQueryData(getAccountOptions().queryKey)?.plan !== 'member') {
        void resendPurchase(billing);
      }
    });
  }, [billing]);
}
