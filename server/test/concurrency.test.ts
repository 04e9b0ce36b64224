import { describe, expect, it } from 'vitest';

import { holdLock, startRequest, waitForBlockedQueries } from './support/databaseLocks.ts';
import {
  createApprovedContribution,
  createJpeg,
  createOwnedAlbum,
  createTestGallery,
  createTestInvite,
  createTestPhoto,
  createTestSeat,
  createTestUser,
  postPhoto,
} from './support/factories.ts';
import { testContext } from './support/testServer.ts';

async function createRequests() {
  const { owner, pet } = await createOwnedAlbum();
  const { holder, seat } = await createTestSeat(owner, pet);
  const { id: galleryId } = await createTestGallery(owner, pet);
  const approvedPhoto = await createApprovedContribution(owner, holder, pet, { galleryId });
  const pendingPhoto = await createTestPhoto(holder, pet, { galleryId });
  const { inviteCode } = await createTestInvite(owner, pet);
  const invitee = await createTestUser();
  const jpeg = await createJpeg();
  return {
    upload: () => postPhoto(holder, pet, jpeg, { galleryId }),
    editCaption: () => holder.patch(`/photos/${approvedPhoto.id}`).send({ caption: 'Zoomies' }),
    deletePending: () => holder.delete(`/photos/${pendingPhoto.id}`),
    blockOwner: () => holder.post('/blocks').send({ petId: pet.id }),
    deleteHolder: () => holder.delete('/me'),
    approve: () => owner.post(`/photos/${pendingPhoto.id}/approve`),
    reject: () => owner.post(`/photos/${pendingPhoto.id}/reject`),
    report: () => owner.post(`/photos/${pendingPhoto.id}/reports`).send({ reason: 'other' }),
    revoke: () => owner.delete(`/seats/${seat.id}`),
    blockHolder: () => owner.post('/blocks').send({ seatId: seat.id }),
    invite: () => owner.post(`/pets/${pet.id}/seats`).send({ displayName: 'Al', level: 'family' }),
    setCover: () => owner.patch(`/pets/${pet.id}`).send({ coverPhotoId: approvedPhoto.id }),
    createGallery: () => owner.post(`/pets/${pet.id}/galleries`).send({ name: 'Naps' }),
    narrowGallery: () => owner.patch(`/galleries/${galleryId}`).send({ audience: 'family' }),
    deleteGallery: () => owner.delete(`/galleries/${galleryId}`),
    createPet: () => owner.post('/pets').send({ name: 'Miso', species: 'cat' }),
    deletePet: () => owner.delete(`/pets/${pet.id}`),
    deleteOwner: () => owner.delete('/me'),
    acceptInvite: () => invitee.post(`/invites/${inviteCode}/accept`),
    declineInvite: () => invitee.post(`/invites/${inviteCode}/decline`),
  };
}

async function listUsersWithWrongUsage() {
  const { rows } = await testContext.db.$client.query(`
    select id from users where storage_used_bytes <> (
      select coalesce(sum(size_bytes), 0) from photos join pets on pets.id = pet_id
      where owner_id = users.id
    )`);
  return rows;
}

describe('a request that arrives while another transaction is open', () => {
  it.each([
    ['revoke', 204, 'upload', 403],
    ['upload', 201, 'deleteGallery', 204],
    ['blockHolder', 201, 'upload', 403],
    ['blockHolder', 201, 'blockOwner', 201],
    ['approve', 200, 'reject', 409],
    ['reject', 204, 'approve', 409],
    ['revoke', 204, 'approve', 409],
    ['report', 201, 'deletePending', 404],
    ['report', 201, 'reject', 409],
    ['deletePending', 204, 'report', 404],

    ['deletePet', 204, 'upload', 404],
    ['deletePet', 204, 'editCaption', 404],
    ['deletePet', 204, 'setCover', 404],
    ['deletePet', 204, 'invite', 404],
    ['deletePet', 204, 'createGallery', 404],
    ['deletePet', 204, 'narrowGallery', 404],
    ['deletePet', 204, 'deleteGallery', 204],
    ['deletePet', 204, 'acceptInvite', 404],

    ['deleteOwner', 204, 'upload', 404],
    ['deleteOwner', 204, 'editCaption', 404],
    ['deleteOwner', 204, 'blockOwner', 404],
    ['deleteOwner', 204, 'createPet', 404],
    ['deleteOwner', 204, 'declineInvite', 404],
    ['deleteOwner', 204, 'deleteHolder', 204],

    ['deleteHolder', 204, 'upload', 404],
    ['deleteHolder', 204, 'editCaption', 404],
    ['deleteHolder', 204, 'approve', 409],
    ['deleteHolder', 204, 'report', 404],
    ['deleteHolder', 204, 'setCover', 404],
    ['deleteHolder', 204, 'revoke', 204],
  ] as const)(
    '%s gets %i, then %s gets %i',
    async (firstName, expectedFirstStatus, secondName, expectedSecondStatus) => {
      const requests = await createRequests();
      // Every first request enqueues a job after it has written rows, and stops there.
      const releaseLock = await holdLock('lock table graphile_worker.jobs');
      const firstStatus = startRequest(requests[firstName]());
      await waitForBlockedQueries(1);
      const secondStatus = startRequest(requests[secondName]());
      await waitForBlockedQueries(2);

      await releaseLock();

      expect(await firstStatus).toBe(expectedFirstStatus);
      expect(await secondStatus).toBe(expectedSecondStatus);
      expect(await listUsersWithWrongUsage()).toEqual([]);
    },
  );
});
