import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as photoDescriptions from '@/i18n/describePhoto';

import { mockAlbum } from '../support/albumApi';
import { createSharedPet, createTestPhoto } from '../support/factories';
import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { enterText, pressControl, pullToRefresh, renderApp } from '../support/renderApp';

const photos = ['one', 'two', 'three'].map((name) => createTestPhoto({ id: name, caption: name }));
const photoIds = ['one', 'two'];

async function selectTwoPhotos() {
  const app = await renderApp('/pets/biscuit');
  fireEvent(await screen.findByLabelText(/, one$/), 'longPress');
  await pressControl(/, two$/);
  return app;
}

describe('selecting many photos', () => {
  beforeEach(() => {
    mockAlbum({ photos });
    mockResponse('PATCH /pets/biscuit/photos');
    mockResponse('POST /pets/biscuit/photo-deletions');
  });

  it('moves them to a gallery in one request', async () => {
    await selectTwoPhotos();

    await pressControl('Move');
    await pressControl(/^Walks/, 'radio');

    expect(getRequests('PATCH /pets/biscuit/photos')).toMatchObject([
      { body: { photoIds, update: { galleryId: 'walks' } } },
    ]);
  });

  it('changes their date in one request', async () => {
    await selectTwoPhotos();

    await pressControl('Date');
    await enterText('Date picker', '2025-06-01');

    expect(getRequests('PATCH /pets/biscuit/photos')).toMatchObject([
      { body: { photoIds, update: { takenDate: '2025-06-01' } } },
    ]);
  });

  it('deletes them in one request after a confirmation', async () => {
    await selectTwoPhotos();
    await pressControl('Delete');
    await screen.findByText('Delete 2 photos?');

    await pressControl('Delete');

    expect(getRequests('POST /pets/biscuit/photo-deletions')).toMatchObject([
      { body: { photoIds } },
    ]);
  });

  it('saves each to the phone', async () => {
    const { services } = await selectTwoPhotos();

    await pressControl('Save');

    expect(services.mediaLibrary.saveFile).toHaveBeenCalledTimes(2);
  });

  it('saves no photo twice when a failed save is retried', async () => {
    const { services } = await selectTwoPhotos();
    services.mediaLibrary.saveFile
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(new Error('storage is full'));
    await pressControl('Save');
    await screen.findByText(/went wrong/);
    services.mediaLibrary.saveFile.mockClear();

    await pressControl('Save');

    expect(services.mediaLibrary.saveFile.mock.calls).toMatchObject([
      [{ name: expect.stringMatching(/-two\.jpg$/) }],
    ]);
  });

  it('stops counting a photo that a refresh removes', async () => {
    await selectTwoPhotos();
    mockAlbum({ photos: photos.slice(1) });

    await pullToRefresh();

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  it('keeps the selection when a change fails', async () => {
    mockError('PATCH /pets/biscuit/photos', 500, 'internal_error');
    await selectTwoPhotos();

    await pressControl('Move');
    await pressControl(/^Walks/, 'radio');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('drops a photo that the server no longer has when a change fails', async () => {
    mockError('PATCH /pets/biscuit/photos', 404, 'not_found');
    await selectTwoPhotos();
    mockAlbum({ photos: photos.slice(1) });

    await pressControl('Move');
    await pressControl(/^Walks/, 'radio');

    await waitFor(() => expect(screen.queryByLabelText(/, one/)).not.toBeOnTheScreen());
  });

  it('offers no action that a selected photo does not allow', async () => {
    const capabilities = { edit: false, delete: false, download: false, report: true };
    mockAlbum({
      pet: createSharedPet(),
      photos: photos.map((photo) => ({ ...photo, capabilities })),
    });

    await selectTwoPhotos();

    expect(screen.queryByRole('button', { name: /^(Move|Date|Save|Delete)$/ })).toBeNull();
  });

  it('re-renders only the tile that is toggled', async () => {
    await renderApp('/pets/biscuit');
    const tile = await screen.findByLabelText(/, two$/);
    // Each render of a tile describes its photo once.
    const describePhoto = jest.spyOn(photoDescriptions, 'describePhoto');

    fireEvent(tile, 'longPress');

    expect(describePhoto.mock.calls.map(([photo]) => photo.id)).toEqual(['two']);
  });
});
