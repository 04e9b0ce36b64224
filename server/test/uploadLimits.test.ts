import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { photos } from '../src/db/schema/photos.ts';
import type { Pet } from '../src/modules/pets/schemas.ts';
import {
  createJpeg,
  createOwnedAlbum,
  createSharedAlbum,
  createTestSeat,
  createTestUser,
  postPhoto,
  type TestUser,
} from './support/factories.ts';
import { createJpegDeclaringSize } from './support/jpegFixtures.ts';
import { listStoredFiles, testContext } from './support/testServer.ts';
import { createJpegOfSize, getStorageUsedBytes, startUpload } from './support/uploads.ts';
import { createVideo } from './support/videoFixtures.ts';

async function insertPendingPhotos(uploader: TestUser, pet: Pet, photoCount: number) {
  const rows = Array.from({ length: photoCount }, (): typeof photos.$inferInsert => ({
    petId: pet.id,
    uploaderId: uploader.id,
    mediaType: 'jpg',
    status: 'pending',
    takenDate: '2024-05-01',
    storageKey: `photos/${randomUUID()}`,
    sizeBytes: 0,
    checksum: randomUUID(),
  }));
  await testContext.db.insert(photos).values(rows);
}

describe('POST /pets/:id/upload-checks', () => {
  it.each([
    { plan: 'free', mediaType: 'jpg', sizeBytes: 49_000_000, status: 204, code: undefined },
    { plan: 'free', mediaType: 'jpg', sizeBytes: 49_000_001, status: 413, code: 'quota_exceeded' },
    { plan: 'free', mediaType: 'video', sizeBytes: 1, status: 402, code: 'media_type_not_in_plan' },
    { plan: 'free', mediaType: 'live', sizeBytes: 1, status: 402, code: 'media_type_not_in_plan' },
    { plan: 'member', mediaType: 'jpg', sizeBytes: 50e6 + 1, status: 413, code: 'file_too_large' },
    { plan: 'member', mediaType: 'video', sizeBytes: 2e9, status: 204, code: undefined },
    { plan: 'member', mediaType: 'video', sizeBytes: 2e9 + 1, status: 413, code: 'file_too_large' },
  ] as const)(
    'returns $status for $sizeBytes bytes of $mediaType on the $plan plan with 1 MB used',
    async ({ plan, status, code, ...check }) => {
      const { owner, pet } = await createOwnedAlbum({ plan, storageUsedBytes: 1_000_000 });

      const response = await owner.post(`/pets/${pet.id}/upload-checks`).send(check);

      expect([response.status, response.body.code]).toEqual([status, code]);
    },
  );
});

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

describe('the storage quota', () => {
  it('refuses a 2 MB photo at 49 MB and stores no file', async () => {
    const { owner, pet } = await createOwnedAlbum({ storageUsedBytes: 49_000_000 });
    const filesBefore = await listStoredFiles();

    const response = await postPhoto(owner, pet, await createJpegOfSize(2_000_000)).expect(413);

    expect(response.body.code).toBe('quota_exceeded');
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('holds under parallel uploads', async () => {
    const { owner, pet } = await createOwnedAlbum({ storageUsedBytes: 49_965_000 });
    const files = await Promise.all(Array.from({ length: 16 }, () => createJpegOfSize(10_000)));

    const responses = await Promise.all(files.map((file) => postPhoto(owner, pet, file)));

    expect(responses.filter(({ status }) => status === 413)).toHaveLength(13);
    expect(await getStorageUsedBytes(owner)).toBe(49_995_000);
  });

  it('charges a contribution to the owner', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const { holder } = await createTestSeat(owner, pet);

    await postPhoto(holder, pet, await createJpegOfSize(5000)).expect(201);

    expect(await getStorageUsedBytes(owner)).toBe(5000);
    expect(await getStorageUsedBytes(holder)).toBe(0);
  });

  it('does not reveal the owner’s usage to a contributor', async () => {
    const { owner, pet } = await createOwnedAlbum({ storageUsedBytes: 49_999_999 });
    const { holder } = await createTestSeat(owner, pet);

    const response = await postPhoto(holder, pet, await createJpegOfSize(5000));

    expect(response.body).toEqual({
      code: 'quota_exceeded',
      message: `sizeBytes 5000 exceeds the storage left for pet ${pet.id}`,
    });
  });
});

describe('the owner’s plan', () => {
  it('refuses a video on the free plan, even if it is labelled as a JPEG', async () => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await postPhoto(owner, pet, createVideo(), { mediaType: 'jpg' });

    expect(response.status).toBe(402);
  });

  it.each([
    { ownerPlan: 'member', holderPlan: 'free', status: 201 },
    { ownerPlan: 'free', holderPlan: 'member', status: 402 },
  ] as const)(
    'gives $status for a $holderPlan holder’s video in a $ownerPlan album',
    async ({ ownerPlan, holderPlan, status }) => {
      const holder = await createTestUser({ plan: holderPlan });
      const { pet } = await createSharedAlbum({ plan: ownerPlan, holder });

      const response = await postPhoto(holder, pet, createVideo());

      expect(response.status).toBe(status);
    },
  );
});

describe('input limits', () => {
  it('refuses the 101st pending contribution of a seat', async () => {
    const { holder, pet } = await createSharedAlbum();
    await insertPendingPhotos(holder, pet, 99);
    await postPhoto(holder, pet, await createJpeg()).expect(201);

    const response = await postPhoto(holder, pet, await createJpeg());

    expect(response.body.code).toBe('pending_limit_reached');
  });

  it('accepts a JPEG of exactly 50 MB', async () => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await postPhoto(owner, pet, await createJpegOfSize(50_000_000));

    expect(response.status).toBe(201);
  });

  it('refuses a larger JPEG before the request ends, and keeps no file', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
    const filesBefore = await listStoredFiles();

    const upload = startUpload(owner, pet, await createJpegOfSize(50_000_100));

    expect(await upload.result).toMatchObject({ code: 'file_too_large' });
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('refuses a Content-Length above 2 GB without reading the body', async () => {
    const { owner, pet } = await createOwnedAlbum({ plan: 'member' });

    const upload = startUpload(owner, pet, createVideo(), { 'Content-Length': 2_001_000_000 });

    expect(await upload.result).toMatchObject({ code: 'file_too_large' });
  });

  it.each([
    { width: 15_000, height: 14_001, isProgressive: false },
    { width: 8000, height: 8001, isProgressive: true },
  ])(
    'refuses $width × $height pixels when progressive is $isProgressive',
    async ({ width, height, isProgressive }) => {
      const { owner, pet } = await createOwnedAlbum();
      const file = await createJpegDeclaringSize(width, height, isProgressive);

      const response = await postPhoto(owner, pet, file);

      expect(response.body.code).toBe('too_many_pixels');
    },
  );
});
