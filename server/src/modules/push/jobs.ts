import { and, eq, inArray } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { notifications, type NotificationType } from '../../db/schema/notifications.ts';
import { pushTokens } from '../../db/schema/push.ts';
import { sessions } from '../../db/schema/sessions.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { countUnreadNotifications, findNotifications } from '../notifications/repository.ts';
import { createPushMessage } from './pushMessage.ts';
import type { PushMessage } from './pushSender.ts';
import type { PushPreferences } from './schemas.ts';
import { getPushPreferences } from './service.ts';

/** With the job runner's backoff, the last attempt comes after about half an hour. */
const MAX_ATTEMPTS = 8;

const PUSH_KINDS: Record<NotificationType, keyof PushPreferences> = {
  photos_added: 'newPhotos',
  contribution_pending: 'contributions',
  caption_changed: 'contributions',
  contribution_approved: 'reviewResults',
  contribution_rejected: 'reviewResults',
  invite_accepted: 'seats',
  invite_declined: 'seats',
  seat_revoked: 'seats',
  photo_under_review: 'reports',
  report_upheld: 'reports',
  report_dismissed: 'reports',
  export_ready: 'exports',
};

/** Returns null if the notification is read, has left the inbox or is of a kind switched off. */
async function findDeliverableMessage(
  context: AppContext,
  user: Pick<UserRow, 'id' | 'locale'>,
  notificationId: string,
): Promise<PushMessage | null> {
  const where = eq(notifications.id, notificationId);
  const [notification] = await findNotifications(context, user.id, { where, limit: 1 });
  const preferences = await getPushPreferences(context, user.id);
  if (!notification || notification.isRead || !preferences[PUSH_KINDS[notification.type]]) {
    return null;
  }
  const unreadCount = await countUnreadNotifications(context, user.id);
  return createPushMessage(notification, user.locale, unreadCount);
}

/** One job per device, so that a retry repeats nothing on the user's other devices. */
export const sendPushJob: Job<{ notificationId: string; sessionId: string }> = {
  name: 'send_push',
  async run(context, { notificationId, sessionId }) {
    const { db, logger, pushSenders } = context;
    const isSessionToken = eq(pushTokens.sessionId, sessionId);
    const [device] = await db
      .select({
        platform: pushTokens.platform,
        token: pushTokens.token,
        user: { id: users.id, locale: users.locale },
      })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(isSessionToken);
    const message = device && (await findDeliverableMessage(context, device.user, notificationId));
    if (!message) {
      return;
    }

    const result = await pushSenders[device.platform]?.send(device.token, message);
    if (result?.status === 'unregistered') {
      await db.delete(pushTokens).where(and(isSessionToken, eq(pushTokens.token, device.token)));
    } else if (result?.status === 'rejected') {
      logger.error({ platform: device.platform }, result.reason);
    }
  },
};

export const fanOutPushJob: Job<{ notificationIds: string[] }> = {
  name: 'fan_out_push',
  async run({ db, pushSenders }, { notificationIds }) {
    const deliveries = await db
      .select({
        notificationId: notifications.id,
        sessionId: sessions.id,
        platform: pushTokens.platform,
      })
      .from(notifications)
      .innerJoin(sessions, eq(sessions.userId, notifications.userId))
      .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
      .where(inArray(notifications.id, notificationIds));
    for (const { platform, ...payload } of deliveries) {
      if (pushSenders[platform]) {
        await enqueueJob(db, sendPushJob, payload, { maxAttempts: MAX_ATTEMPTS });
      }
    }
  },
};
