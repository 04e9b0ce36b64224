import type { Seat, SeatLevel, SeatList } from '@/network/generated';

import { createTestPet } from './factories';
import { mockResponse } from './mockApi';

export const FRIENDS_PERMISSIONS = {
  viewAll: true,
  viewFamilyGalleries: false,
  contribute: true,
  seeCaptions: true,
  download: false,
};

/** Priya's active Friends seat on Biscuit. */
export function createActiveSeat(overrides: Partial<Seat> = {}): Seat {
  return {
    id: 'seat-1',
    petId: 'biscuit',
    displayName: 'Priya',
    contact: null,
    level: 'friends',
    status: 'active',
    permissions: FRIENDS_PERMISSIONS,
    holderUserId: 'priya',
    holderName: 'Priya',
    inviteCode: 'K7QM4XPD',
    inviteUrl: 'http://localhost/invite/K7QM4XPD',
    inviteExpiresAt: '2026-11-08T12:00:00.000Z',
    isInviteExpired: false,
    acceptedAt: '2026-11-03T12:00:00.000Z',
    isReadOnly: false,
    ...overrides,
  };
}

export function createInvitedSeat(overrides: Partial<Seat> = {}): Seat {
  return createActiveSeat({
    status: 'invited',
    holderUserId: null,
    holderName: null,
    acceptedAt: null,
    ...overrides,
  });
}

/** Mocks Biscuit and its seats, by default with the free plan's limits. */
export function mockSeats(
  items: Seat[],
  { pet = createTestPet(), maxCounts = { family: 1, friends: 2 } } = {},
) {
  const getUsage = (level: SeatLevel) => ({
    usedCount: items.filter((seat) => seat.level === level).length,
    maxCount: maxCounts[level],
  });
  const seatList: SeatList = {
    items,
    usage: { family: getUsage('family'), friends: getUsage('friends') },
  };
  mockResponse('GET /pets/biscuit', pet);
  mockResponse('GET /pets/biscuit/seats', seatList);
}
