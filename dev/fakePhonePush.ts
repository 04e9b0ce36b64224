import { phonePush } from '@/platform/phone/phonePush';
import type { Push } from '@/platform/Push';
import { scheduleNotificationAsync } from 'expo-notifications';

import { createFakePushGateway } from './fakePushGateway';

/** The phone's real permission, banners and taps. Each message arrives as a local notification. */
export const fakePhonePush: Push = {
  ...phonePush,
  ...createFakePushGateway(({ title, body, data }) => {
    void scheduleNotificationAsync({ content: { title, body, data: { ...data } }, trigger: null });
  }),
};
