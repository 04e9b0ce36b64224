import { z } from 'zod';

import { createAccessTokenProvider, type ServiceAccount } from '../../../googleServiceAccount.ts';

export interface PlayApiSettings {
  apiUrl: string;
  packageName: string;
  serviceAccount: ServiceAccount;
}

interface PlayApi {
  /** Returns null if Google does not know the token, or dropped it 60 days after expiry. */
  findSubscription(purchaseToken: string): Promise<PlaySubscription | null>;
  acknowledgeSubscription(productId: string, purchaseToken: string): Promise<void>;
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** The fields of SubscriptionPurchaseV2 that decide an entitlement. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
  testPurchase: z.object({}).nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export type PlaySubscription = z.infer<typeof subscriptionSchema>;

async function assertSuccess(response: Response): Promise<void> {
  if (!response.ok) {
    const body = await response.text();
    throw new Error(`Google Play Developer API responded with status ${response.status}: ${body}`);
  }
}

export function createPlayApi({ apiUrl, packageName, serviceAccount }: PlayApiSettings): PlayApi {
  const getAccessToken = createAccessTokenProvider(serviceAccount, OAUTH_SCOPE);

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    async findSubscription(purchaseToken) {
      const token = encodeURIComponent(purchaseToken);
      const response = await sendRequest('GET', `subscriptionsv2/tokens/${token}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
        return null;
      }
      await assertSuccess(response);
      return subscriptionSchema.parse(await response.json());
    },

    async acknowledgeSubscription(productId, purchaseToken) {
      const token = encodeURIComponent(purchaseToken);
      await assertSuccess(
        await sendRequest('POST', `subscriptions/${productId}/tokens/${token}:acknowledge`),
      );
    },
  };
}
