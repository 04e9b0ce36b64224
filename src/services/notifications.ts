import { router } from 'expo-router';

import { getNotificationPath, type NotificationTarget } from '@/domain/notifications';
import type { PushMessage } from '@/platform/Push';
import { invalidateInbox, invalidatePet } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';

import { handleSeatRevoked } from './revocation';

function refreshTarget({ petId }: NotificationTarget): void {
  if (!petId) {
    // An answered report or a finished export names no album, and an answer can change any.
    void queryClient.invalidateQueries();
  } else {
    void invalidatePet(petId);
  }
}

export function handlePushMessage(message: PushMessage): void {
  void invalidateInbox();
  if (message.type === 'seat_revoked' && message.petId) {
    handleSeatRevoked(message.petId);
  } else {
    refreshTarget(message);
  }
}

/** Shows the screen that a notification is about, with fresh data. */
export function openNotificationTarget(target: NotificationTarget): void {
  refreshTarget(target);
  const path = getNotificationPath(target);
  // My Pets is at the bottom of the stack, and `navigate` would push a second copy.
  if (path === '/' && router.canDismiss()) {
    router.dismissTo(path);
  } else {
    router.navigate(path);
  }
}
