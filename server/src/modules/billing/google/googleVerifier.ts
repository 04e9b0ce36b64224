import { createRemoteJWKSet } from 'jose';

import { ApiError } from '../../../http/errors.ts';
import type { StoreVerifier, SubscriptionReport } from '../storeVerifier.ts';
import { createPlayApi, type PlayApiSettings, type PlaySubscription } from './playApi.ts';
import { authenticatePush, readPurchaseToken } from './pubSub.ts';

interface GoogleSettings extends PlayApiSettings {
  productId: string;
  acceptsTestPurchases: boolean;
  /** The push endpoint, which is also Pub/Sub's default token audience. */
  notificationUrl: string;
  keySetUrl: string;
}

const GRACE_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
const ENTITLED_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED', GRACE_STATE];

function isEntitled({ subscriptionState }: PlaySubscription): boolean {
  return ENTITLED_STATES.includes(subscriptionState);
}

function needsAcknowledgement(subscription: PlaySubscription): boolean {
  return (
    isEntitled(subscription) &&
    subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
  );
}

function createSubscriptionReport(
  { productId, acceptsTestPurchases }: GoogleSettings,
  purchaseToken: string,
  subscription: PlaySubscription,
  now: Date,
): SubscriptionReport | null {
  const lineItem = subscription.lineItems.find((item) => item.productId === productId);
  if (!lineItem || (subscription.testPurchase && !acceptsTestPurchases)) {
    return null;
  }
  const expiresAt = lineItem.expiryTime ?? null;
  return {
    subscriptionId: purchaseToken,
    replacedSubscriptionId:
      subscription.linkedPurchaseToken ??
      subscription.outOfAppPurchaseContext?.expiredPurchaseToken,
    needsAcknowledgement: needsAcknowledgement(subscription),
    period: {
      productId,
      active: isEntitled(subscription),
      // A pending purchase has no start time. It must sort before the purchase that it becomes.
      purchasedAt: subscription.startTime ?? new Date(0),
      expiresAt,
      periodReportedAt: now,
    },
    renewal: {
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      // Google moves expiryTime to the end of the grace period.
      graceExpiresAt: subscription.subscriptionState === GRACE_STATE ? expiresAt : null,
      renewalReportedAt: now,
    },
  };
}

/** Google's receipts and notifications only name a subscription, so each one is looked up. */
export function createGoogleVerifier(settings: GoogleSettings): StoreVerifier {
  const playApi = createPlayApi(settings);
  const pushIdentity = {
    keySet: createRemoteJWKSet(new URL(settings.keySetUrl)),
    audience: settings.notificationUrl,
    email: settings.serviceAccount.client_email,
  };

  async function findReport(purchaseToken: string, now: Date): Promise<SubscriptionReport | null> {
    const subscription = await playApi.findSubscription(purchaseToken).catch((error: unknown) => {
      throw new ApiError('service_unavailable', 'Google Play lookup failed', { cause: error });
    });
    return subscription && createSubscriptionReport(settings, purchaseToken, subscription, now);
  }

  return {
    verifyReceipt: findReport,

    async verifyNotification({ payload, authorizationHeader }, now) {
      await authenticatePush(authorizationHeader, pushIdentity);
      const purchaseToken = readPurchaseToken(payload);
      return purchaseToken === undefined ? null : findReport(purchaseToken, now);
    },

    async acknowledgePurchase(purchaseToken) {
      const subscription = await playApi.findSubscription(purchaseToken);
      if (subscription && needsAcknowledgement(subscription)) {
        await playApi.acknowledgeSubscription(settings.productId, purchaseToken);
      }
    },
  };
}
