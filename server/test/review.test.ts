import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createOwnedAlbum,
  createTestPhoto,
  createTestSeat,
  listPhotoIds,
} from './support/factories.ts';
import { listInbox } from './support/inbox.ts';
import { listStoredFiles, runQueuedJobs } from './support/testServer.ts';
import { getStorageUsedBytes } from './support/uploads.ts';

/** An album whose only photo is a pending contribution. */
async function createAlbumWithPendingPhoto() {
  const { owner, pet } = await createOwnedAlbum();
  const { holder } = await createTestSeat(owner, pet);
  const { holder: otherHolder } = await createTestSeat(owner, pet, { level: 'family' });
  return { owner, pet, holder, otherHolder, photo: await createTestPhoto(holder, pet) };
}

describe('a pending contribution', () => {
  it('is in the owner’s queue', async () => {
    const { owner, pet, photo } = await createAlbumWithPendingPhoto();

    expect(await listPhotoIds(owner, pet, { status: 'pending' })).toEqual([photo.id]);
  });

  it('is not listed for another holder', async () => {
    const { otherHolder, pet } = await createAlbumWithPendingPhoto();

    expect(await listPhotoIds(otherHolder, pet, { status: 'pending' })).toEqual([]);
  });

  it.each(['approve', 'reject'])('returns 403 when its contributor posts %s', async (action) => {
    const { holder, photo } = await createAlbumWithPendingPhoto();

    const response = await holder.post(`/photos/${photo.id}/${action}`);

    expect(response.status).toBe(403);
  });

  it('takes one of two parallel decisions', async () => {
    const { owner, pet, photo } = await createAlbumWithPendingPhoto();

    const responses = await Promise.all([
      owner.post(`/pets/${pet.id}/photo-approvals`).send({ photoIds: [photo.id] }),
      owner.post(`/pets/${pet.id}/photo-rejections`).send({ photoIds: [photo.id] }),
    ]);

    expect(responses.map(({ body }) => body.photoCount).sort()).toEqual([0, 1]);
  });
});

describe('POST /photos/:id/approve', () => {
  it('shows the photo to other holders', async () => {
    const { owner, otherHolder, pet, photo } = await createAlbumWithPendingPhoto();

    await owner.post(`/photos/${photo.id}/approve`).expect(200);

    expect(await listPhotoIds(otherHolder, pet)).toEqual([photo.id]);
  });

  it('notifies the contributor', async () => {
    const { owner, holder, photo } = await createAlbumWithPendingPhoto();

    await owner.post(`/photos/${photo.id}/approve`).expect(200);

    expect(await listInbox(holder, 'contribution_approved')).toMatchObject([
      { photoId: photo.id, photoCount: 1 },
    ]);
  });

  it('notifies other holders about the new photo', async () => {
    const { owner, otherHolder, photo } = await createAlbumWithPendingPhoto();

    await owner.post(`/photos/${photo.id}/approve`).expect(200);

    expect(await listInbox(otherHolder, 'photos_added')).toMatchObject([{ photoCount: 1 }]);
  });

  it.each(['approve', 'reject'])('makes a later %s return photo_not_pending', async (action) => {
    const { owner, photo } = await createAlbumWithPendingPhoto();
    await owner.post(`/photos/${photo.id}/approve`).expect(200);

    const response = await owner.post(`/photos/${photo.id}/${action}`);

    expect(response.body.code).toBe('photo_not_pending');
  });
});

describe('POST /photos/:id/reject', () => {
  it('deletes the files', async () => {
    const { owner, holder, pet } = await createAlbumWithPendingPhoto();
    await runQueuedJobs();
    const expectedFiles = await listStoredFiles();
    const photo = await createTestPhoto(holder, pet);

    await owner.post(`/photos/${photo.id}/reject`).expect(204);
    await runQueuedJobs();

    expect(await listStoredFiles()).toEqual(expectedFiles);
  });

  it('returns the storage to the owner', async () => {
    const { owner, photo } = await createAlbumWithPendingPhoto();

    await owner.post(`/photos/${photo.id}/reject`).expect(204);

    expect(await getStorageUsedBytes(owner)).toBe(0);
  });

  it('sends the note to the contributor', async () => {
    const { owner, holder, photo } = await createAlbumWithPendingPhoto();

    await owner.post(`/photos/${photo.id}/reject`).send({ note: ' Too blurry ' }).expect(204);

    expect(await listInbox(holder, 'contribution_rejected')).toMatchObject([
      { note: 'Too blurry' },
    ]);
  });

  it('returns 400 for a note of 501 characters', async () => {
    const { owner, photo } = await createAlbumWithPendingPhoto();

    const response = await owner.post(`/photos/${photo.id}/reject`).send({ note: 'a'.repeat(501) });

    expect(response.status).toBe(400);
  });
});

describe.each([
  ['photo-approvals', 'contribution_approved'],
  ['photo-rejections', 'contribution_rejected'],
] as const)('POST /pets/:id/%s', (route, notificationType) => {
  it('leaves a photo that was not selected in the queue', async () => {
    const { owner, holder, pet, photo } = await createAlbumWithPendingPhoto();
    const laterPhoto = await createTestPhoto(holder, pet);

    await owner
      .post(`/pets/${pet.id}/${route}`)
      .send({ photoIds: [photo.id] })
      .expect(200);

    expect(await listPhotoIds(owner, pet, { status: 'pending' })).toEqual([laterPhoto.id]);
  });

  it('sends each contributor one notification with their own count', async () => {
    const { owner, holder, otherHolder, pet } = await createAlbumWithPendingPhoto();
    await createTestPhoto(holder, pet);
    await createTestPhoto(otherHolder, pet);
    const photoIds = await listPhotoIds(owner, pet, { status: 'pending' });

    await owner.post(`/pets/${pet.id}/${route}`).send({ photoIds }).expect(200);

    expect(await listInbox(holder, notificationType)).toMatchObject([{ photoCount: 2 }]);
    expect(await listInbox(otherHolder, notificationType)).toMatchObject([{ photoCount: 1 }]);
  });

  it('skips a photo that its contributor has withdrawn', async () => {
    const { owner, holder, pet, photo } = await createAlbumWithPendingPhoto();
    const withdrawnPhoto = await createTestPhoto(holder, pet);
    await holder.delete(`/photos/${withdrawnPhoto.id}`).expect(204);

    const response = await owner
      .post(`/pets/${pet.id}/${route}`)
      .send({ photoIds: [photo.id, withdrawnPhoto.id] });

    expect(response.body).toEqual({ photoCount: 1 });
  });

  it('skips a photo of another owner’s pet', async () => {
    const { photo } = await createAlbumWithPendingPhoto();
    const { owner, pet } = await createOwnedAlbum();

    const response = await owner.post(`/pets/${pet.id}/${route}`).send({ photoIds: [photo.id] });

    expect(response.body).toEqual({ photoCount: 0 });
  });

  it.each([0, 201])('returns 400 for %i ids', async (idCount) => {
    const { owner, pet } = await createOwnedAlbum();
    const photoIds = Array.from({ length: idCount }, () => randomUUID());

    const response = await owner.post(`/pets/${pet.id}/${route}`).send({ photoIds });

    expect(response.status).toBe(400);
  });
});
