import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { countUnreadNotifications } from './repository.ts';
import {
  notificationPageQuerySchema,
  notificationPageSchema,
  unreadCountSchema,
} from './schemas.ts';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './service.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: 'List the inbox, newest first',
    method: 'get',
    path: '/notifications',
    query: notificationPageQuerySchema,
    status: 200,
    response: notificationPageSchema,
    handle: ({ context, userId, query }) => listNotifications(context, userId, query),
  }),
  defineRoute({
    operationId: 'getUnreadCount',
    summary: 'Count the unread notifications',
    method: 'get',
    path: '/notifications/unread-count',
    status: 200,
    response: unreadCountSchema,
    handle: async ({ context, userId }) => ({
      unreadCount: await countUnreadNotifications(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    summary: 'Mark one notification as read',
    method: 'post',
    path: '/notifications/:id/read',
    params: idParamsSchema,
    status: 204,
    allowsSuspended: true,
    handle: ({ context, userId, params }) => markNotificationRead(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    summary: 'Mark the whole inbox as read',
    method: 'post',
    path: '/notifications/read',
    status: 204,
    allowsSuspended: true,
    handle: ({ context, userId }) => markAllNotificationsRead(context, userId),
  }),
];
