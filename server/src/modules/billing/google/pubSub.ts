import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../../http/errors.ts';

interface PushIdentity {
  keySet: JWTVerifyGetKey;
  audience: string;
  email: string;
}

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Google signs a token for any customer's service account, so the email must match too. */
export async function authenticatePush(
  authorizationHeader: string | undefined,
  { keySet, audience, email }: PushIdentity,
): Promise<void> {
  const token = authorizationHeader?.replace(/^Bearer /, '') ?? '';
  try {
    const { payload } = await jwtVerify(token, keySet, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience,
    });
    z.object({ email: z.literal(email), email_verified: z.literal(true) }).parse(payload);
  } catch (error) {
    throw new ApiError('unauthenticated', 'Authorization header holds no valid Pub/Sub token', {
      cause: error,
    });
  }
}

/** Returns undefined for a notification about no subscription, such as the console's test. */
export function readPurchaseToken(base64Data: string): string | undefined {
  try {
    const json: unknown = JSON.parse(Buffer.from(base64Data, 'base64').toString());
    const notification = developerNotificationSchema.parse(json);
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event?.purchaseToken;
  } catch (error) {
    throw new ApiError('invalid_request', 'message.data is not a DeveloperNotification', {
      cause: error,
    });
  }
}
