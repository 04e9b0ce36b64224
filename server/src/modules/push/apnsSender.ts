import type { Provider, ProviderOptions } from '@parse/node-apn';

import { handleGatewayFailure, type PushSender } from './pushSender.ts';

const UNREGISTERED_STATUS = 410;

export function createApnsSender(bundleId: string, providerOptions: ProviderOptions): PushSender {
  let provider: Provider | undefined;
  return {
    async send(token, { title, body, badgeCount, data }) {
      // Loaded on first use, which keeps it out of start-up time and idle memory.
      const apn = await import('@parse/node-apn');
      // The library retries without a delay. The job retries with backoff instead.
      provider ??= new apn.Provider({ ...providerOptions, connectionRetryLimit: 0 });

      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        // A retry replaces a delivered copy.
        collapseId: data.notificationId,
        threadId: data.petId,
        alert: { title, body },
        badge: badgeCount,
        sound: 'default',
        // expo-notifications reads a remote notification's data from the `body` key.
        payload: { body: data },
      });
      const { failed } = await provider.send(notification, token);
      const [failure] = failed;
      if (!failure) {
        return { status: 'sent' };
      }
      if (failure.error || failure.status === undefined) {
        throw new Error('APNs request failed', { cause: failure.error });
      }
      return failure.status === UNREGISTERED_STATUS
        ? { status: 'unregistered' }
        : handleGatewayFailure(failure.status, failure.response?.reason);
    },
  };
}
