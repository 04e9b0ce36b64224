import type { NotificationType, PushToken } from '@/network/generated';

/** After `denied`, only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushMessage {
  notificationId: string;
  type: NotificationType;
  petId?: string;
  photoId?: string;
}

export type PushHandler = (message: PushMessage) => void;

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the device's native APNs or FCM token. */
  register(): Promise<PushToken>;
  /** Stops delivery to this device, and clears its delivered notifications and icon badge. */
  unregister(): Promise<void>;
  /** For a message that arrives in the foreground. Returns the unsubscribe function. */
  onMessage(handler: PushHandler): () => void;
  /** For a tapped message, including one that launched the app. Returns the unsubscribe function. */
  onOpen(handler: PushHandler): () => void;
  setBadgeCount(count: number): Promise<void>;
}
