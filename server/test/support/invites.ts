import {
  createOwnedAlbum,
  createTestInvite,
  createTestSeat,
  createTestUser,
  type TestUser,
} from './factories.ts';

/** A free owner's Friends invite, and a user who has not answered it yet. */
export async function createOpenInvite() {
  const { owner, pet } = await createOwnedAlbum();
  const seat = await createTestInvite(owner, pet);
  const invitee = await createTestUser({ displayName: 'Priya' });
  return { owner, pet, seat, invitee, code: seat.inviteCode };
}

/** Gives `holder` a seat on each of `seatCount` new albums. */
export async function createHeldSeats(holder: TestUser, seatCount: number) {
  for (let index = 0; index < seatCount; index += 1) {
    const { owner, pet } = await createOwnedAlbum();
    await createTestSeat(owner, pet, { holder });
  }
}
