import { createOwnedAlbum, createTestInvite, createTestUser } from './factories.ts';

/** A free owner's Friends invite, and a user who has not answered it yet. */
export async function createOpenInvite() {
  const { owner, pet } = await createOwnedAlbum();
  const seat = await createTestInvite(owner, pet);
  const invitee = await createTestUser({ displayName: 'Priya' });
  return { owner, pet, seat, invitee, code: seat.inviteCode };
}
