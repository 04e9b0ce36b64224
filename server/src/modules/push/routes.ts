import { defineRoute } from '../../http/route.ts';
import { pushPreferencesSchema, pushPreferencesUpdateSchema, pushTokenSchema } from './schemas.ts';
import { getPushPreferences, savePushToken, updatePushPreferences } from './service.ts';

export const pushRoutes = [
  defineRoute({
    operationId: 'savePushToken',
    summary: 'Store this device’s APNs or FCM token until it signs out',
    method: 'put',
    path: '/me/push-token',
    body: pushTokenSchema,
    status: 204,
    allowsSuspended: true,
    handle: ({ context, sessionId, body }) => savePushToken(context, sessionId, body),
  }),
  defineRoute({
    operationId: 'getPushPreferences',
    summary: 'Get the kinds of notification that are pushed',
    method: 'get',
    path: '/me/push-preferences',
    status: 200,
    response: pushPreferencesSchema,
    handle: ({ context, userId }) => getPushPreferences(context, userId),
  }),
  defineRoute({
    operationId: 'updatePushPreferences',
    summary: 'Switch kinds of push on or off',
    method: 'patch',
    path: '/me/push-preferences',
    body: pushPreferencesUpdateSchema,
    status: 200,
    response: pushPreferencesSchema,
    handle: ({ context, userId, body }) => updatePushPreferences(context, userId, body),
  }),
];
