import { screen } from '@testing-library/react-native';

import {
  createPhotoPage,
  createReadOnlyPet,
  createSharedPet,
  createTestPet,
  createTestPhoto,
} from '../support/factories';
import {
  createPickerServices,
  createUploadError,
  createUploadResponse,
} from '../support/fakeMedia';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { APRIL_JPEG, mockUploadTarget, pickFromLibrary } from '../support/uploadScreen';

async function renderFilledForm() {
  const app = await renderApp('/pets/new', {
    services: createPickerServices({ 'a.jpg': APRIL_JPEG }),
  });
  await pressControl('Dog', 'radio');
  await enterText('Name', ' Biscuit ');
  return app;
}

async function enterDate(label: string, date: string) {
  await pressControl(new RegExp(`^${label}:`));
  await enterText('Date picker', date);
}

async function pickCover() {
  await pressControl('Add a cover photo');
  await pickFromLibrary();
}

beforeEach(() => {
  mockUploadTarget();
  mockResponse('POST /pets', createTestPet());
  mockResponse('PATCH /pets/biscuit', createTestPet());
  mockResponse('DELETE /pets/biscuit');
});

describe('creating a pet', () => {
  it('saves every field', async () => {
    await renderFilledForm();
    await enterText('Breed', 'Toller');
    await enterDate('Birthday', '2024-01-02');
    await enterDate('Joined you', '2024-01-02');

    await pressControl('Save');

    expect(getRequests('POST /pets')[0]?.body).toEqual({
      name: 'Biscuit',
      species: 'dog',
      breed: 'Toller',
      birthday: '2024-01-02',
      joinedDate: '2024-01-02',
    });
  });

  it('navigates to the album', async () => {
    const { getPathname } = await renderFilledForm();

    await pressControl('Save');

    expect(getPathname()).toBe('/pets/biscuit');
  });

  it('requires a name and a species', async () => {
    await renderApp('/pets/new');

    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose cat or dog.')).toBeOnTheScreen();
  });

  it.each([
    ['Name', 40],
    ['Breed', 60],
  ])('limits %s to %i characters', async (label, maxLength) => {
    await renderApp('/pets/new');

    await enterText(label, 'a'.repeat(maxLength + 1));

    expect(screen.getByText(`Use ${maxLength} characters or fewer.`)).toBeOnTheScreen();
  });

  it('flags the joined date when the birthday moves past it', async () => {
    await renderApp('/pets/new');
    await enterDate('Joined you', '2024-03-14');

    await enterDate('Birthday', '2024-03-15');

    expect(screen.getByText('This can’t be before the birthday.')).toBeOnTheScreen();
  });

  it.each(['Birthday', 'Joined you'])('refuses a future date for %s', async (label) => {
    await renderApp('/pets/new');

    await enterDate(label, '2999-01-01');

    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  it('opens the paywall at the pet limit and keeps the input behind it', async () => {
    mockError('POST /pets', 402, 'pet_limit_reached');
    const { getPathname } = await renderFilledForm();

    await pressControl('Save');

    expect(getPathname()).toBe('/paywall');
    expect(screen.getByDisplayValue('Biscuit', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('refetches My Pets after a lost response, because the pet may exist', async () => {
    onRoute('POST /pets').networkError();
    await renderFilledForm();
    const initialRequestCount = getRequests('GET /pets').length;

    await pressControl('Save');

    expect(getRequests('GET /pets')).toHaveLength(initialRequestCount + 1);
  });

  it('uploads the picked cover and sets it', async () => {
    const { services } = await renderFilledForm();
    services.fileTransfer.upload.mockResolvedValue(createUploadResponse('photo-9'));
    await pickCover();

    await pressControl('Save');

    expect(getRequests('PATCH /pets/biscuit')).toMatchObject([
      { body: { coverPhotoId: 'photo-9' } },
    ]);
  });

  it('creates one pet when its cover fails and is retried', async () => {
    const { services } = await renderFilledForm();
    services.fileTransfer.upload.mockResolvedValueOnce(createUploadError(413, 'quota_exceeded'));
    await pickCover();
    await pressControl('Save');
    await pressControl('1 photo wasn’t added');

    await pressControl('Retry Cover photo');

    expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
    expect(getRequests('POST /pets')).toHaveLength(1);
  });

  it('uploads nothing after the cover choice is undone', async () => {
    const { services } = await renderFilledForm();
    await pickCover();
    await pressControl('Change cover');
    await pressControl('Undo this choice');

    await pressControl('Save');

    expect(services.fileTransfer.upload).not.toHaveBeenCalled();
  });

  it('asks before discarding input', async () => {
    await renderFilledForm();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a pet', () => {
  it('clears one date and keeps the other fields', async () => {
    await renderApp('/pets/biscuit/edit');
    await pressControl('Clear Joined you');

    await pressControl('Save');

    expect(getRequests('PATCH /pets/biscuit')[0]?.body).toEqual({
      name: 'Biscuit',
      species: 'dog',
      breed: 'Toller',
      birthday: '2024-01-02',
      joinedDate: null,
    });
  });

  it('sets one of the album’s photos as the cover', async () => {
    mockUploadTarget(createTestPet({ cover: createTestPhoto() }));
    mockResponse('GET /pets/biscuit/photos', createPhotoPage([createTestPhoto({ id: 'photo-2' })]));
    await renderApp('/pets/biscuit/edit');
    await pressControl('Change cover');
    await pressControl('Choose from the album');
    await pressControl(/First swim/);

    await pressControl('Save');

    expect(getRequests('PATCH /pets/biscuit')).toMatchObject([
      { body: { coverPhotoId: 'photo-2' } },
    ]);
  });

  it('keeps the input after a failed save', async () => {
    mockError('PATCH /pets/biscuit', 500, 'internal_error');
    await renderApp('/pets/biscuit/edit');
    await enterText('Name', 'Sir Biscuit');

    await pressControl('Save');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sir Biscuit');
  });

  it('shows the photo and seat counts before deletion', async () => {
    mockUploadTarget(createTestPet({ photoCount: 12, holderCount: 2 }));
    await renderApp('/pets/biscuit/edit');

    await pressControl('Delete pet');

    expect(screen.getByText(/all 12 photos.*2 people will lose their seats/)).toBeOnTheScreen();
  });

  it('returns to My Pets after a confirmed deletion', async () => {
    const { getPathname } = await renderApp('/pets/biscuit/edit');
    await enterText('Name', 'Unsaved name');
    await pressControl('Delete pet');

    await pressControl('Delete');

    expect(getRequests('DELETE /pets/biscuit')).toHaveLength(1);
    expect(getPathname()).toBe('/');
  });

  it('offers only deletion for a read-only pet', async () => {
    mockUploadTarget(createReadOnlyPet());

    await renderApp('/pets/biscuit/edit');

    expect(await screen.findByText('Delete pet')).toBeOnTheScreen();
    expect(screen.queryByText('Save')).toBeNull();
  });

  it('shows a seat holder no form', async () => {
    mockUploadTarget(createSharedPet());

    await renderApp('/pets/biscuit/edit');

    expect(await screen.findByText('Only the owner can edit this pet')).toBeOnTheScreen();
  });
});
