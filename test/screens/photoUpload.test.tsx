import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createSharedPet, createTestAccount, createTestPet } from '../support/factories';
import { createPickerServices, mockUploadChecks } from '../support/fakeMedia';
import { createMovieFixture } from '../support/mediaFixtures';
import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import {
  APRIL_JPEG,
  mockUploadTarget,
  pickFromLibrary,
  renderPickedFiles,
} from '../support/uploadScreen';

const TWO_PHOTOS = { 'a.jpg': APRIL_JPEG, 'b.jpg': APRIL_JPEG };
const VIDEO = { 'clip.mp4': createMovieFixture() };

beforeEach(() => mockUploadTarget());

describe('Photo Upload', () => {
  it('navigates to the album on submit', async () => {
    const { getPathname } = await renderPickedFiles();

    await pressControl('Add 1 photo');

    expect(getPathname()).toBe('/pets/biscuit');
  });

  it('sends each photo with its own caption', async () => {
    const { listUploads } = await renderPickedFiles(createPickerServices(TWO_PHOTOS));
    await enterText('Caption', 'First swim');
    await pressControl('Photo 2 of 2', 'radio');
    await enterText('Caption', ' Drying off ');

    await pressControl('Add 2 photos');

    expect(listUploads()).toMatchObject([
      { fileUri: 'a.jpg', fields: { caption: 'First swim' } },
      { fileUri: 'b.jpg', fields: { caption: 'Drying off' } },
    ]);
  });

  it('replaces the capture date and time of only the photo whose date is edited', async () => {
    const { listUploads } = await renderPickedFiles(createPickerServices(TWO_PHOTOS));
    await pressControl('Date: 21 Apr 2023');
    await enterText('Date picker', '2022-01-05');

    await pressControl('Add 2 photos');

    expect(listUploads().map(({ fields }) => [fields.takenDate, fields.takenTime])).toEqual([
      ['2022-01-05', undefined],
      ['2023-04-21', '19:55:33'],
    ]);
  });

  it('uploads into the gallery that it was opened from', async () => {
    const services = createPickerServices({ 'a.jpg': APRIL_JPEG });
    await renderApp('/pets/biscuit/upload?galleryId=walks', { services });
    await pickFromLibrary();

    await pressControl('Add 1 photo');

    expect(services.fileTransfer.upload.mock.lastCall?.[0].fields.galleryId).toBe('walks');
  });

  it('returns to a caption that is too long instead of submitting', async () => {
    await renderPickedFiles(createPickerServices(TWO_PHOTOS));
    await enterText('Caption', 'a'.repeat(141));
    await pressControl('Photo 2 of 2', 'radio');

    await pressControl('Add 2 photos');

    expect(screen.getByText('Use 140 characters or fewer.')).toBeOnTheScreen();
  });

  it('accepts a batch while offline', async () => {
    await renderApp('/pets/biscuit/upload', { services: createPickerServices(TWO_PHOTOS) });
    await screen.findByText('What has Biscuit been up to?');
    act(() => onlineManager.setOnline(false));
    await pickFromLibrary();

    await pressControl('Add 2 photos');

    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('offers no picker without the upload capability', async () => {
    const pet = createTestPet();
    mockUploadTarget({ ...pet, capabilities: { ...pet.capabilities, upload: false } });

    await renderApp('/pets/biscuit/upload');

    expect(await screen.findByText('You can’t add photos here')).toBeOnTheScreen();
  });
});

describe('picking files', () => {
  it('shows the first file of a later pick', async () => {
    await renderPickedFiles(createPickerServices(TWO_PHOTOS));

    await pickFromLibrary();

    expect(screen.getByRole('radio', { name: 'Photo 3 of 4' })).toBeChecked();
  });

  it('deletes the temporary file of a removed photo', async () => {
    const { services } = await renderPickedFiles(createPickerServices(TWO_PHOTOS));

    await pressControl('Remove this one');

    expect(screen.getByText('Add 1 photo')).toBeOnTheScreen();
    expect(services.fileTransfer.deleteFile.mock.calls).toEqual([['a.jpg']]);
  });

  it('deletes every temporary file when the batch is discarded', async () => {
    const { services } = await renderPickedFiles(createPickerServices(TWO_PHOTOS));
    await pressControl('Close');

    await pressControl('Discard');

    expect(services.fileTransfer.deleteFile.mock.calls).toEqual([['a.jpg'], ['b.jpg']]);
  });

  it('skips an unreadable file and keeps the others', async () => {
    await renderPickedFiles(
      createPickerServices({ 'notes.jpg': Buffer.from('text'), ...TWO_PHOTOS }),
    );

    expect(screen.getByText(/^1 file was left out/)).toBeOnTheScreen();
    expect(screen.getByText('Add 2 photos')).toBeOnTheScreen();
  });

  it('takes the first 100 files of a larger pick', async () => {
    const entries = Array.from({ length: 101 }, (_, index) => [`${index}.jpg`, APRIL_JPEG]);

    await renderPickedFiles(createPickerServices(Object.fromEntries(entries)));

    expect(await screen.findByText('Add 100 photos')).toBeOnTheScreen();
  });

  it('restores a pick that finished after Android closed the app', async () => {
    const services = createPickerServices({ 'shot.jpg': APRIL_JPEG });
    services.mediaPicker.recoverAssets.mockResolvedValueOnce([{ uri: 'shot.jpg' }]);

    await renderApp('/pets/biscuit/upload', { services });

    expect(await screen.findByText('Add 1 photo')).toBeOnTheScreen();
  });

  it.each([
    ['Take a photo', 'Allow camera access'],
    ['Choose from library', 'Allow photo access'],
  ])('explains denied access after "%s"', async (buttonName, expectedTitle) => {
    const { services } = await renderApp('/pets/biscuit/upload');
    services.mediaPicker.pickAssets.mockResolvedValue('denied');

    await pressControl(buttonName);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('as the owner', () => {
  it.each([
    [[], 'Only you will see these.'],
    [['Rose'], 'Rose will see these.'],
    [['Rose', 'Priya'], 'Rose and Priya will see these.'],
    [['Rose', 'Priya', 'Tom'], 'Rose, Priya and 1 other will see these.'],
  ])('names the viewers %j', async (names, expectedText) => {
    const items = names.map((name) => ({ id: name, displayName: name }));
    mockResponse('GET /pets/biscuit/viewers', { items });

    await renderApp('/pets/biscuit/upload');

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('requests the viewers of the chosen gallery', async () => {
    await renderPickedFiles();
    await pressControl('Gallery: No gallery');

    await pressControl(/Walks/, 'radio');

    expect(getRequests('GET /pets/biscuit/viewers').at(-1)?.query).toEqual({ galleryId: 'walks' });
  });

  it('offers only galleries to a seat without viewAll', async () => {
    const pet = createSharedPet();
    mockUploadTarget({ ...pet, capabilities: { ...pet.capabilities, viewAll: false } });
    await renderPickedFiles();

    await pressControl(/^Gallery:/);

    expect(await screen.findByRole('radio', { name: /Walks/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /No gallery/ })).toBeNull();
  });

  it('sends the photos of a batch whose video is refused', async () => {
    mockUploadChecks({ allowsVideo: false });
    const { listUploads } = await renderPickedFiles(
      createPickerServices({ ...VIDEO, ...TWO_PHOTOS }),
    );

    await pressControl('Add 2 photos');

    expect(listUploads()).toMatchObject([{ fileUri: 'a.jpg' }, { fileUri: 'b.jpg' }]);
  });

  it('checks again after the paywall, with the input intact', async () => {
    mockUploadChecks({ allowsVideo: false });
    await renderPickedFiles(createPickerServices(VIDEO));
    await enterText('Caption', 'Zoomies');
    await pressControl('Upgrade');
    mockUploadChecks({ allowsVideo: true });

    await pressControl('Close');

    expect(await screen.findByRole('button', { name: 'Add 1 photo' })).toBeEnabled();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Zoomies');
  });

  it('offers no upgrade to a member whose storage is full', async () => {
    mockResponse('GET /me', createTestAccount({ plan: 'member' }));
    mockUploadChecks({ freeBytes: 0 });

    await renderPickedFiles();

    expect(screen.getByText(/^Your storage is full/)).toBeOnTheScreen();
    expect(screen.queryByText('Upgrade')).toBeNull();
  });
});

describe('as a contributor', () => {
  beforeEach(() => mockUploadTarget(createSharedPet()));

  it('closes without asking when the seat is revoked', async () => {
    mockError('POST /pets/biscuit/upload-checks', 403, 'seat_revoked', { petId: 'biscuit' });

    const { getPathname } = await renderPickedFiles();

    expect(getPathname()).toBe('/');
  });

  it('says that the owner approves first', async () => {
    await renderPickedFiles();

    expect(screen.getByText(/^Sam approves these/)).toBeOnTheScreen();
  });

  it.each([
    [{ allowsVideo: false }, 'This album takes photos only.'],
    [{ freeBytes: 0 }, 'This album is full.'],
  ])('mentions neither plan nor usage for %j', async (albumLimits, expectedText) => {
    mockUploadChecks(albumLimits);

    await renderPickedFiles(createPickerServices(VIDEO));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/plan|upgrade|MB left/i)).toBeNull();
  });
});
