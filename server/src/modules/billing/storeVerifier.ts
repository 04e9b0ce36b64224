import type { Store } from '../../db/schema/entitlements.ts';

/** One paid period of a subscription. */
export interface PeriodReport {
  productId: string;
  /** False when the store has withdrawn the period or has not been paid for it. */
  active: boolean;
  purchasedAt: Date;
  expiresAt: Date | null;
  periodReportedAt: Date;
}

/** What happens when the current period ends. */
export interface RenewalReport {
  willRenew: boolean;
  graceExpiresAt: Date | null;
  renewalReportedAt: Date;
}

/** A store's verified statement about one subscription. */
export interface SubscriptionReport {
  subscriptionId: string;
  period: PeriodReport;
  /** Absent from Apple's receipts, which describe one transaction only. */
  renewal?: RenewalReport;
  /** Google issues a new id when a user subscribes again, and names the previous one. */
  replacedSubscriptionId?: string;
  needsAcknowledgement?: boolean;
}

export interface StoreNotification {
  payload: string;
  authorizationHeader?: string;
}

/**
 * Both verify methods throw for data that is not from the store. They return null for data that
 * describes no purchase of the member product in an accepted environment.
 */
export interface StoreVerifier {
  verifyReceipt(receipt: string, now: Date): Promise<SubscriptionReport | null>;
  verifyNotification(
    notification: StoreNotification,
    now: Date,
  ): Promise<SubscriptionReport | null>;
  /** Required of a store whose reports set `needsAcknowledgement`. Idempotent. */
  acknowledgePurchase?(subscriptionId: string): Promise<void>;
}

/** A store without settings has no verifier. */
export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;
