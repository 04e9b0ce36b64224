import { z } from 'zod';

import { createAccessTokenProvider, type ServiceAccount } from '../../googleServiceAccount.ts';
import { handleGatewayFailure, type PushMessage, type PushSender } from './pushSender.ts';

const REQUEST_TIMEOUT_MS = 10_000;
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** The channel that the app creates. */
const ANDROID_CHANNEL_ID = 'default';

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function createRequestBody(token: string, { title, body, data }: PushMessage): string {
  // With the same tag, a retry replaces a delivered copy.
  const android = {
    priority: 'high',
    notification: { channel_id: ANDROID_CHANNEL_ID, tag: data.notificationId },
  };
  return JSON.stringify({ message: { token, notification: { title, body }, data, android } });
}

/** FCM's own code, such as SENDER_ID_MISMATCH, says more than the status PERMISSION_DENIED. */
function findErrorCode(responseBody: unknown): string | undefined {
  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  return error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
}

export function createFcmSender(gatewayUrl: string, account: ServiceAccount): PushSender {
  const getAccessToken = createAccessTokenProvider(account, FCM_SCOPE);
  return {
    async send(token, message) {
      const response = await fetch(
        `${gatewayUrl}/v1/projects/${account.project_id}/messages:send`,
        {
          method: 'POST',
          headers: {
            Authorization: `Bearer ${await getAccessToken()}`,
            'Content-Type': 'application/json',
          },
          body: createRequestBody(token, message),
          signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        },
      );
      // Google's front end can respond with an HTML error page.
      const responseBody: unknown = await response.json().catch(() => null);
      if (response.ok) {
        return { status: 'sent' };
      }
      const errorCode = findErrorCode(responseBody);
      return errorCode === 'UNREGISTERED'
        ? { status: 'unregistered' }
        : handleGatewayFailure(response.status, errorCode);
    },
  };
}
