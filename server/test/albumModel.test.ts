import { stat } from 'node:fs/promises';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createMediaUrl } from '../src/modules/media/signedUrls.ts';
import type { Photo } from '../src/modules/photos/schemas.ts';
import {
  createModelledAlbum,
  WEIGHTED_ACTIONS,
  type AlbumUser,
  type ModelledAlbum,
} from './support/albumActions.ts';
import { canSeePhoto } from './support/albumModel.ts';
import { listStoredFiles, runQueuedJobs, testContext } from './support/testServer.ts';
import { getStorageUsedBytes } from './support/uploads.ts';

const SEED = 20_270_110;
const SEQUENCE_COUNT = 4;
const STEP_COUNT = 50;

const indexArbitrary = fc.noBias(fc.nat(59));
const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...WEIGHTED_ACTIONS.map(({ runAction, weight }) => ({
      arbitrary: fc.constant(runAction.name),
      weight,
    })),
  ),
  userIndex: indexArbitrary,
  targetIndex: indexArbitrary,
  flag: fc.boolean(),
});

async function sumOriginalFileSizes() {
  await runQueuedJobs();
  const filePaths = (await listStoredFiles()).filter((filePath) =>
    /\/(original|video)$/.test(filePath),
  );
  const fileStats = await Promise.all(filePaths.map((filePath) => stat(filePath)));
  return fileStats.reduce((totalBytes, { size }) => totalBytes + size, 0);
}

async function assertUsage({ model, owner }: ModelledAlbum) {
  const expectedBytes = model.photos.reduce(
    (totalBytes, { sizeBytes }) => totalBytes + sizeBytes,
    0,
  );
  expect(await getStorageUsedBytes(owner)).toBe(expectedBytes);
}

async function assertListedPhotos({ model, pet }: ModelledAlbum, user: AlbumUser) {
  // Only the owner's review queue needs a request of its own.
  const queries = user.role === 'owner' ? [{}, { status: 'pending' }] : [{}];
  const responses = await Promise.all(
    queries.map((query) => user.client.get(`/pets/${pet.id}/photos`).query(query)),
  );
  const actualPhotos: Photo[] = responses.flatMap(({ body }) => body.items ?? []);

  const expectedEntries = model.photos
    .filter((photo) => canSeePhoto(model, user, photo))
    .map(({ id, uploader }) => [
      id,
      user.permissions.seeCaptions || uploader === user ? 'Zoomies' : null,
    ]);
  expect(actualPhotos.map(({ id, caption }) => [id, caption]).sort()).toEqual(
    expectedEntries.sort(),
  );
}

/** The URLs are signed without an access check, like those issued before access ended. */
async function assertServedPhotos({ model }: ModelledAlbum, user: AlbumUser) {
  async function isServed(photoId: string, variant: 'thumbnail' | 'download') {
    const { url } = createMediaUrl(testContext, user.client.id, photoId, variant);
    return (await fetch(url, { method: 'HEAD' })).ok;
  }
  for (const photo of model.photos) {
    const isVisible = canSeePhoto(model, user, photo);
    expect(await isServed(photo.id, 'thumbnail')).toBe(isVisible);
    expect(await isServed(photo.id, 'download')).toBe(isVisible && user.permissions.download);
  }
}

it(
  'keeps usage and visibility equal to the model through random actions',
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
      async (steps) => {
        const initialFileBytes = await sumOriginalFileSizes();
        const album = await createModelledAlbum();

        for (const { actionName, ...input } of steps) {
          const action = WEIGHTED_ACTIONS.find(({ runAction }) => runAction.name === actionName)!;
          await action.runAction(album, input);
          await assertUsage(album);
          await Promise.all(album.users.map((user) => assertListedPhotos(album, user)));
        }

        await Promise.all(album.users.map((user) => assertServedPhotos(album, user)));
        const storedBytes = (await sumOriginalFileSizes()) - initialFileBytes;
        expect(storedBytes).toBe(await getStorageUsedBytes(album.owner));
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true });
  },
);
