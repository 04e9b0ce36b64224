import { secondsInHour } from 'date-fns/constants';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  advanceClock,
  createJpeg,
  createOwnedAlbum,
  createTestUser,
  postPhoto,
} from './support/factories.ts';
import { listStoredFiles, runQueuedJobs } from './support/testServer.ts';
import {
  createJpegOfSize,
  fetchVariant,
  getStorageUsedBytes,
  postLivePhoto,
  stageStill,
} from './support/uploads.ts';
import { createVideo, readPlayableClip } from './support/videoFixtures.ts';

describe('a video', () => {
  it('takes its dimensions from its poster', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const stillUploadId = await stageStill(owner, await createJpeg(80, 60));
    const clip = await readPlayableClip();

    const response = await postPhoto(owner, pet, clip, { stillUploadId, durationMs: '3000' });

    expect(response.body).toMatchObject({
      mediaType: 'video',
      width: 80,
      height: 60,
      durationMs: 3000,
    });
  });

  it('counts as usage without its poster', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const video = createVideo();

    await postPhoto(owner, pet, video, { stillUploadId: await stageStill(owner) }).expect(201);

    expect(await getStorageUsedBytes(owner)).toBe(video.length);
  });

  it('gets a placeholder image without a poster', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const { body: photo } = await postPhoto(owner, pet, createVideo()).expect(201);

    const thumbnail = await fetchVariant(owner, photo.id, 'thumbnail');

    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 400 });
  });
});

describe('a live photo', () => {
  it('counts its still and its clip as usage', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const stillUploadId = await stageStill(owner, await createJpegOfSize(5000));
    const clip = createVideo();

    await postLivePhoto(owner, pet, stillUploadId, clip).expect(201);

    expect(await getStorageUsedBytes(owner)).toBe(5000 + clip.length);
  });

  it('serves its still as download and its clip as video', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const still = await createJpeg();
    const clip = createVideo();

    const { body: photo } = await postLivePhoto(owner, pet, await stageStill(owner, still), clip);

    expect(await fetchVariant(owner, photo.id, 'download')).toEqual(still);
    expect(await fetchVariant(owner, photo.id, 'video')).toEqual(clip);
  });

  it('requires a still', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });

    const response = await postPhoto(owner, pet, createVideo(), { mediaType: 'live' });

    expect(response.status).toBe(400);
  });

  it('can be retried after the first attempt used its still', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const stillUploadId = await stageStill(owner);
    const clip = createVideo();
    const postAttempt = () =>
      postLivePhoto(owner, pet, stillUploadId, clip).set('Idempotency-Key', 'key').expect(201);
    const firstResponse = await postAttempt();

    const retryResponse = await postAttempt();

    expect(retryResponse.body.id).toBe(firstResponse.body.id);
  });
});

describe('a staged upload', () => {
  it('must be a JPEG', async () => {
    const user = await createTestUser();

    const response = await user.post('/uploads').attach('file', createVideo(), 'still.jpg');

    expect(response.status).toBe(415);
  });

  it('must decode', async () => {
    const user = await createTestUser();
    const truncatedJpeg = (await createJpeg(200, 200)).subarray(0, -2000);

    const response = await user.post('/uploads').attach('file', truncatedJpeg, 'still.jpg');

    expect(response.status).toBe(422);
  });

  it('cannot be attached to a JPEG', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const stillUploadId = await stageStill(owner);

    const response = await postPhoto(owner, pet, await createJpeg(), { stillUploadId });

    expect(response.status).toBe(400);
  });

  it('cannot be used by another user', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const stillUploadId = await stageStill(await createTestUser());

    const response = await postLivePhoto(owner, pet, stillUploadId);

    expect(response.body.code).toBe('upload_expired');
  });

  it('expires after one hour', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const stillUploadId = await stageStill(owner);
    await advanceClock(secondsInHour, owner);

    const response = await postLivePhoto(owner, pet, stillUploadId);

    expect(response.body.code).toBe('upload_expired');
  });

  it.each([
    { newerUploadCount: 19, status: 201 },
    { newerUploadCount: 20, status: 410 },
  ])('gives $status after $newerUploadCount newer ones', async ({ newerUploadCount, status }) => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const stillUploadId = await stageStill(owner);
    await Promise.all(Array.from({ length: newerUploadCount }, () => stageStill(owner)));

    const response = await postLivePhoto(owner, pet, stillUploadId);

    expect(response.status).toBe(status);
  });

  it('is deleted with its uploader’s account', async () => {
    const user = await createTestUser();
    const stillUploadId = await stageStill(user);

    await user.delete('/me').expect(204);
    await runQueuedJobs();

    expect((await listStoredFiles()).join()).not.toContain(stillUploadId);
  });

  it('is deleted once it is used', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const stillUploadId = await stageStill(owner);

    await postLivePhoto(owner, pet, stillUploadId).expect(201);
    await runQueuedJobs();

    expect((await listStoredFiles()).join()).not.toContain(stillUploadId);
  });
});
