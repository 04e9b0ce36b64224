import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import type { Photo } from '@/network/generated';

import { mockAlbum } from '../support/albumApi';
import { createPhotoPage, createTestPhoto } from '../support/factories';
import { fakeVideoPlayer } from '../support/fakeVideoPlayer';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const olderPhoto = createTestPhoto({ id: 'photo-2', caption: 'Muddy paws' });

async function openViewer(photos: Photo[] = [createTestPhoto()]) {
  mockAlbum({ photos });
  const app = await renderApp('/pets/biscuit/viewer?photoId=photo-1');
  await screen.findByText('First swim');
  await advanceTime(0);
  return app;
}

function getDisplayImages() {
  return screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.accessible);
}

async function emitPlayerEvent(name: string, payload?: object) {
  act(() => void fakeVideoPlayer.emit(name, payload));
  await advanceTime(0);
}

async function deleteCurrentPhoto(remainingPhotos: Photo[]) {
  mockResponse('POST /pets/biscuit/photo-deletions');
  mockAlbum({ photos: remainingPhotos });
  await pressControl('Delete');
  await pressControl('Delete');
}

describe('Photo Viewer', () => {
  it('shows the pet’s age on the photo’s date', async () => {
    await openViewer();

    expect(screen.getByText('Biscuit was 2 years old')).toBeOnTheScreen();
  });

  it('moves to a photo pressed in the filmstrip', async () => {
    await openViewer([createTestPhoto(), olderPhoto]);

    await pressControl(/Muddy paws/);

    expect(screen.getByText('Muddy paws')).toBeOnTheScreen();
  });

  it('prefetches the neighbouring photo', async () => {
    await openViewer([createTestPhoto(), olderPhoto]);

    expect(getRequests('GET /photos/photo-2/url')).toMatchObject([
      { query: { variant: 'display' } },
    ]);
  });

  it('loads the next page before the last loaded photo is reached', async () => {
    mockAlbum();
    const firstPage = createPhotoPage([createTestPhoto()], { nextCursor: 'older' });
    onRoute('GET /pets/biscuit/photos').reply(({ url }) => [
      200,
      url?.includes('cursor=older') ? createPhotoPage([olderPhoto]) : firstPage,
    ]);

    await renderApp('/pets/biscuit/viewer?photoId=photo-1');

    expect(await screen.findByRole('button', { name: /Muddy paws/ })).toBeOnTheScreen();
  });

  it('confirms a download that finishes after the viewer has closed', async () => {
    const { services } = await openViewer();
    services.mediaLibrary.saveFile.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000)),
    );
    await pressControl('Save');
    await pressControl('Close');

    await advanceTime(1000);

    expect(await screen.findByText('Saved to your phone')).toBeOnTheScreen();
  });

  it('saves an edited caption, date and gallery', async () => {
    mockResponse('PATCH /photos/photo-1', createTestPhoto());
    await openViewer();
    await pressControl('Edit');
    await enterText('Caption', ' Second swim ');
    await pressControl(/^Date:/);
    await enterText('Date picker', '2026-07-01');
    await pressControl(/^Gallery:/);
    await pressControl(/^Walks/, 'radio');

    await pressControl('Save');

    expect(getRequests('PATCH /photos/photo-1')[0]?.body).toEqual({
      caption: 'Second swim',
      takenDate: '2026-07-01',
      galleryId: 'walks',
    });
  });

  it('sends only the field that was edited', async () => {
    mockResponse('PATCH /photos/photo-1', createTestPhoto());
    await openViewer();
    await pressControl('Edit');
    await enterText('Caption', 'Second swim');

    await pressControl('Save');

    expect(getRequests('PATCH /photos/photo-1')[0]?.body).toEqual({ caption: 'Second swim' });
  });

  it('closes an unchanged edit without a request', async () => {
    await openViewer();
    await pressControl('Edit');

    await pressControl('Save');

    expect(screen.queryByText('Edit photo')).toBeNull();
    expect(getRequests('PATCH /photos/photo-1')).toEqual([]);
  });

  it('asks before the screen reader’s escape gesture discards a caption', async () => {
    await openViewer();
    await pressControl('Edit');
    await enterText('Caption', 'Second swim');

    fireEvent(screen.getByText('Edit photo'), 'accessibilityEscape');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sets the photo as the cover', async () => {
    mockResponse('PATCH /pets/biscuit', {});
    await openViewer();

    await pressControl('Set cover');

    expect(getRequests('PATCH /pets/biscuit')[0]?.body).toEqual({ coverPhotoId: 'photo-1' });
  });

  it('moves to the next photo after a deletion', async () => {
    await openViewer([createTestPhoto(), olderPhoto]);

    await deleteCurrentPhoto([olderPhoto]);

    expect(await screen.findByText('Muddy paws')).toBeOnTheScreen();
  });

  it('closes when its last photo is deleted', async () => {
    const { getPathname } = await openViewer();

    await deleteCurrentPhoto([]);

    await waitFor(() => expect(getPathname()).toBe('/'));
  });

  it('deletes the downloaded copy after saving it to the library', async () => {
    const { services } = await openViewer();

    await pressControl('Save');

    expect(services.fileTransfer.deleteFile).toHaveBeenCalledWith(
      'file:///cache/lapful-2026-12-08-photo-1.jpg',
    );
  });

  it('explains a denied permission to save', async () => {
    const { services } = await openViewer();
    services.mediaLibrary.requestSavePermission.mockResolvedValue(false);

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('tells the owner who can see the photo', async () => {
    mockResponse('GET /pets/biscuit/viewers', {
      items: [{ id: 'seat-1', displayName: 'Grandma' }],
    });
    await openViewer();

    await pressControl('Details');

    expect(await screen.findByText('You, Grandma')).toBeOnTheScreen();
  });

  it('sets the audience of a photo in no gallery to everyone', async () => {
    mockResponse('GET /pets/biscuit/viewers', { items: [] });
    mockResponse('PATCH /photos/photo-1', createTestPhoto());
    await openViewer([createTestPhoto({ audience: 'family' })]);
    await pressControl('Details');

    await pressControl(/^Family only/, 'switch');

    expect(getRequests('PATCH /photos/photo-1')[0]?.body).toEqual({ audience: 'everyone' });
  });

  it('loads an image again on reopening after its URL renewal failed', async () => {
    await openViewer();
    onRoute('GET /photos/[^/]+/url').networkError();
    fireEvent(getDisplayImages()[0]!, 'error');
    await screen.findByText('This didn’t load in full.');
    await pressControl('Close');

    act(() => router.push('/pets/biscuit/viewer?photoId=photo-1'));
    await screen.findByText('First swim');

    expect(getDisplayImages()).toHaveLength(1);
  });

  it('shows the not-found state for a deleted photo', async () => {
    mockError('GET /photos/photo-1', 404, 'not_found');

    await renderApp('/photos/photo-1');

    expect(await screen.findByText('This photo is gone')).toBeOnTheScreen();
  });
});

describe('a video', () => {
  const video = createTestPhoto({ mediaType: 'video' });

  it('starts playing automatically', async () => {
    await openViewer([video]);

    expect(fakeVideoPlayer.play).toHaveBeenCalledTimes(1);
  });

  it('continues from the same position with a new URL after a playback error', async () => {
    await openViewer([video]);
    await emitPlayerEvent('timeUpdate', { currentTime: 42 });

    await emitPlayerEvent('statusChange', { status: 'error' });

    expect(fakeVideoPlayer.replaceAsync).toHaveBeenCalledTimes(2);
    expect(fakeVideoPlayer.currentTime).toBe(42);
  });

  it('reports a failure when the new URL fails too', async () => {
    await openViewer([video]);

    await emitPlayerEvent('statusChange', { status: 'error' });
    await emitPlayerEvent('statusChange', { status: 'error' });

    expect(screen.getByText('This didn’t play. Try again.')).toBeOnTheScreen();
  });

  it('replays from the start after it has ended', async () => {
    await openViewer([video]);
    await emitPlayerEvent('playToEnd');

    await pressControl('Play');

    expect(fakeVideoPlayer.replay).toHaveBeenCalledTimes(1);
  });

  it('seeks with a screen reader’s adjust gesture', async () => {
    await openViewer([video]);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(fakeVideoPlayer.seekBy).toHaveBeenCalledWith(5);
  });
});

describe('a live photo', () => {
  const livePhoto = createTestPhoto({ mediaType: 'live' });

  it('does not play automatically', async () => {
    await openViewer([livePhoto]);

    expect(fakeVideoPlayer.play).not.toHaveBeenCalled();
  });

  it('plays on request', async () => {
    await openViewer([livePhoto]);

    await pressControl('Play live photo');

    expect(fakeVideoPlayer.play).toHaveBeenCalledTimes(1);
  });
});
