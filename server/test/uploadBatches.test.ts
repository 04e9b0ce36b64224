import { describe, expect, it } from 'vitest';

import { createJpeg, createOwnedAlbum, postPhoto } from './support/factories.ts';

describe('an upload check with reservedBytes', () => {
  it('counts them against the quota', async () => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await owner
      .post(`/pets/${pet.id}/upload-checks`)
      .send({ mediaType: 'jpg', sizeBytes: 2_000_000, reservedBytes: 49_000_000 });

    expect(response.body.code).toBe('quota_exceeded');
  });

  it('does not count them against the size limit of one file', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });

    const response = await owner
      .post(`/pets/${pet.id}/upload-checks`)
      .send({ mediaType: 'jpg', sizeBytes: 2_000_000, reservedBytes: 300_000_000 });

    expect(response.status).toBe(204);
  });
});

describe('a duplicate upload', () => {
  it('names the earlier photo', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const jpeg = await createJpeg();
    const { body: earlierPhoto } = await postPhoto(owner, pet, jpeg).expect(201);

    const response = await postPhoto(owner, pet, jpeg);

    expect(response.body.details).toEqual({ photoId: earlierPhoto.id });
  });
});
