import type { NotificationType } from '../../db/schema/notifications.ts';
import type { PushPlatform } from '../../db/schema/push.ts';

/** Everything that Apple or Google can read. It never holds a caption, a note or a URL. */
export interface PushMessage {
  title: string;
  body: string;
  badgeCount: number;
  data: { notificationId: string; type: NotificationType; petId?: string; photoId?: string };
}

export type PushResult =
  { status: 'sent' | 'unregistered' } | { status: 'rejected'; reason: string };

export interface PushSender {
  /** Throws if the same request can succeed later. */
  send(token: string, message: PushMessage): Promise<PushResult>;
}

/** A platform without credentials has no sender. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** Returns a gateway's permanent refusal as a result, and throws for a transient one. */
export function handleGatewayFailure(httpStatus: number, gatewayReason = 'no reason'): PushResult {
  const reason = `push gateway responded with status ${httpStatus} (${gatewayReason})`;
  if (httpStatus >= 500 || TRANSIENT_CLIENT_STATUSES.includes(httpStatus)) {
    throw new Error(reason);
  }
  return { status: 'rejected', reason };
}
