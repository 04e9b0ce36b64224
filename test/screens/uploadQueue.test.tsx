import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as photoDescriptions from '@/i18n/describePhoto';

import { mockAlbum } from '../support/albumApi';
import { createTestGallery } from '../support/factories';
import { createPickerServices, createUploadError } from '../support/fakeMedia';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import {
  APRIL_JPEG,
  mockUploadTarget,
  pickFromLibrary,
  renderPickedFiles,
} from '../support/uploadScreen';

const NO_RESPONSE = new Promise<never>(() => undefined);

async function submitPhoto(firstResponse: ReturnType<typeof createUploadError> | Promise<never>) {
  const services = createPickerServices({ 'a.jpg': APRIL_JPEG });
  services.fileTransfer.upload.mockImplementationOnce(async () => firstResponse);
  const app = await renderPickedFiles(services);
  await pressControl('Add 1 photo');
  return app;
}

beforeEach(() => mockUploadTarget());

describe('upload queue in the album', () => {
  it('shows the progress of the transfer', async () => {
    const { listUploads } = await submitPhoto(NO_RESPONSE);

    act(() => listUploads()[0]?.onProgress?.(0.4));

    expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 40 });
  });

  it('re-renders no tile for progress', async () => {
    mockAlbum();
    const { listUploads } = await submitPhoto(NO_RESPONSE);
    await screen.findByLabelText(/^Photo, /);
    // Each render of a tile describes its photo once.
    const describePhoto = jest.spyOn(photoDescriptions, 'describePhoto');

    act(() => listUploads()[0]?.onProgress?.(0.4));

    expect(describePhoto).not.toHaveBeenCalled();
  });

  it('cancels a file from the sheet', async () => {
    const { listUploads } = await submitPhoto(NO_RESPONSE);
    await pressControl('Uploading 1 of 1');

    await pressControl('Cancel 21 Apr 2023');

    expect(listUploads()[0]?.signal?.aborted).toBe(true);
  });

  it('cancels every file after a confirmation', async () => {
    const { listUploads } = await submitPhoto(NO_RESPONSE);
    await pressControl('Uploading 1 of 1');
    await pressControl('Cancel all');

    await pressControl('Stop uploading');

    expect(listUploads()[0]?.signal?.aborted).toBe(true);
  });

  it.each(['Retry 21 Apr 2023', 'Retry all'])('sends a failed file again on "%s"', async (name) => {
    await submitPhoto(createUploadError(413, 'quota_exceeded'));
    await pressControl('1 photo wasn’t added');

    await pressControl(name);

    expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
  });

  it('offers no retry for a damaged file', async () => {
    await submitPhoto(createUploadError(422, 'invalid_media'));

    await pressControl('1 photo wasn’t added');

    await screen.findByText('That file is damaged or incomplete.');
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  it('offers the paywall for a file over the quota', async () => {
    const { getPathname } = await submitPhoto(createUploadError(413, 'quota_exceeded'));
    await pressControl('1 photo wasn’t added');

    await pressControl('Upgrade');

    expect(getPathname()).toBe('/paywall');
  });

  it('lists a duplicate until it is dismissed', async () => {
    await submitPhoto(createUploadError(409, 'duplicate_photo'));
    await pressControl(/^Already in this album/);

    await pressControl('Dismiss all');

    expect(screen.queryByText('Already in this album')).toBeNull();
  });

  it('continues after the user leaves the album', async () => {
    await submitPhoto(createUploadError(503, 'service_unavailable'));
    act(() => router.dismissTo('/'));

    await advanceTime(1000);

    expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
  });
});

describe('an upload whose gallery was deleted', () => {
  async function openFailedUpload() {
    const services = createPickerServices({ 'a.jpg': APRIL_JPEG });
    services.fileTransfer.upload.mockResolvedValueOnce(createUploadError(404, 'not_found'));
    await renderApp('/pets/biscuit/upload?galleryId=walks', { services });
    await pickFromLibrary();
    mockAlbum({ photos: [], galleries: [createTestGallery({ id: 'naps', name: 'Naps' })] });
    await pressControl('Add 1 photo');
    await pressControl('1 photo wasn’t added');
    return services;
  }

  it('names the gallery as the cause', async () => {
    await openFailedUpload();

    expect(screen.getByText('Its gallery isn’t available any more.')).toBeOnTheScreen();
  });

  it('offers no retry into the same gallery', async () => {
    await openFailedUpload();

    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  it('is sent to the gallery that the user chooses', async () => {
    const { fileTransfer } = await openFailedUpload();

    await pressControl('Choose another gallery');
    await pressControl(/^Naps/, 'radio');

    expect(fileTransfer.upload.mock.lastCall).toMatchObject([{ fields: { galleryId: 'naps' } }]);
  });
});
