import { API_URL } from '@/config/apiUrl';
import type { Push, PushMessage } from '@/platform/Push';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

const POLL_INTERVAL_MS = 1500;

export interface DeliveredPush {
  title: string;
  body: string;
  data: PushMessage;
}

/** Stands in for APNs and FCM: while registered, it polls the server's fake push sender. */
export function createFakePushGateway(
  onDelivery: (push: DeliveredPush) => void,
): Pick<Push, 'register' | 'unregister'> {
  const token = randomUUID();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function pollMessages(): Promise<void> {
    const { data } = await axios
      .post<{ items: DeliveredPush[] }>(`${API_URL}/dev/push-deliveries`, { token })
      // The development server restarts on every edit.
      .catch(() => ({ data: { items: [] } }));
    data.items.forEach(onDelivery);
  }

  return {
    async register() {
      pollTimer ??= setInterval(() => void pollMessages(), POLL_INTERVAL_MS);
      return { platform: 'ios', token };
    },
    async unregister() {
      clearInterval(pollTimer);
      pollTimer = undefined;
    },
  };
}
