import { configureApiClient } from '@/network/apiClient';
import { setTokens } from '@/stores/sessionStore';
import type { UploadInput } from '@/stores/uploadStore';

import { createUploadSender } from './uploadSender';
import { createTestPet } from '../../../test/support/factories';
import {
  createTestClip,
  createTestMedia,
  createUploadError,
  createUploadResponse,
  mockUploadChecks,
} from '../../../test/support/fakeMedia';
import { createFakeServices } from '../../../test/support/fakeServices';
import { getRequests, mockResponse } from '../../../test/support/mockApi';

function createTestSender(input: Partial<UploadInput> = {}) {
  const { fileTransfer } = createFakeServices();
  const defaults = { pet: createTestPet(), media: createTestMedia('a') };
  return {
    sendUpload: createUploadSender(fileTransfer, { ...defaults, ...input }),
    uploadMock: fileTransfer.upload,
    listRequests: () => fileTransfer.upload.mock.calls.map(([request]) => request),
  };
}

beforeAll(configureApiClient);
beforeEach(() => {
  setTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });
  mockUploadChecks();
  mockResponse('PATCH /pets/biscuit', createTestPet());
});

describe('createUploadSender', () => {
  it('posts only the fields that have a value', async () => {
    const { sendUpload, listRequests } = createTestSender({ caption: 'First swim' });

    await sendUpload({});

    expect(listRequests()[0]?.fields).toEqual({
      petId: 'biscuit',
      mediaType: 'jpg',
      takenDate: '2023-04-21',
      caption: 'First swim',
    });
  });

  it('sends no bytes if the check refuses the file', async () => {
    mockUploadChecks({ freeBytes: 0 });
    const { sendUpload, uploadMock } = createTestSender();

    await expect(sendUpload({})).rejects.toMatchObject({ response: { status: 413 } });

    expect(uploadMock).not.toHaveBeenCalled();
  });

  it('repeats the Idempotency-Key after a lost response, even at full quota', async () => {
    const { sendUpload, uploadMock, listRequests } = createTestSender();
    uploadMock.mockRejectedValueOnce(new Error('connection reset'));
    await expect(sendUpload({})).rejects.toThrow('connection reset');
    mockUploadChecks({ freeBytes: 0 });

    await sendUpload({});

    expect(listRequests().map(({ headers }) => headers['Idempotency-Key'])).toEqual(['a', 'a']);
  });

  it('sends again with a new access token after a 401', async () => {
    mockResponse('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
    const { sendUpload, uploadMock, listRequests } = createTestSender();
    uploadMock.mockResolvedValueOnce(createUploadError(401, 'unauthenticated'));

    await sendUpload({});

    expect(listRequests().map(({ headers }) => headers.Authorization)).toEqual([
      'Bearer access-1',
      'Bearer access-2',
    ]);
  });

  it('stages the still again after it has expired', async () => {
    const { sendUpload, uploadMock, listRequests } = createTestSender({
      media: createTestClip('a', 'live'),
    });
    uploadMock
      .mockResolvedValueOnce(createUploadResponse('still-1'))
      .mockResolvedValueOnce(createUploadError(410, 'upload_expired'))
      .mockResolvedValueOnce(createUploadResponse('still-2'));

    await sendUpload({});

    expect(listRequests()).toMatchObject([
      { url: 'http://localhost/uploads', fileUri: 'a.jpg' },
      { url: 'http://localhost/photos', fileUri: 'a.mov', fields: { stillUploadId: 'still-1' } },
      { url: 'http://localhost/uploads', fileUri: 'a.jpg' },
      { url: 'http://localhost/photos', fileUri: 'a.mov', fields: { stillUploadId: 'still-2' } },
    ]);
  });

  it('sends a video whose poster frame the server refuses', async () => {
    const { sendUpload, uploadMock, listRequests } = createTestSender({
      media: createTestClip('a', 'video'),
    });
    uploadMock.mockResolvedValueOnce(createUploadError(422, 'invalid_media'));

    await sendUpload({});

    expect(listRequests()[1]?.fields).toEqual({
      petId: 'biscuit',
      mediaType: 'video',
      takenDate: '2023-04-21',
    });
  });

  it('fails for a live photo whose still the server refuses', async () => {
    const { sendUpload, uploadMock } = createTestSender({ media: createTestClip('a', 'live') });
    uploadMock.mockResolvedValueOnce(createUploadError(422, 'invalid_media'));

    await expect(sendUpload({})).rejects.toThrow('POST /uploads failed with status 422');
  });

  it('sends an unchecked live photo as a still if the plan excludes video', async () => {
    mockUploadChecks({ allowsVideo: false });
    const { sendUpload, listRequests } = createTestSender({ media: createTestClip('a', 'live') });

    await sendUpload({});

    expect(listRequests()).toMatchObject([{ fileUri: 'a.jpg', fields: { mediaType: 'jpg' } }]);
  });

  it('uses the album’s copy as the cover if the file is a duplicate', async () => {
    const { sendUpload, uploadMock } = createTestSender({ isCover: true });
    uploadMock.mockResolvedValue(createUploadError(409, 'duplicate_photo', { photoId: 'photo-7' }));

    await sendUpload({});

    expect(getRequests('PATCH /pets/biscuit')).toMatchObject([
      { body: { coverPhotoId: 'photo-7' } },
    ]);
  });
});
