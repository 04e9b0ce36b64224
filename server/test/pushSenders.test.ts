import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';

import { DEV_SETTINGS } from '../dev/context.ts';
import { parseConfig } from '../src/config.ts';
import { createPushSenders } from '../src/modules/push/createPushSenders.ts';
import type { PushMessage } from '../src/modules/push/pushSender.ts';
import { startMockApns, startMockFcm } from './support/pushGateways.ts';

const MESSAGE: PushMessage = {
  title: 'Biscuit',
  body: 'Priya accepted your invite.',
  badgeCount: 2,
  data: { notificationId: 'notification-1', type: 'invite_accepted', petId: 'pet-1' },
};

const GOOGLE_STATUS_NAMES: Record<number, string> = {
  400: 'INVALID_ARGUMENT',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  503: 'UNAVAILABLE',
};

/** Without `errorCode`, the error is from Google's API front end and not from FCM. */
function createFcmError(status: number, errorCode?: string) {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return {
    status,
    body: { error: { code: status, status: GOOGLE_STATUS_NAMES[status], details } },
  };
}

describe('APNs sender', () => {
  it('posts an alert to the device', async () => {
    const { sender, requests } = await startMockApns({ status: 200 });

    const result = await sender.send('abc123', MESSAGE);

    expect(result).toEqual({ status: 'sent' });
    expect(requests).toMatchObject([
      {
        path: '/3/device/abc123',
        headers: {
          'apns-topic': 'app.lapful',
          'apns-push-type': 'alert',
          'apns-collapse-id': 'notification-1',
        },
        body: {
          aps: { alert: { title: 'Biscuit', body: 'Priya accepted your invite.' }, badge: 2 },
          body: MESSAGE.data,
        },
      },
    ]);
  });

  it('authenticates with a token signed by the team’s key', async () => {
    const { sender, requests, publicKey } = await startMockApns({ status: 200 });
    await sender.send('abc123', MESSAGE);

    const providerToken = requests[0]!.headers.authorization!.replace('bearer ', '');

    expect(await jwtVerify(providerToken, publicKey)).toMatchObject({
      payload: { iss: 'TEAM1' },
      protectedHeader: { alg: 'ES256', kid: 'KEY1' },
    });
  });

  it.each([
    { status: 410, reason: 'Unregistered', expectedStatus: 'unregistered' },
    { status: 400, reason: 'BadTopic', expectedStatus: 'rejected' },
  ])('reports $reason as $expectedStatus', async ({ expectedStatus, ...mockResponse }) => {
    const { sender } = await startMockApns(mockResponse);

    expect(await sender.send('abc123', MESSAGE)).toMatchObject({ status: expectedStatus });
  });

  it.each([
    { status: 429, reason: 'TooManyRequests' },
    { status: 503, reason: 'ServiceUnavailable' },
  ])('throws for $reason', async (mockResponse) => {
    const { sender } = await startMockApns(mockResponse);

    await expect(sender.send('abc123', MESSAGE)).rejects.toThrow(mockResponse.reason);
  });

  it('throws when the connection drops', async () => {
    const { sender } = await startMockApns('disconnect');

    await expect(sender.send('abc123', MESSAGE)).rejects.toThrow('APNs request failed');
  });
});

describe('FCM sender', () => {
  it('posts a v1 message with the service account’s access token', async () => {
    const { sender, requests } = await startMockFcm({ status: 200, body: { name: 'messages/1' } });

    const result = await sender.send('abc:123', MESSAGE);

    expect(result).toEqual({ status: 'sent' });
    expect(requests).toMatchObject([
      {
        path: '/v1/projects/lapful/messages:send',
        headers: { authorization: 'Bearer fcm-access-token' },
        body: {
          message: {
            token: 'abc:123',
            notification: { title: 'Biscuit', body: 'Priya accepted your invite.' },
            data: MESSAGE.data,
            android: {
              priority: 'high',
              notification: { channel_id: 'default', tag: 'notification-1' },
            },
          },
        },
      },
    ]);
  });

  it.each([
    { status: 404, errorCode: 'UNREGISTERED', expectedStatus: 'unregistered' },
    { status: 400, errorCode: 'INVALID_ARGUMENT', expectedStatus: 'rejected' },
  ])('reports $errorCode as $expectedStatus', async ({ status, errorCode, expectedStatus }) => {
    const { sender } = await startMockFcm(createFcmError(status, errorCode));

    expect(await sender.send('abc:123', MESSAGE)).toMatchObject({ status: expectedStatus });
  });

  it.each([
    { status: 429, errorCode: 'QUOTA_EXCEEDED' },
    { status: 503, errorCode: 'UNAVAILABLE' },
  ])('throws for $errorCode', async ({ status, errorCode }) => {
    const { sender } = await startMockFcm(createFcmError(status, errorCode));

    await expect(sender.send('abc:123', MESSAGE)).rejects.toThrow(errorCode);
  });

  it('gives FCM’s error code as the reason for a refusal', async () => {
    const { sender } = await startMockFcm(createFcmError(403, 'SENDER_ID_MISMATCH'));

    expect(await sender.send('abc:123', MESSAGE)).toEqual({
      status: 'rejected',
      reason: 'push gateway responded with status 403 (SENDER_ID_MISMATCH)',
    });
  });

  it('does not report a 404 without FCM’s error code as unregistered', async () => {
    const { sender } = await startMockFcm(createFcmError(404));

    expect(await sender.send('abc:123', MESSAGE)).toMatchObject({ status: 'rejected' });
  });

  it('throws the HTTP status for a response that is not JSON', async () => {
    const { sender } = await startMockFcm({ status: 502, body: '<html>Bad Gateway</html>' });

    await expect(sender.send('abc:123', MESSAGE)).rejects.toThrow('status 502');
  });
});

describe('createPushSenders', () => {
  const requiredSettings = {
    ...DEV_SETTINGS,
    DATABASE_URL: 'postgres://localhost/lapful',
    PUBLIC_URL: 'http://localhost',
    MEDIA_DIRECTORY: 'media',
    SMTP_URL: 'smtp://localhost',
  };

  it('creates no sender without credentials', () => {
    expect(createPushSenders(parseConfig(requiredSettings))).toEqual({});
  });

  it('refuses an APNs key without its ids', () => {
    const config = parseConfig({ ...requiredSettings, APNS_KEY: '-----BEGIN PRIVATE KEY-----' });

    expect(() => createPushSenders(config)).toThrow(
      'APNS_KEY requires APNS_KEY_ID and APPLE_TEAM_ID',
    );
  });
});
