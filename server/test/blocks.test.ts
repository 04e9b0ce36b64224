import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createSharedAlbum,
  createTestInvite,
  createTestPet,
  createTestPhoto,
  createTestSeat,
  createTestUser,
  listPhotoIds,
} from './support/factories.ts';
import { listInbox } from './support/inbox.ts';

/** Two users who each hold a seat on the other's pet, after one of them has blocked the other. */
async function createBlockedPair(blockerRole: 'owner' | 'holder') {
  const { owner, holder, pet, seat } = await createSharedAlbum();
  const holderPet = await createTestPet(holder);
  await createTestSeat(holder, holderPet, { holder: owner });
  const request =
    blockerRole === 'owner'
      ? owner.post('/blocks').send({ seatId: seat.id })
      : holder.post('/blocks').send({ petId: pet.id });
  const { body: block } = await request.expect(201);
  return { owner, holder, pet, holderPet, seat, block };
}

describe.each(['owner', 'holder'] as const)('a block by the %s', (blockerRole) => {
  it('ends the seats in both directions', async () => {
    const { owner, holder, pet, holderPet } = await createBlockedPair(blockerRole);

    expect((await owner.get('/pets')).body.items).toMatchObject([{ id: pet.id }]);
    expect((await holder.get('/pets')).body.items).toMatchObject([{ id: holderPet.id }]);
  });

  it('makes invites in both directions read as not found', async () => {
    const { owner, holder, pet, holderPet } = await createBlockedPair(blockerRole);
    const ownerInvite = await createTestInvite(owner, pet);
    const holderInvite = await createTestInvite(holder, holderPet);

    const responses = await Promise.all([
      holder.post(`/invites/${ownerInvite.inviteCode}/accept`),
      owner.get(`/invites/${holderInvite.inviteCode}`),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual([
      'invite_not_found',
      'invite_not_found',
    ]);
  });
});

describe('POST /blocks', () => {
  it('deletes the blocked holder’s pending contributions', async () => {
    const { owner, holder, pet, seat } = await createSharedAlbum();
    await createTestPhoto(holder, pet);

    await owner.post('/blocks').send({ seatId: seat.id }).expect(201);

    expect(await listPhotoIds(owner, pet, { status: 'pending' })).toEqual([]);
  });

  it('tells the blocked holder about each ended seat', async () => {
    const { owner, holder, seat } = await createSharedAlbum({ plan: 'member' });
    await createTestSeat(owner, await createTestPet(owner, { name: 'Miso' }), { holder });

    await owner.post('/blocks').send({ seatId: seat.id }).expect(201);

    const notifications = await listInbox(holder, 'seat_revoked');
    expect(notifications.map(({ petName }) => petName).sort()).toEqual(['Biscuit', 'Miso']);
  });

  it('leaves the seats of other holders active', async () => {
    const { owner, pet, seat } = await createSharedAlbum();
    const { holder: otherHolder } = await createTestSeat(owner, pet);

    await owner.post('/blocks').send({ seatId: seat.id }).expect(201);

    await otherHolder.get(`/pets/${pet.id}`).expect(200);
  });

  it('returns the same block for a repeated request', async () => {
    const { owner, seat, block } = await createBlockedPair('owner');

    await owner.post('/blocks').send({ seatId: seat.id }).expect(201, block);
  });

  it('returns 400 for an invite that nobody has accepted', async () => {
    const { owner, pet } = await createSharedAlbum();
    const invite = await createTestInvite(owner, pet);

    await owner.post('/blocks').send({ seatId: invite.id }).expect(400);
  });

  it('returns 403 for the owner’s own pet', async () => {
    const { owner, pet } = await createSharedAlbum();

    await owner.post('/blocks').send({ petId: pet.id }).expect(403);
  });

  it('returns 403 for the holder’s own seat', async () => {
    const { holder, seat } = await createSharedAlbum();

    await holder.post('/blocks').send({ seatId: seat.id }).expect(403);
  });

  it('returns 404 for a target that the caller cannot access', async () => {
    const { pet, seat } = await createSharedAlbum();
    const otherUser = await createTestUser();

    for (const target of [{ petId: pet.id }, { seatId: seat.id }, { seatId: randomUUID() }]) {
      await otherUser.post('/blocks').send(target).expect(404);
    }
  });
});

describe('GET /blocks', () => {
  it('shows a block to its creator only', async () => {
    const { owner, holder } = await createBlockedPair('owner');

    expect((await owner.get('/blocks')).body.items).toMatchObject([{ displayName: 'Priya' }]);
    expect((await holder.get('/blocks')).body.items).toEqual([]);
  });
});

describe('DELETE /blocks/:id', () => {
  it('lets a new invite be accepted', async () => {
    const { owner, holder, pet, block } = await createBlockedPair('owner');
    const { inviteCode } = await createTestInvite(owner, pet);

    await owner.delete(`/blocks/${block.id}`).expect(204);

    await holder.post(`/invites/${inviteCode}/accept`).expect(200);
  });

  it('does not restore the ended seat', async () => {
    const { owner, holder, pet, block } = await createBlockedPair('owner');

    await owner.delete(`/blocks/${block.id}`).expect(204);

    await holder.get(`/pets/${pet.id}`).expect(403);
  });

  it('returns 404 to the blocked user', async () => {
    const { holder, block } = await createBlockedPair('owner');

    await holder.delete(`/blocks/${block.id}`).expect(404);
  });
});
