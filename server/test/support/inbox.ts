import { randomUUID } from 'node:crypto';

import {
  createNotification,
  type NotificationEvent,
} from '../../src/modules/notifications/createNotification.ts';
import type { Notification } from '../../src/modules/notifications/schemas.ts';
import type { TestUser } from './factories.ts';
import { testContext } from './testServer.ts';

export async function createTestNotification(
  user: TestUser,
  event: NotificationEvent = { type: 'export_ready' },
) {
  await testContext.db.transaction((tx) => createNotification(tx, user.id, event));
}

export async function listInbox(
  user: TestUser,
  type?: Notification['type'],
): Promise<Notification[]> {
  const response = await user.get('/notifications').expect(200);
  return response.body.items.filter((item: Notification) => !type || item.type === type);
}

export async function registerDevice(user: TestUser, token: string = randomUUID()) {
  await user.put('/me/push-token').send({ platform: 'ios', token }).expect(204);
  return token;
}
