import { definePublicRoute, defineRoute } from '../../http/route.ts';
import {
  appleNotificationSchema,
  currentEntitlementSchema,
  googleNotificationSchema,
  purchaseInputSchema,
} from './schemas.ts';
import { getEntitlement, handleStoreNotification, verifyPurchase } from './service.ts';
import { GOOGLE_NOTIFICATION_PATH } from './verifiers.ts';

export const billingRoutes = [
  defineRoute({
    operationId: 'getEntitlement',
    summary: 'Get the subscription that gives the member plan, if any',
    method: 'get',
    path: '/me/entitlement',
    status: 200,
    response: currentEntitlementSchema,
    handle: async ({ context, userId }) => ({ entitlement: await getEntitlement(context, userId) }),
  }),
  defineRoute({
    operationId: 'verifyPurchase',
    summary: 'Verify a store receipt and give its subscription to the caller',
    method: 'post',
    path: '/purchases',
    body: purchaseInputSchema,
    status: 200,
    response: currentEntitlementSchema,
    handle: async ({ context, userId, body }) => ({
      entitlement: await verifyPurchase(context, userId, body),
    }),
  }),
  definePublicRoute({
    operationId: 'handleAppleNotification',
    summary: 'Receive an App Store Server Notification, version 2',
    method: 'post',
    path: '/store-notifications/apple',
    body: appleNotificationSchema,
    status: 204,
    handle: ({ context, body }) =>
      handleStoreNotification(context, 'apple', { payload: body.signedPayload }),
  }),
  definePublicRoute({
    operationId: 'handleGoogleNotification',
    summary: 'Receive a Google Play real-time developer notification from Pub/Sub',
    method: 'post',
    path: GOOGLE_NOTIFICATION_PATH,
    body: googleNotificationSchema,
    status: 204,
    handle: ({ context, body, request }) =>
      handleStoreNotification(context, 'google', {
        payload: body.message.data,
        authorizationHeader: request.headers.authorization,
      }),
  }),
];
