import type { Photo } from '@/network/generated';

import { formatDate } from './formatters';
import { i18n } from './i18n';

/** What a screen reader says for a photo. */
export function describePhoto(photo: Photo, ...states: (string | false)[]): string {
  const parts = [
    i18n.t(`album.mediaTypes.${photo.mediaType}`),
    formatDate(photo.takenDate, 'long'),
    photo.caption,
    photo.audience === 'family' && i18n.t('galleries.audiences.family'),
    photo.status === 'pending' && i18n.t('album.marks.pending'),
    ...states,
  ];
  return parts.filter(Boolean).join(', ');
}
