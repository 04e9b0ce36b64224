import { describe, expect, it } from 'vitest';

import type { SeatLevel } from '../src/db/schema/seats.ts';
import type { Pet } from '../src/modules/pets/schemas.ts';
import type { KeepGroup, KeepSelection } from '../src/modules/plans/schemas.ts';
import {
  createOwnedAlbum,
  createTestInvite,
  createTestPet,
  createTestSeat,
  createTestUser,
  setPlan,
  type TestUser,
} from './support/factories.ts';

async function listKeepGroups(user: TestUser): Promise<KeepGroup[]> {
  const response = await user.get('/me/keep-groups').expect(200);
  return response.body.items;
}

function patchSelection(user: TestUser, selection: KeepSelection) {
  return user.patch('/me/keep-groups').send(selection);
}

/** For each of the users' albums, oldest first, whether that user can add photos to it. */
async function listUploadCapabilities(...users: TestUser[]): Promise<boolean[]> {
  const responses = await Promise.all(users.map((user) => user.get('/pets').expect(200)));
  return responses.flatMap(({ body }) => body.items.map((pet: Pet) => pet.capabilities.upload));
}

async function createOwnerWithPets() {
  const owner = await createTestUser({ plan: 'member' });
  const petIds = [];
  for (const name of ['Biscuit', 'Miso', 'Olive']) {
    petIds.push((await createTestPet(owner, { name })).id);
  }
  await setPlan(owner, 'free');
  return { owner, petIds };
}

async function createOwnerWithSeats(level: SeatLevel) {
  const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
  const seats = [
    await createTestSeat(owner, pet, { level }),
    await createTestSeat(owner, pet, { level }),
    await createTestSeat(owner, pet, { level }),
  ];
  await setPlan(owner, 'free');
  return {
    owner,
    holders: seats.map(({ holder }) => holder),
    seatIds: seats.map(({ seat }) => seat.id),
  };
}

async function createHolderWithSeats() {
  const holder = await createTestUser({ plan: 'member' });
  const owner = await createTestUser({ plan: 'member', displayName: 'Sam' });
  const seatIds = [];
  while (seatIds.length < 6) {
    const { seat } = await createTestSeat(owner, await createTestPet(owner), { holder });
    seatIds.push(seat.id);
  }
  await setPlan(holder, 'free');
  return { holder, seatIds };
}

describe('before the user chooses', () => {
  it('keeps the oldest pet writable', async () => {
    const { owner } = await createOwnerWithPets();

    expect(await listUploadCapabilities(owner)).toEqual([true, false, false]);
  });

  it.each([
    ['family', [true, false, false]],
    ['friends', [true, true, false]],
  ] as const)('keeps the oldest %s seats writable', async (level, expectedCapabilities) => {
    const { holders } = await createOwnerWithSeats(level);

    expect(await listUploadCapabilities(...holders)).toEqual(expectedCapabilities);
  });

  it('keeps the five oldest held seats writable', async () => {
    const { holder } = await createHolderWithSeats();

    expect(await listUploadCapabilities(holder)).toEqual([true, true, true, true, true, false]);
  });

  it('lets a Family seat beyond the limit become a Friends seat', async () => {
    const { owner, seatIds } = await createOwnerWithSeats('family');

    const response = await owner.patch(`/seats/${seatIds[2]}`).send({ level: 'friends' });

    expect(response.body).toMatchObject({ level: 'friends', isReadOnly: false });
  });

  it('refuses a new permission for a seat beyond the limit', async () => {
    const { owner, seatIds } = await createOwnerWithSeats('friends');

    const response = await owner
      .patch(`/seats/${seatIds[2]}`)
      .send({ permissions: { download: true } });

    expect(response.body.code).toBe('read_only');
  });
});

describe('GET /me/keep-groups', () => {
  it('lists only the groups that exceed the plan', async () => {
    const { owner } = await createOwnerWithPets();

    expect(await listKeepGroups(owner)).toMatchObject([
      {
        kind: 'pets',
        limit: 1,
        items: [
          { petName: 'Biscuit', isKept: true },
          { petName: 'Miso', isKept: false },
          { petName: 'Olive', isKept: false },
        ],
      },
    ]);
  });

  it('is empty again after an upgrade', async () => {
    const { owner } = await createOwnerWithPets();

    await setPlan(owner, 'member');

    expect(await listKeepGroups(owner)).toEqual([]);
  });

  it('counts open invites across pets', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    await createTestInvite(owner, pet, 'family');
    await createTestInvite(owner, await createTestPet(owner), 'family');

    await setPlan(owner, 'free');

    expect(await listKeepGroups(owner)).toMatchObject([
      { kind: 'pets' },
      { kind: 'familySeats', items: [{ isKept: true }, { isKept: false }] },
    ]);
  });

  it('does not count a revoked seat', async () => {
    const { owner, seatIds } = await createOwnerWithSeats('friends');

    await owner.delete(`/seats/${seatIds[0]}`).expect(204);

    expect(await listKeepGroups(owner)).toEqual([]);
  });

  it('names the owner on a held seat, never the owner’s label for the holder', async () => {
    const { holder } = await createHolderWithSeats();

    const [group] = await listKeepGroups(holder);

    expect(group?.items[0]?.personName).toBe('Sam');
  });
});

describe('PATCH /me/keep-groups', () => {
  it('makes the chosen pet the writable one', async () => {
    const { owner, petIds } = await createOwnerWithPets();

    await patchSelection(owner, { pets: petIds.slice(1, 2) }).expect(204);

    expect(await listUploadCapabilities(owner)).toEqual([false, true, false]);
  });

  it('replaces an earlier choice', async () => {
    const { owner, petIds } = await createOwnerWithPets();
    await patchSelection(owner, { pets: petIds.slice(1, 2) }).expect(204);

    await patchSelection(owner, { pets: petIds.slice(2) }).expect(204);

    expect(await listUploadCapabilities(owner)).toEqual([false, false, true]);
  });

  it('falls back to the oldest pet when the chosen one is deleted', async () => {
    const { owner, petIds } = await createOwnerWithPets();
    await patchSelection(owner, { pets: petIds.slice(2) }).expect(204);

    await owner.delete(`/pets/${petIds[2]}`).expect(204);

    expect(await listUploadCapabilities(owner)).toEqual([true, false]);
  });

  it('makes the chosen Family seat the writable one', async () => {
    const { owner, holders, seatIds } = await createOwnerWithSeats('family');

    await patchSelection(owner, { familySeats: seatIds.slice(2) }).expect(204);

    expect(await listUploadCapabilities(...holders)).toEqual([false, false, true]);
  });

  it('makes the chosen Friends seats the writable ones', async () => {
    const { owner, holders, seatIds } = await createOwnerWithSeats('friends');

    await patchSelection(owner, { friendsSeats: seatIds.slice(1) }).expect(204);

    expect(await listUploadCapabilities(...holders)).toEqual([false, true, true]);
  });

  it('makes the chosen held seats the writable ones', async () => {
    const { holder, seatIds } = await createHolderWithSeats();

    await patchSelection(holder, { heldSeats: seatIds.slice(1) }).expect(204);

    expect(await listUploadCapabilities(holder)).toEqual([false, true, true, true, true, true]);
  });

  it.each([0, 2])('returns 400 for %i pets when the limit is 1', async (idCount) => {
    const { owner, petIds } = await createOwnerWithPets();

    const response = await patchSelection(owner, { pets: petIds.slice(0, idCount) });

    expect(response.status).toBe(400);
  });

  it('returns 400 for a repeated id', async () => {
    const { owner, seatIds } = await createOwnerWithSeats('friends');

    const response = await patchSelection(owner, { friendsSeats: [seatIds[2]!, seatIds[2]!] });

    expect(response.status).toBe(400);
  });

  it('returns 404 for another user’s pet', async () => {
    const { owner } = await createOwnerWithPets();
    const { pet: otherPet } = await createOwnedAlbum();

    const response = await patchSelection(owner, { pets: [otherPet.id] });

    expect(response.status).toBe(404);
  });
});
