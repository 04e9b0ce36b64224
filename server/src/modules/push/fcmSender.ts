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
    priority: 'HIGH',
    notification: { channel_id: ANDROID_CHANNEL_ID, tag: data.notificationId },
  };
  return JSON.stringify({ message: { token, notification: { title, body }, data, android } });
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
      const responseBody: unknown = await response.json();
      if (response.ok) {
        return { status: 'sent' };
      }
      const { error } = errorResponseSchema.parse(responseBody);
      return error.details.some(({ errorCode }) => errorCode === 'UNREGISTERED')
        ? { status: 'unregistered' }
        : handleGatewayFailure(response.status, error.status);
    },
  };
}
