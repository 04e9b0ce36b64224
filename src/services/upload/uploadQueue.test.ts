import { onlineManager } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

import { configureApiClient } from '@/network/apiClient';
import { invalidatePet } from '@/query/invalidation';
import { setTokens } from '@/stores/sessionStore';
import { useUploadStore } from '@/stores/uploadStore';

import { discardPetUploads, enqueueUploads, removeUploads } from './uploadQueue';
import { createSharedPet, createTestPet } from '../../../test/support/factories';
import {
  createTestMedia,
  createUploadError,
  createUploadResponse,
  mockUploadChecks,
} from '../../../test/support/fakeMedia';
import { createFakeServices } from '../../../test/support/fakeServices';

jest.mock('@/query/invalidation');

const showToastSpy = jest.spyOn(Toast, 'show');
let { fileTransfer } = createFakeServices();

async function enqueuePhotos(count: number, pet = createTestPet()) {
  const mediaList = Array.from({ length: count }, (_, index) => createTestMedia(`photo-${index}`));
  enqueueUploads(
    fileTransfer,
    mediaList.map((media) => ({ pet, media })),
  );
  await jest.advanceTimersByTimeAsync(0);
}

function setTransferDuration(durationMs: number) {
  fileTransfer.upload.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, durationMs, createUploadResponse('photo'))),
  );
}

function getUploads() {
  return useUploadStore.getState().uploads;
}

function listStatuses() {
  return getUploads().map(({ status }) => status);
}

beforeAll(configureApiClient);
beforeEach(() => {
  jest.useFakeTimers();
  ({ fileTransfer } = createFakeServices());
  setTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });
  mockUploadChecks();
});

describe('upload queue', () => {
  it('sends three files at a time', async () => {
    setTransferDuration(1000);

    await enqueuePhotos(4);

    expect(listStatuses()).toEqual(['sending', 'sending', 'sending', 'queued']);
  });

  it('starts the next file when one finishes', async () => {
    setTransferDuration(1000);
    await enqueuePhotos(4);

    await jest.advanceTimersByTimeAsync(1000);

    expect(listStatuses()).toEqual(['done', 'done', 'done', 'sending']);
  });

  it('continues past a refused file', async () => {
    fileTransfer.upload.mockResolvedValueOnce(createUploadError(422, 'invalid_media'));

    await enqueuePhotos(5);

    expect(fileTransfer.upload).toHaveBeenCalledTimes(5);
    expect(listStatuses()).toEqual(['failed']);
  });

  it('doubles the delay between attempts, and stops after seven', async () => {
    const startMs = Date.now();
    const attemptSeconds: number[] = [];
    fileTransfer.upload.mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      return { status: 502, body: '<h1>Bad Gateway</h1>' };
    });
    await enqueuePhotos(1);

    await jest.advanceTimersByTimeAsync(600_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63]);
  });

  it('sends nothing while offline', async () => {
    onlineManager.setOnline(false);

    await enqueuePhotos(1);

    expect(listStatuses()).toEqual(['queued']);
  });

  it('resumes on reconnection', async () => {
    onlineManager.setOnline(false);
    await enqueuePhotos(1);

    onlineManager.setOnline(true);

    expect(listStatuses()).toEqual(['sending']);
  });

  it('restarts a file that has exhausted its retries on reconnection', async () => {
    fileTransfer.upload.mockRejectedValue(new Error('connection reset'));
    await enqueuePhotos(1);
    await jest.advanceTimersByTimeAsync(600_000);
    onlineManager.setOnline(false);

    onlineManager.setOnline(true);

    expect(listStatuses()).toEqual(['sending']);
  });

  it('aborts the transfer of a cancelled file', async () => {
    setTransferDuration(1000);
    await enqueuePhotos(4);

    removeUploads(getUploads().slice(0, 1));

    expect(fileTransfer.upload.mock.calls[0]?.[0].signal?.aborted).toBe(true);
  });

  it('starts the next file when one is cancelled', async () => {
    setTransferDuration(1000);
    await enqueuePhotos(4);

    removeUploads(getUploads().slice(0, 1));

    expect(listStatuses()).toEqual(['sending', 'sending', 'sending']);
  });

  it('makes no further attempt for a file cancelled during its backoff', async () => {
    fileTransfer.upload.mockRejectedValue(new Error('connection reset'));
    await enqueuePhotos(1);

    removeUploads(getUploads());
    await jest.advanceTimersByTimeAsync(600_000);

    expect(fileTransfer.upload).toHaveBeenCalledTimes(1);
  });

  it('deletes the temporary files of all but a failed upload', async () => {
    fileTransfer.upload.mockResolvedValueOnce(createUploadError(422, 'invalid_media'));

    await enqueuePhotos(3);

    expect(fileTransfer.deleteFile.mock.calls).toEqual([['photo-1.jpg'], ['photo-2.jpg']]);
  });

  it('drops every upload and its files when the session ends', async () => {
    setTransferDuration(1000);
    await enqueuePhotos(5);

    setTokens(null);

    expect(getUploads()).toEqual([]);
    expect(fileTransfer.deleteFile).toHaveBeenCalledTimes(5);
  });

  it('discards the uploads of one pet only', async () => {
    onlineManager.setOnline(false);
    enqueueUploads(fileTransfer, [
      { pet: createTestPet(), media: createTestMedia('a') },
      { pet: createTestPet({ id: 'mochi' }), media: createTestMedia('b') },
    ]);

    discardPetUploads('biscuit');

    expect(getUploads()).toMatchObject([{ id: 'b' }]);
  });

  it('refreshes the album twice while 30 photos arrive over four seconds', async () => {
    setTransferDuration(400);
    await enqueuePhotos(30);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(jest.mocked(invalidatePet).mock.calls).toEqual([['biscuit'], ['biscuit']]);
  });

  it.each([
    ['2 photos added', createTestPet()],
    ['2 photos sent to Sam for approval', createSharedPet()],
  ])('announces a finished batch once, as "%s"', async (expectedText, pet) => {
    await enqueuePhotos(2, pet);

    expect(showToastSpy.mock.calls).toMatchObject([[{ text1: expectedText }]]);
  });

  it('omits the failure of an earlier batch from the toast of a later one', async () => {
    fileTransfer.upload.mockResolvedValueOnce(createUploadError(422, 'invalid_media'));
    await enqueuePhotos(1);

    enqueueUploads(fileTransfer, [{ pet: createTestPet(), media: createTestMedia('later') }]);
    await jest.advanceTimersByTimeAsync(0);

    expect(showToastSpy.mock.calls).toMatchObject([
      [{ text1: '1 photo wasn’t added' }],
      [{ text1: '1 photo added' }],
    ]);
  });
});
