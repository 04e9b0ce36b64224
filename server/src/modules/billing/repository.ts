/**
 * The period and the renewal state each keep the report that the store dated latest,
 * so any order and any repetition of the same reports leaves the same row.
 */
import { and, desc, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';

import { getSingleRow, type Executor, type Transaction } from '../../db/database.ts';
import { entitlements, type EntitlementRow, type Store } from '../../db/schema/entitlements.ts';
import { isEntitlementCurrent } from '../plans/plan.ts';
import type { Entitlement } from './schemas.ts';
import type { PeriodReport, RenewalReport, SubscriptionReport } from './storeVerifier.ts';

export type SubscriptionKey = Pick<EntitlementRow, 'store' | 'subscriptionId'>;

export function hasSubscriptionKey({ store, subscriptionId }: SubscriptionKey): SQL | undefined {
  return and(eq(entitlements.store, store), eq(entitlements.subscriptionId, subscriptionId));
}

/** A later period wins over a later report, so a refund of last month leaves this month paid. */
async function savePeriod(
  tx: Transaction,
  key: SubscriptionKey,
  period: PeriodReport,
): Promise<void> {
  await tx
    .insert(entitlements)
    .values({ ...key, ...period })
    .onConflictDoUpdate({
      target: [entitlements.store, entitlements.subscriptionId],
      set: period,
      setWhere: sql`(${entitlements.purchasedAt}, ${entitlements.periodReportedAt})
        < (${period.purchasedAt}, ${period.periodReportedAt})`,
    });
}

async function saveRenewal(
  tx: Transaction,
  key: SubscriptionKey,
  renewal: RenewalReport,
): Promise<void> {
  const isOutdated = or(
    isNull(entitlements.renewalReportedAt),
    lt(entitlements.renewalReportedAt, renewal.renewalReportedAt),
  );
  await tx
    .update(entitlements)
    .set(renewal)
    .where(and(hasSubscriptionKey(key), isOutdated));
}

/** Returns false if another account has the subscription and `allowsTransfer` is false. */
export async function assignSubscription(
  tx: Transaction,
  key: SubscriptionKey,
  { userId, allowsTransfer }: { userId: string; allowsTransfer: boolean },
): Promise<boolean> {
  const isAvailable = or(isNull(entitlements.userId), eq(entitlements.userId, userId));
  const { rowCount } = await tx
    .update(entitlements)
    .set({ userId })
    .where(and(hasSubscriptionKey(key), allowsTransfer ? undefined : isAvailable));
  return rowCount === 1;
}

/** Ends the replaced subscription where `period` starts, and passes its account on to `key`. */
async function replaceSubscription(
  tx: Transaction,
  replacedKey: SubscriptionKey,
  key: SubscriptionKey,
  period: PeriodReport,
): Promise<void> {
  await savePeriod(tx, replacedKey, { ...period, active: false });
  const { userId } = await tx
    .select()
    .from(entitlements)
    .where(hasSubscriptionKey(replacedKey))
    .then(getSingleRow);
  if (userId !== null) {
    await assignSubscription(tx, key, { userId, allowsTransfer: false });
  }
}

export async function saveSubscriptionReport(
  tx: Transaction,
  store: Store,
  { subscriptionId, period, renewal, replacedSubscriptionId }: SubscriptionReport,
): Promise<void> {
  const key = { store, subscriptionId };
  await savePeriod(tx, key, period);
  if (renewal) {
    await saveRenewal(tx, key, renewal);
  }
  if (replacedSubscriptionId !== undefined && period.active) {
    await replaceSubscription(tx, { store, subscriptionId: replacedSubscriptionId }, key, period);
  }
}

function serializeEntitlement(row: EntitlementRow): Entitlement {
  const { store, productId, expiresAt, graceExpiresAt } = row;
  // A paid period that outlasts the grace period means that the payment has recovered.
  if (expiresAt !== null && graceExpiresAt !== null && graceExpiresAt >= expiresAt) {
    return { store, productId, status: 'grace', expiresAt: graceExpiresAt.toISOString() };
  }
  return {
    store,
    productId,
    status: row.willRenew ? 'renewing' : 'cancelled',
    expiresAt: expiresAt?.toISOString() ?? null,
  };
}

/** Of the current entitlements that match `condition`, returns the one that lasts longest. */
export async function findCurrentEntitlement(
  db: Executor,
  condition: SQL | undefined,
  now: Date,
): Promise<Entitlement | null> {
  const [row] = await db
    .select()
    .from(entitlements)
    .where(and(condition, isEntitlementCurrent(now)))
    .orderBy(desc(entitlements.expiresAt))
    .limit(1);
  return row ? serializeEntitlement(row) : null;
}
