import type { PushMessage, PushSender } from '../src/modules/push/pushSender.ts';

export interface FakePushSender extends PushSender {
  /** Returns and removes the messages that wait for this device, oldest first. */
  takeMessages(token: string): PushMessage[];
}

/** Stands in for APNs and FCM. The app's fake `Push` polls for the queued messages. */
export function createFakePushSender(): FakePushSender {
  const queues = new Map<string, PushMessage[]>();
  return {
    send(token, message) {
      queues.set(token, [...(queues.get(token) ?? []), message]);
      return Promise.resolve({ status: 'sent' });
    },
    takeMessages(token) {
      const messages = queues.get(token) ?? [];
      queues.delete(token);
      return messages;
    },
  };
}
