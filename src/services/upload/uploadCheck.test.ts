import { configureApiClient } from '@/network/apiClient';
import { getErrorCode } from '@/network/errors';
import type { Pet } from '@/network/generated';
import { useUploadStore } from '@/stores/uploadStore';

import { checkBatch, type CheckedMedia } from './uploadCheck';
import { createSharedPet, createTestPet } from '../../../test/support/factories';
import { createTestClip, createTestMedia, mockUploadChecks } from '../../../test/support/fakeMedia';
import { getRequests, onRoute } from '../../../test/support/mockApi';

const pet = createTestPet();

function listRefusalCodes(results: CheckedMedia[]) {
  return results.map(({ refusal }) => getErrorCode(refusal));
}

function createBatch(count: number) {
  return Array.from({ length: count }, (_, index) => createTestMedia(`photo-${index}`));
}

function setQueuedUpload(targetPet: Pet, sizeBytes: number) {
  const media = createTestMedia('queued', sizeBytes);
  useUploadStore.setState({
    uploads: [{ id: media.id, pet: targetPet, media, status: 'queued', progress: 0 }],
  });
}

beforeAll(configureApiClient);
afterEach(() => useUploadStore.setState({ uploads: [] }));

describe('checkBatch', () => {
  it('checks 100 photos that fit with one request', async () => {
    mockUploadChecks();

    await checkBatch(pet, createBatch(100));

    expect(getRequests('POST /pets/biscuit/upload-checks')).toMatchObject([
      { body: { mediaType: 'jpg', sizeBytes: 1000, reservedBytes: 99_000 } },
    ]);
  });

  it('refuses only the file that takes the batch over the quota', async () => {
    mockUploadChecks({ freeBytes: 1000 });
    const batch = [createTestMedia('a', 600), createTestMedia('b', 600), createTestMedia('c', 400)];

    const results = await checkBatch(pet, batch);

    expect(listRefusalCodes(results)).toEqual([undefined, 'quota_exceeded', undefined]);
  });

  it('sends no further check after quota_exceeded', async () => {
    mockUploadChecks({ freeBytes: 0 });

    await checkBatch(pet, createBatch(100));

    expect(getRequests('POST /pets/biscuit/upload-checks')).toHaveLength(2);
  });

  it('counts a file queued for another of the owner’s pets', async () => {
    mockUploadChecks({ freeBytes: 1000 });
    setQueuedUpload(createTestPet({ id: 'mochi' }), 600);

    const results = await checkBatch(pet, [createTestMedia('a', 600)]);

    expect(listRefusalCodes(results)).toEqual(['quota_exceeded']);
  });

  it('does not count a file queued for someone else’s album', async () => {
    mockUploadChecks({ freeBytes: 1000 });
    setQueuedUpload(createSharedPet({ id: 'mochi' }), 600);

    const results = await checkBatch(pet, [createTestMedia('a', 600)]);

    expect(listRefusalCodes(results)).toEqual([undefined]);
  });

  it('reduces a live photo to its still if the plan excludes video', async () => {
    mockUploadChecks({ allowsVideo: false });

    const results = await checkBatch(pet, [createTestClip('a', 'live')]);

    expect(results).toEqual([{ media: createTestMedia('a') }]);
  });

  it('does not treat a network error as a refusal', async () => {
    onRoute('POST /pets/biscuit/upload-checks').networkError();

    await expect(checkBatch(pet, createBatch(1))).rejects.toThrow('Network Error');
  });
});
