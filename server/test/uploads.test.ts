import { describe, expect, it } from 'vitest';

import {
  createJpeg,
  createOwnedAlbum,
  createSharedAlbum,
  createTestGallery,
  createTestPet,
  createTestPhoto,
  createTestSeat,
  createTestUser,
  postPhoto,
} from './support/factories.ts';
import { listInbox } from './support/inbox.ts';
import { listStoredFiles } from './support/testServer.ts';
import { createJpegOfSize, getStorageUsedBytes, runBeforeNextCommit } from './support/uploads.ts';
import { createVideo } from './support/videoFixtures.ts';

describe('POST /photos', () => {
  it('adds an owner’s photo as approved, with its fields and dimensions', async () => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await postPhoto(owner, pet, await createJpegOfSize(5000), {
      caption: ' First swim ',
      takenTime: '18:30:05',
    });

    expect(response.body).toMatchObject({
      status: 'approved',
      mediaType: 'jpg',
      caption: 'First swim',
      takenDate: '2024-05-01',
      takenTime: '18:30:05',
      sizeBytes: 5000,
      width: 48,
      height: 32,
    });
  });

  it('accepts an Android motion photo as a JPEG on the free plan', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const motionPhoto = Buffer.concat([await createJpeg(), createVideo()]);

    const response = await postPhoto(owner, pet, motionPhoto);

    expect(response.body.mediaType).toBe('jpg');
  });

  it('gives the photo the audience of its gallery', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const gallery = await createTestGallery(owner, pet, { audience: 'family' });

    const photo = await createTestPhoto(owner, pet, { galleryId: gallery.id });

    expect(photo.audience).toBe('family');
  });

  it('notifies seat holders of an owner’s photo', async () => {
    const { owner, holder, pet } = await createSharedAlbum();

    await createTestPhoto(owner, pet);

    expect(await listInbox(holder)).toMatchObject([{ type: 'photos_added', petId: pet.id }]);
  });

  it('returns 404 to a user without a seat', async () => {
    const { pet } = await createOwnedAlbum();

    const response = await postPhoto(await createTestUser(), pet, await createJpeg());

    expect(response.status).toBe(404);
  });
});

describe('a contribution', () => {
  it('starts as pending', async () => {
    const { holder, pet } = await createSharedAlbum();

    const photo = await createTestPhoto(holder, pet);

    expect(photo.status).toBe('pending');
  });

  it('notifies the owner', async () => {
    const { owner, holder, pet } = await createSharedAlbum();

    await createTestPhoto(holder, pet);

    expect(await listInbox(owner)).toContainEqual(
      expect.objectContaining({ type: 'contribution_pending', actorName: 'Priya' }),
    );
  });

  it('needs the contribute permission', async () => {
    const { holder, pet } = await createSharedAlbum({ permissions: { contribute: false } });

    const response = await postPhoto(holder, pet, await createJpeg());

    expect(response.body.code).toBe('forbidden');
  });

  it('cannot go into a gallery that the seat does not see', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    const gallery = await createTestGallery(owner, pet, { audience: 'family' });

    const response = await postPhoto(holder, pet, await createJpeg(), { galleryId: gallery.id });

    expect(response.status).toBe(404);
  });
});

describe('a change of access during an upload', () => {
  it('refuses the photo of a seat that was revoked, and keeps no file', async () => {
    const { owner, holder, seat, pet } = await createSharedAlbum();
    const filesBefore = await listStoredFiles();
    runBeforeNextCommit(() => owner.delete(`/seats/${seat.id}`).expect(204));

    const response = await postPhoto(holder, pet, await createJpeg());

    expect(response.body.code).toBe('seat_revoked');
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('refuses the photo of a pet that was deleted, and counts no usage', async () => {
    const { owner, pet } = await createOwnedAlbum();
    runBeforeNextCommit(() => owner.delete(`/pets/${pet.id}`).expect(204));

    await postPhoto(owner, pet, await createJpeg()).expect(404);

    expect(await getStorageUsedBytes(owner)).toBe(0);
  });
});

describe('the same bytes again', () => {
  it('return 409 duplicate_photo', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const file = await createJpeg();
    await postPhoto(owner, pet, file).set('Idempotency-Key', 'first').expect(201);

    const response = await postPhoto(owner, pet, file).set('Idempotency-Key', 'second').expect(409);

    expect(response.body.code).toBe('duplicate_photo');
  });

  it('return the id of the earlier photo', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const jpeg = await createJpeg();
    const { body: earlierPhoto } = await postPhoto(owner, pet, jpeg).expect(201);

    const response = await postPhoto(owner, pet, jpeg);

    expect(response.body.details).toEqual({ photoId: earlierPhoto.id });
  });

  it('create one photo when sent in parallel', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const file = await createJpeg();

    const responses = await Promise.all([1, 2, 3].map(() => postPhoto(owner, pet, file)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('are accepted for another pet', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const file = await createJpeg();
    await postPhoto(owner, pet, file).expect(201);

    const response = await postPhoto(owner, await createTestPet(owner), file);

    expect(response.status).toBe(201);
  });

  it('are a new photo from another uploader, even with the same Idempotency-Key', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const { holder } = await createTestSeat(owner, pet);
    const file = await createJpeg();
    await postPhoto(owner, pet, file).set('Idempotency-Key', 'key').expect(201);

    const response = await postPhoto(holder, pet, file).set('Idempotency-Key', 'key');

    expect(response.body.uploaderId).toBe(holder.id);
  });
});

describe('a retry with the same Idempotency-Key', () => {
  it('returns the same photo at full quota', async () => {
    const { owner, pet } = await createOwnedAlbum({ storageUsedBytes: 49_995_000 });
    const file = await createJpegOfSize(5000);
    const firstResponse = await postPhoto(owner, pet, file)
      .set('Idempotency-Key', 'key')
      .expect(201);

    const retryResponse = await postPhoto(owner, pet, file)
      .set('Idempotency-Key', 'key')
      .expect(201);

    expect(retryResponse.body.id).toBe(firstResponse.body.id);
  });

  it('returns one photo to parallel attempts that each fill the quota', async () => {
    const { owner, pet } = await createOwnedAlbum({ storageUsedBytes: 49_995_000 });
    const file = await createJpegOfSize(5000);

    const responses = await Promise.all(
      [1, 2, 3].map(() => postPhoto(owner, pet, file).set('Idempotency-Key', 'key').expect(201)),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('counts once', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const file = await createJpegOfSize(5000);

    await Promise.all([1, 2].map(() => postPhoto(owner, pet, file).set('Idempotency-Key', 'key')));

    expect(await getStorageUsedBytes(owner)).toBe(5000);
  });

  it('is refused for a different file', async () => {
    const { owner, pet } = await createOwnedAlbum();
    await postPhoto(owner, pet, await createJpeg())
      .set('Idempotency-Key', 'key')
      .expect(201);

    const response = await postPhoto(owner, pet, await createJpeg()).set('Idempotency-Key', 'key');

    expect(response.body.code).toBe('invalid_request');
  });
});
