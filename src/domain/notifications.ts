import type { Href } from 'expo-router';

import type { Notification, NotificationType } from '@/network/generated';

import { groupConsecutive } from './arrays';
import { toCalendarDate } from './calendarDates';

export interface NotificationTarget {
  type: NotificationType;
  petId?: string | null;
  photoId?: string | null;
}

export interface NotificationDay {
  /** `YYYY-MM-DD` in the phone's time zone. */
  date: string;
  notifications: Notification[];
}

function getPhotoOrAlbumPath({ petId, photoId }: NotificationTarget): Href {
  return photoId ? `/photos/${photoId}` : `/pets/${petId}`;
}

const PATH_BUILDERS: Record<NotificationType, (target: NotificationTarget) => Href> = {
  photos_added: getPhotoOrAlbumPath,
  contribution_pending: ({ petId }) => `/pets/${petId}/review`,
  contribution_approved: getPhotoOrAlbumPath,
  contribution_rejected: getPhotoOrAlbumPath,
  caption_changed: getPhotoOrAlbumPath,
  invite_accepted: ({ petId }) => `/pets/${petId}/seats`,
  invite_declined: ({ petId }) => `/pets/${petId}/seats`,
  seat_revoked: () => '/',
  photo_under_review: getPhotoOrAlbumPath,
  report_upheld: () => '/settings/reports',
  report_dismissed: () => '/settings/reports',
  export_ready: () => '/settings/export',
};

/** A newer server can send a type that this version of the app lacks. */
export function isKnownNotificationType(type: unknown): type is NotificationType {
  return typeof type === 'string' && type in PATH_BUILDERS;
}

export function getNotificationPath(target: NotificationTarget): Href {
  return PATH_BUILDERS[target.type](target);
}

/** `notifications` must be sorted by time. */
export function groupNotificationsByDay(notifications: Notification[]): NotificationDay[] {
  return groupConsecutive(notifications, ({ createdAt }) =>
    toCalendarDate(new Date(createdAt)),
  ).map(({ key, items }) => ({ date: key, notifications: items }));
}
