import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { savePushToken } from '@/network/generated';
import { usePlatformServices } from '@/platform/PlatformServices';
import { handlePushMessage, openNotificationTarget } from '@/services/notifications';
import { onSessionEnd } from '@/stores/sessionStore';

import { useMarkNotificationRead, useUnreadCountQuery } from './notifications';
import { usePushPermissionQuery } from './push';
import { useCloseModalScreen } from './useCloseModalScreen';

const REGISTRATION_STALE_TIME_MS = 60 * 60 * 1000;

function logPushError(error: unknown): void {
  console.warn('push call failed', error);
}

/** Connects the signed-in app to push: the device's token, its messages and the icon badge. */
export function usePushDelivery(): void {
  const { push } = usePlatformServices();
  const { data: permission } = usePushPermissionQuery();
  const { data: unreadCount } = useUnreadCountQuery();
  const { mutate: markRead } = useMarkNotificationRead();
  const closeModalScreen = useCloseModalScreen();

  // As a query, it repeats on reconnect and in the foreground, after a failure or a token change.
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () => {
      const pushToken = await push.register();
      await savePushToken({ body: pushToken });
      return pushToken;
    },
    enabled: permission === 'granted',
    staleTime: REGISTRATION_STALE_TIME_MS,
  });

  // The server deletes the token with the session, but a sign-out can fail to reach it.
  useEffect(() => onSessionEnd(() => void push.unregister().catch(logPushError)), [push]);

  useEffect(() => push.onMessage(handlePushMessage), [push]);

  useEffect(
    () =>
      push.onOpen((message) => {
        markRead(message.notificationId);
        closeModalScreen();
        openNotificationTarget(message);
      }),
    [push, markRead, closeModalScreen],
  );

  useEffect(() => {
    if (unreadCount !== undefined) {
      push.setBadgeCount(unreadCount).catch(logPushError);
    }
  }, [push, unreadCount]);
}
