import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { isKnownNotificationType } from '@/domain/notifications';
import { i18n } from '@/i18n/i18n';
import type { NotificationType } from '@/network/generated';

import type { Push, PushHandler, PushPermission } from '../Push';

/** The channel that the server names in every FCM message. */
const ANDROID_CHANNEL_ID = 'default';

const pushMessageSchema = z.object({
  notificationId: z.string(),
  type: z.custom<NotificationType>(isKnownNotificationType),
  petId: z.string().optional(),
  photoId: z.string().optional(),
});

// Android 13 reports the status `denied` before the first request, so `canAskAgain` decides.
function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function dispatchMessage({ request }: Notifications.Notification, handler: PushHandler): void {
  const { data: message } = pushMessageSchema.safeParse(request.content.data);
  if (message) {
    handler(message);
  }
}

// Without a handler, the system shows nothing while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: true,
  }),
});

export const phonePush: Push = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),
  async register() {
    // Does nothing on iOS.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('inbox.androidChannel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type === 'ios' ? 'ios' : 'android', token: data };
  },
  async unregister() {
    await Promise.all([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
    ]);
  },
  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      dispatchMessage(notification, handler),
    );
    return () => subscription.remove();
  },
  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        // The library would return this response again after the next sign-in.
        Notifications.clearLastNotificationResponse();
        dispatchMessage(response.notification, handler);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },
};
