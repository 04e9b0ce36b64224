import { formatDate } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import type { Seat } from '@/network/generated';

/** When the invite expires, or when it was accepted. */
export function describeSeatDate(seat: Seat): string | undefined {
  if (seat.status === 'invited') {
    const date = formatDate(seat.inviteExpiresAt, 'dayAndMonth');
    return i18n.t(seat.isInviteExpired ? 'seats.summary.expired' : 'seats.summary.expires', {
      date,
    });
  }
  return seat.acceptedAt === null
    ? undefined
    : i18n.t('seats.summary.joined', { date: formatDate(seat.acceptedAt, 'dayAndMonth') });
}

export function describeSeatVisibility({ permissions }: Seat): string {
  if (!permissions.viewAll) {
    return i18n.t('seats.summary.galleriesOnly');
  }
  return i18n.t(
    permissions.viewFamilyGalleries
      ? 'seats.summary.everything'
      : 'seats.summary.noFamilyGalleries',
  );
}

/** Names the account that accepted if it differs from the seat, so a forwarded code is noticed. */
export function describeSeatHolder({ holderName, displayName }: Seat): string | undefined {
  return holderName === null || holderName === displayName
    ? undefined
    : i18n.t('seats.acceptedBy', { name: holderName });
}
