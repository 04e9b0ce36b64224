import { randomInt } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { SeatRow } from '../../db/schema/seats.ts';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;
const INVITE_LIFETIME_DAYS = 7;

export function generateInvite(now: Date): Pick<SeatRow, 'inviteCode' | 'inviteExpiresAt'> {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  );
  return { inviteCode: characters.join(''), inviteExpiresAt: addDays(now, INVITE_LIFETIME_DAYS) };
}

/** Ignores case and separators, and reads O as 0 and I or L as 1, as Crockford base32 specifies. */
export function normalizeInviteCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
