import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import type { Photo } from '@/network/generated';
import { invalidatePet } from '@/query/invalidation';

import { mockAlbum } from '../support/albumApi';
import { createReadOnlyPet, createTestPet, createTestPhoto } from '../support/factories';
import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-haptics');

const APPROVAL_ROUTE = 'POST /pets/biscuit/photo-approvals';
const REJECTION_ROUTE = 'POST /pets/biscuit/photo-rejections';

function createPendingPhoto(id: string, overrides: Partial<Photo> = {}) {
  return createTestPhoto({
    id,
    status: 'pending',
    uploaderName: 'Rose',
    capabilities: { edit: true, delete: true, download: true, report: true },
    ...overrides,
  });
}

async function openQueue(photos = [createPendingPhoto('first')], pet = createTestPet()) {
  mockAlbum({ photos, pet });
  mockResponse(APPROVAL_ROUTE, { photoCount: 1 });
  mockResponse(REJECTION_ROUTE, { photoCount: 1 });
  const app = await renderApp('/pets/biscuit/review');
  await screen.findByText('Only you and the sender can see these for now.');
  return app;
}

describe('Review Queue', () => {
  it('shows the contributor and the gallery', async () => {
    await openQueue([createPendingPhoto('first', { galleryId: 'walks' })]);

    expect(screen.getByText('Rose')).toBeOnTheScreen();
    expect(await screen.findByText(/· Walks$/)).toBeOnTheScreen();
  });

  it('shows the duration of a video without a poster frame', async () => {
    const posterless = { thumbhash: null, width: null, height: null };

    await openQueue([
      createPendingPhoto('first', { ...posterless, mediaType: 'video', durationMs: 12_000 }),
    ]);

    expect(screen.getByText('0:12')).toBeOnTheScreen();
  });

  it('opens a photo in the viewer', async () => {
    const { getPathname } = await openQueue();

    await pressControl(/First swim/);

    expect(getPathname()).toBe('/pets/biscuit/viewer');
  });

  it('updates the album’s badge on the way back', async () => {
    mockAlbum();
    await renderApp('/pets/biscuit');
    await pressControl(/^Review/);
    mockAlbum({ pet: createTestPet({ pendingPhotoCount: 3 }) });

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Review/ })).toHaveTextContent(/3$/);
  });

  it('shows the empty state after the last approval', async () => {
    await openQueue();
    mockAlbum({ photos: [] });

    await pressControl('Approve');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('confirms an approval with a haptic', async () => {
    await openQueue();

    await pressControl('Approve');

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('rejects a photo with a note', async () => {
    await openQueue();

    await pressControl('Reject');
    await enterText('Note (optional)', 'Too blurry');
    await pressControl('Reject');

    expect(getRequests(REJECTION_ROUTE)).toMatchObject([
      { body: { photoIds: ['first'], note: 'Too blurry' } },
    ]);
  });

  it('keeps the note when the rejection fails', async () => {
    await openQueue();
    mockError(REJECTION_ROUTE, 503, 'service_unavailable');

    await pressControl('Reject');
    await enterText('Note (optional)', 'Too blurry');
    await pressControl('Reject');

    await screen.findByText(/briefly unavailable/);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Too blurry');
  });

  it('offers to report a contribution', async () => {
    await openQueue();

    await pressControl('Report');

    expect(screen.getByRole('radio', { name: /Harassment/ })).toBeOnTheScreen();
  });

  it('allows only rejection in a read-only album', async () => {
    await openQueue(undefined, createReadOnlyPet());

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
  });

  it('says offline that reviewing needs a connection', async () => {
    await openQueue();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Approving and rejecting need a connection.')).toBeOnTheScreen();
  });
});

describe('reviewing all photos at once', () => {
  const listedPhotos = [createPendingPhoto('first'), createPendingPhoto('second')];

  it('does not approve a photo that arrives while the confirmation is open', async () => {
    await openQueue(listedPhotos);
    await pressControl('Approve all');
    mockAlbum({ photos: [createPendingPhoto('late', { uploaderName: 'Tom' }), ...listedPhotos] });
    act(() => void invalidatePet('biscuit'));
    await screen.findByText('Tom');

    await pressControl('Approve');

    expect(getRequests(APPROVAL_ROUTE)).toMatchObject([
      { body: { photoIds: ['first', 'second'] } },
    ]);
  });

  it('rejects every listed photo', async () => {
    await openQueue(listedPhotos);

    await pressControl('Reject all');
    await pressControl('Reject');

    expect(getRequests(REJECTION_ROUTE)).toMatchObject([
      { body: { photoIds: ['first', 'second'] } },
    ]);
  });

  it('sends at most 200 photos in one request', async () => {
    await openQueue(
      Array.from({ length: 201 }, (_, index) => createPendingPhoto(`photo-${index}`)),
    );

    await pressControl('Approve all');
    await pressControl('Approve');

    expect(getRequests(APPROVAL_ROUTE).map(({ body }) => body.photoIds.length)).toEqual([200, 1]);
  });
});

describe('a pending photo in the viewer', () => {
  async function openPendingPhoto() {
    const app = await openQueue();
    await pressControl(/First swim/);
    await screen.findByText('Waiting for approval');
    return app;
  }

  it('returns to the queue once the last photo is approved', async () => {
    const { getPathname } = await openPendingPhoto();
    mockAlbum({ photos: [] });

    await pressControl('Approve');

    await screen.findByText('All caught up');
    expect(getPathname()).toBe('/pets/biscuit/review');
  });

  it('can be rejected', async () => {
    await openPendingPhoto();

    await pressControl('Reject');
    await pressControl('Reject');

    expect(getRequests(REJECTION_ROUTE)).toMatchObject([{ body: { photoIds: ['first'] } }]);
  });

  it('offers the owner no Report', async () => {
    await openPendingPhoto();

    expect(screen.queryByText('Report')).toBeNull();
  });
});
