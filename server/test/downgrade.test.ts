import { secondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createFakeReceipt } from '../dev/fakeStoreVerifier.ts';
import { users } from '../src/db/schema/users.ts';
import {
  advanceClock,
  createJpeg,
  createOwnedAlbum,
  createTestGallery,
  createTestPet,
  createTestPhoto,
  createTestSeat,
  getSignedUrl,
  listPhotoIds,
  postPhoto,
  setPlan,
  type TestUser,
} from './support/factories.ts';
import { createHeldSeats } from './support/invites.ts';
import { postPurchase } from './support/purchases.ts';
import { listStoredFiles, runQueuedJobs, testContext } from './support/testServer.ts';
import { readPlayableClip } from './support/videoFixtures.ts';

type Album = Awaited<ReturnType<typeof createSecondAlbum>>;
type Action = [
  description: string,
  (album: Album) => Promise<{ status: number; body: { code?: string } }>,
];

/** A member's second pet, with a gallery, a photo, a Friends seat and a pending contribution. */
async function createSecondAlbum() {
  const { owner } = await createOwnedAlbum({ plan: 'member' });
  const pet = await createTestPet(owner, { name: 'Miso' });
  const gallery = await createTestGallery(owner, pet, { audience: 'everyone' });
  const familyGallery = await createTestGallery(owner, pet, { name: 'Home', audience: 'family' });
  const photo = await createTestPhoto(owner, pet);
  const { holder, seat } = await createTestSeat(owner, pet);
  const contribution = await createTestPhoto(holder, pet);
  return { owner, pet, gallery, familyGallery, photo, holder, seat, contribution };
}

async function createReadOnlyAlbum() {
  const album = await createSecondAlbum();
  await setPlan(album.owner, 'free');
  return album;
}

async function setStorageUsage(user: TestUser, storageUsedBytes: number) {
  await testContext.db.update(users).set({ storageUsedBytes }).where(eq(users.id, user.id));
}

describe('a read-only album', () => {
  it('keeps every file', async () => {
    const { owner } = await createSecondAlbum();
    await runQueuedJobs();
    const expectedFiles = await listStoredFiles();

    await setPlan(owner, 'free');
    await runQueuedJobs();

    expect(await listStoredFiles()).toEqual(expectedFiles);
  });

  it.each(['owner', 'holder'] as const)('still shows its photos to the %s', async (role) => {
    const album = await createReadOnlyAlbum();

    const response = await fetch(await getSignedUrl(album[role], album.photo.id));

    expect(response.status).toBe(200);
    expect(await listPhotoIds(album[role], album.pet)).toContain(album.photo.id);
  });

  it.each([
    ['owner', 'own_plan'],
    ['holder', 'paused'],
  ] as const)('gives the %s the reason %s', async (role, expectedReason) => {
    const album = await createReadOnlyAlbum();

    const response = await album[role].get(`/pets/${album.pet.id}`);

    expect(response.body.readOnlyReason).toBe(expectedReason);
  });

  it.each<Action>([
    ['an export', ({ owner }) => owner.post('/exports')],
    ['deleting a photo', ({ owner, photo }) => owner.delete(`/photos/${photo.id}`)],
    ['deleting a gallery', ({ owner, gallery }) => owner.delete(`/galleries/${gallery.id}`)],
    ['deleting the pet', ({ owner, pet }) => owner.delete(`/pets/${pet.id}`)],
    [
      'withdrawing a contribution',
      ({ holder, contribution }) => holder.delete(`/photos/${contribution.id}`),
    ],
    ['rejecting', ({ owner, contribution }) => owner.post(`/photos/${contribution.id}/reject`)],
    [
      'reporting',
      ({ holder, photo }) => holder.post(`/photos/${photo.id}/reports`).send({ reason: 'other' }),
    ],
    ['leaving', ({ holder, pet }) => holder.post(`/pets/${pet.id}/leave`)],
    ['revoking a seat', ({ owner, seat }) => owner.delete(`/seats/${seat.id}`)],
    [
      'switching a permission off',
      ({ owner, seat }) =>
        owner.patch(`/seats/${seat.id}`).send({ permissions: { viewAll: false } }),
    ],
    [
      'making a gallery Family-only',
      ({ owner, gallery }) => owner.patch(`/galleries/${gallery.id}`).send({ audience: 'family' }),
    ],
    [
      'making a photo Family-only',
      ({ owner, photo }) => owner.patch(`/photos/${photo.id}`).send({ audience: 'family' }),
    ],
  ])('allows %s', async (_description, sendRequest) => {
    const response = await sendRequest(await createReadOnlyAlbum());

    expect(response.status).toBeOneOf([200, 201, 204]);
  });

  it.each<Action>([
    ['an upload', async ({ owner, pet }) => postPhoto(owner, pet, await createJpeg())],
    ['a contribution', async ({ holder, pet }) => postPhoto(holder, pet, await createJpeg())],
    ['approving', ({ owner, contribution }) => owner.post(`/photos/${contribution.id}/approve`)],
    ['editing the pet', ({ owner, pet }) => owner.patch(`/pets/${pet.id}`).send({ name: 'Mo' })],
    [
      'editing a caption',
      ({ owner, photo }) => owner.patch(`/photos/${photo.id}`).send({ caption: 'Nap' }),
    ],
    [
      'a new gallery',
      ({ owner, pet }) => owner.post(`/pets/${pet.id}/galleries`).send({ name: 'Naps' }),
    ],
    [
      'renaming a gallery',
      ({ owner, gallery }) => owner.patch(`/galleries/${gallery.id}`).send({ name: 'Naps' }),
    ],
    [
      'opening a Family gallery to everyone',
      ({ owner, familyGallery }) =>
        owner.patch(`/galleries/${familyGallery.id}`).send({ audience: 'everyone' }),
    ],
    [
      'an invite',
      ({ owner, pet }) =>
        owner.post(`/pets/${pet.id}/seats`).send({ displayName: 'Rose', level: 'family' }),
    ],
    [
      'switching a permission on',
      ({ owner, seat }) =>
        owner.patch(`/seats/${seat.id}`).send({ permissions: { download: true } }),
    ],
  ])('refuses %s', async (_description, sendRequest) => {
    const response = await sendRequest(await createReadOnlyAlbum());

    expect([response.status, response.body.code]).toEqual([403, 'read_only']);
  });

  it('becomes writable at once on a purchase', async () => {
    const { owner, pet } = await createReadOnlyAlbum();

    await postPurchase(owner, createFakeReceipt(new Date())).expect(200);

    const response = await postPhoto(owner, pet, await createJpeg());
    expect(response.status).toBe(201);
  });
});

describe('a downgrade', () => {
  it('happens when the subscription expires, without any notification', async () => {
    const { owner } = await createOwnedAlbum();
    await postPurchase(owner, createFakeReceipt(new Date())).expect(200);
    const secondPet = await createTestPet(owner);

    await advanceClock(31 * secondsInDay, owner);

    const response = await owner.get(`/pets/${secondPet.id}`);
    expect(response.body.readOnlyReason).toBe('own_plan');
  });

  it('leaves an existing video playable', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const clip = await readPlayableClip();
    const { body: video } = await postPhoto(owner, pet, clip).expect(201);

    await setPlan(owner, 'free');

    const response = await fetch(await getSignedUrl(owner, video.id, 'video'));
    expect(response.status).toBe(200);
  });

  it('refuses a new video', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    await setPlan(owner, 'free');

    const response = await owner
      .post(`/pets/${pet.id}/upload-checks`)
      .send({ mediaType: 'video', sizeBytes: 1 });

    expect(response.status).toBe(402);
  });

  it('leaves a paid palette on a gallery that is then renamed', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const gallery = await createTestGallery(owner, pet, { palette: 'purple' });
    await setPlan(owner, 'free');

    const response = await owner
      .patch(`/galleries/${gallery.id}`)
      .send({ name: 'Naps', palette: 'purple' });

    expect(response.body).toMatchObject({ name: 'Naps', palette: 'purple' });
  });

  it('blocks uploads while usage exceeds 50 MB', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member', storageUsedBytes: 50_000_001 });
    await setPlan(owner, 'free');

    const response = await postPhoto(owner, pet, await createJpeg());

    expect([response.status, response.body.code]).toEqual([413, 'quota_exceeded']);
  });

  it('accepts uploads again once a deletion brings usage under 50 MB', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const { body: largePhoto } = await postPhoto(owner, pet, await createJpeg(400, 400));
    await setStorageUsage(owner, 50_000_001);
    await setPlan(owner, 'free');

    await owner.delete(`/photos/${largePhoto.id}`).expect(204);

    const response = await postPhoto(owner, pet, await createJpeg());
    expect(response.status).toBe(201);
  });
});

describe('the owner’s preview of a seat', () => {
  it('does not reveal that the holder’s plan makes it read-only', async () => {
    const { owner: holder } = await createOwnedAlbum({ plan: 'member' });
    await createHeldSeats(holder, 5);
    const { owner, pet } = await createOwnedAlbum();
    const { seat } = await createTestSeat(owner, pet, { holder });
    await setPlan(holder, 'free');

    const response = await owner.get(`/pets/${pet.id}`).query({ asSeatId: seat.id });

    expect(response.body.readOnlyReason).toBe('paused');
  });
});
