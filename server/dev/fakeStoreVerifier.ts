import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { ApiError } from '../src/http/errors.ts';
import type { StoreVerifier, SubscriptionReport } from '../src/modules/billing/storeVerifier.ts';

const PERIOD_DAYS = 30;
const RECEIPT_PATTERN = /^fake:(?<purchasedAtMs>\d{13}):[\w-]{36}$/;

export function createFakeReceipt(purchasedAt: Date): string {
  return `fake:${purchasedAt.getTime()}:${randomUUID()}`;
}

function readFakeReceipt(receipt: string): SubscriptionReport | null {
  const fields = RECEIPT_PATTERN.exec(receipt)?.groups;
  if (!fields) {
    return null;
  }
  const purchasedAt = new Date(Number(fields.purchasedAtMs));
  return {
    subscriptionId: receipt,
    period: {
      productId: 'development',
      active: true,
      purchasedAt,
      expiresAt: addDays(purchasedAt, PERIOD_DAYS),
      periodReportedAt: purchasedAt,
    },
  };
}

/** Accepts the fake store's receipts, each for one period that does not renew. */
export const fakeStoreVerifier: StoreVerifier = {
  verifyReceipt: (receipt) => Promise.resolve(readFakeReceipt(receipt)),
  verifyNotification: () =>
    Promise.reject(new ApiError('store_not_configured', 'the fake store sends no notifications')),
};
