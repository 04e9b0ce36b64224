import type { Config } from '../../config.ts';
import { createApnsSender } from './apnsSender.ts';
import { createFcmSender } from './fcmSender.ts';
import type { PushSenders } from './pushSender.ts';

const FCM_URL = 'https://fcm.googleapis.com';

export function createPushSenders(config: Config): PushSenders {
  const { APNS_KEY, APNS_KEY_ID, APPLE_TEAM_ID, FCM_SERVICE_ACCOUNT } = config;
  const senders: PushSenders = {};
  if (APNS_KEY) {
    if (!APNS_KEY_ID || !APPLE_TEAM_ID) {
      throw new Error('APNS_KEY requires APNS_KEY_ID and APPLE_TEAM_ID');
    }
    senders.ios = createApnsSender(config.IOS_BUNDLE_ID, {
      token: { key: APNS_KEY, keyId: APNS_KEY_ID, teamId: APPLE_TEAM_ID },
      production: config.APNS_ENVIRONMENT === 'production',
    });
  }
  if (FCM_SERVICE_ACCOUNT) {
    senders.android = createFcmSender(FCM_URL, FCM_SERVICE_ACCOUNT);
  }
  return senders;
}
