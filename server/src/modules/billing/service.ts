import { and, eq, isNotNull } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { entitlements, type Store } from '../../db/schema/entitlements.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { acknowledgePurchaseJob } from './jobs.ts';
import {
  assignSubscription,
  findCurrentEntitlement,
  hasSubscriptionKey,
  saveSubscriptionReport,
} from './repository.ts';
import type { Entitlement, PurchaseInput } from './schemas.ts';
import type { StoreNotification, SubscriptionReport } from './storeVerifier.ts';
import { getStoreVerifier } from './verifiers.ts';

/** Each Google receipt costs one call from the daily quota that all users share. */
const VERIFICATION_RATE_LIMIT: RateLimit = {
  name: 'purchase_verifications',
  maxCount: 100,
  windowSeconds: 60 * 60,
};

/** A purchase that reached no account stays unacknowledged, so that the store refunds it. */
async function enqueueAcknowledgement(
  tx: Transaction,
  store: Store,
  { subscriptionId, needsAcknowledgement }: SubscriptionReport,
): Promise<void> {
  const key = { store, subscriptionId };
  const isAssigned = and(hasSubscriptionKey(key), isNotNull(entitlements.userId));
  if (needsAcknowledgement && (await tx.$count(entitlements, isAssigned)) > 0) {
    await enqueueJob(tx, acknowledgePurchaseJob, key);
  }
}

export function getEntitlement(
  { db, clock }: AppContext,
  userId: string,
): Promise<Entitlement | null> {
  return findCurrentEntitlement(db, eq(entitlements.userId, userId), clock.now());
}

/** Returns the entitlement that the receipt gives, or null if its subscription is not current. */
export async function verifyPurchase(
  context: AppContext,
  userId: string,
  { store, receipt, allowsTransfer }: PurchaseInput,
): Promise<Entitlement | null> {
  await consumeRateLimit(context, VERIFICATION_RATE_LIMIT, userId);
  const now = context.clock.now();
  const report = await getStoreVerifier(context, store).verifyReceipt(receipt, now);
  if (!report) {
    throw new ApiError(
      'invalid_receipt',
      `receipt is not a purchase of the member product in store ${store}`,
    );
  }
  const key = { store, subscriptionId: report.subscriptionId };
  return context.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await saveSubscriptionReport(tx, store, report);
    if (!(await assignSubscription(tx, key, { userId, allowsTransfer }))) {
      throw new ApiError(
        'subscription_in_use',
        'subscription belongs to another account and allowsTransfer is false',
      );
    }
    await enqueueAcknowledgement(tx, store, report);
    return findCurrentEntitlement(tx, hasSubscriptionKey(key), now);
  });
}

export async function handleStoreNotification(
  context: AppContext,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const verifier = getStoreVerifier(context, store);
  const report = await verifier.verifyNotification(notification, context.clock.now());
  if (!report) {
    return;
  }
  await context.db.transaction(async (tx) => {
    await saveSubscriptionReport(tx, store, report);
    await enqueueAcknowledgement(tx, store, report);
  });
}
