import type { Seat, SeatLevel, SeatUsage } from '@/network/generated';

export const SEAT_LEVELS: SeatLevel[] = ['family', 'friends'];

/** The stored status, refined into what the owner needs to tell apart. */
export type SeatState = Seat['status'] | 'expired' | 'readOnly' | 'left';

export function getSeatState(seat: Seat): SeatState {
  if (seat.isInviteExpired) return 'expired';
  if (seat.status === 'active' && seat.isReadOnly) return 'readOnly';
  if (seat.status === 'declined' && seat.acceptedAt !== null) return 'left';
  return seat.status;
}

export function hasSeatEnded({ status }: Seat): boolean {
  return status === 'declined' || status === 'revoked';
}

export function isLevelFull({ usedCount, maxCount }: SeatUsage): boolean {
  return usedCount >= maxCount;
}
