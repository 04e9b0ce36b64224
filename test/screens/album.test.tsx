import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { TAB_ROLE } from '@/components/common/tabRoles';
import { invalidatePet } from '@/query/invalidation';

import { mockAlbum } from '../support/albumApi';
import {
  createPhotoPage,
  createSharedPet,
  createTestPet,
  createTestPhoto,
} from '../support/factories';
import { axiosMock, getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function getLastPhotoQuery() {
  return getRequests('GET /pets/biscuit/photos').at(-1)?.query;
}

function getTileImage() {
  return screen.UNSAFE_getAllByType(Image).find(({ props }) => props.recyclingKey === 'photo-1')!;
}

async function openAlbum(path = '/pets/biscuit') {
  const app = await renderApp(path);
  await screen.findByText('December 2026');
  return app;
}

describe('Pet Album', () => {
  it('shows the pet’s age in the month header', async () => {
    mockAlbum();

    await openAlbum();

    expect(screen.getByText('2 years, 11 months')).toBeOnTheScreen();
  });

  it('requests a gallery’s photos when its tab is pressed', async () => {
    mockAlbum();
    await openAlbum();

    await pressControl('Walks', TAB_ROLE);

    expect(getLastPhotoQuery()).toEqual({ galleryId: 'walks' });
  });

  it('opens on the first gallery for a seat without viewAll', async () => {
    const pet = createSharedPet();
    mockAlbum({ pet: { ...pet, capabilities: { ...pet.capabilities, viewAll: false } } });

    await renderApp('/pets/biscuit');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Walks' })).toBeSelected();
    expect(screen.queryByRole(TAB_ROLE, { name: 'All' })).toBeNull();
  });

  it('gives a holder Contribute in place of the owner’s actions', async () => {
    mockAlbum({ pet: createSharedPet() });

    await openAlbum();

    expect(screen.getByRole('button', { name: 'Contribute' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Manage seats|Edit|Add photo/ })).toBeNull();
  });

  it('loads the next page near the end of the grid', async () => {
    mockAlbum();
    const olderPage = createPhotoPage([
      createTestPhoto({ id: 'photo-2', takenDate: '2025-03-01' }),
    ]);
    const firstPage = createPhotoPage([createTestPhoto()], { nextCursor: 'older' });
    onRoute('GET /pets/biscuit/photos').reply(({ url }) => [
      200,
      url?.includes('cursor=older') ? olderPage : firstPage,
    ]);

    await openAlbum();

    expect(await screen.findByText('March 2025')).toBeOnTheScreen();
  });

  it('shows a failed request as an error, not as an empty album', async () => {
    mockAlbum();
    mockError('GET /pets/biscuit/photos', 500, 'internal_error');

    await renderApp('/pets/biscuit');

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  });

  it('shows the owner the empty state of an album without photos', async () => {
    mockAlbum({ pet: createTestPet({ photoCount: 0 }), photos: [] });

    await renderApp('/pets/biscuit');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('keeps loaded photos and marks them when the phone goes offline', async () => {
    mockAlbum();
    await openAlbum();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByLabelText('Photo, 8 December 2026, First swim, Offline')).toBeOnTheScreen();
  });

  it('reopens offline long after it was last visited', async () => {
    mockAlbum();
    mockResponse('GET /pets', { items: [createTestPet()] });
    await openAlbum();
    await pressControl('Back');
    act(() => onlineManager.setOnline(false));
    await advanceTime(6 * 60 * 1000);

    await pressControl(/Biscuit/);

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  });

  it('drops Contribute when it is reopened right after that permission was switched off', async () => {
    const pet = createSharedPet();
    mockAlbum({ pet });
    mockResponse('GET /pets', { items: [pet] });
    await openAlbum();
    await pressControl('Back');
    mockAlbum({ pet: { ...pet, capabilities: { ...pet.capabilities, upload: false } } });

    await pressControl(/Biscuit/);

    await screen.findByText('December 2026');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Contribute' })).toBeNull());
  });

  it('records the visit of a holder who has new photos', async () => {
    mockAlbum({ pet: createSharedPet({ newPhotoCount: 2 }) });
    mockResponse('POST /pets/biscuit/visits');

    await openAlbum();

    expect(getRequests('POST /pets/biscuit/visits')).toHaveLength(1);
  });

  it('shows the new photos that it counts as seen on return from the viewer', async () => {
    mockAlbum({ pet: createSharedPet() });
    mockResponse('POST /pets/biscuit/visits');
    await openAlbum();
    await pressControl(/First swim/);
    mockAlbum({
      pet: createSharedPet({ newPhotoCount: 1 }),
      photos: [createTestPhoto({ id: 'photo-2', caption: 'Muddy paws' }), createTestPhoto()],
    });

    await pressControl('Close');

    expect(await screen.findByLabelText(/Muddy paws/)).toBeOnTheScreen();
  });

  it('records another visit when a photo arrives while the album is open', async () => {
    mockAlbum({ pet: createSharedPet({ newPhotoCount: 1 }) });
    onRoute('POST /pets/biscuit/visits').reply(() => {
      mockResponse('GET /pets/biscuit', createSharedPet({ newPhotoCount: 0 }));
      return [204];
    });
    await openAlbum();
    await advanceTime(0);
    mockResponse('GET /pets/biscuit', createSharedPet({ newPhotoCount: 1 }));

    await act(() => invalidatePet('biscuit'));

    await waitFor(() => expect(getRequests('POST /pets/biscuit/visits')).toHaveLength(2));
  });
});

describe('a tile’s image', () => {
  beforeEach(() => mockAlbum());

  it('is cached in memory only', async () => {
    await openAlbum();

    expect(getTileImage().props.cachePolicy).toBe('memory');
  });

  it('keeps its URL when a refetch brings a new one', async () => {
    await openAlbum();
    mockAlbum({ photos: [createTestPhoto({ previewUrl: 'http://localhost/media/newer' })] });

    await act(() => invalidatePet('biscuit'));
    await advanceTime(0);

    expect(getTileImage().props.source.uri).toBe('http://localhost/media/photo-1/preview');
  });

  it('requests a new URL once, however often loading fails', async () => {
    await openAlbum();

    fireEvent(getTileImage(), 'error');
    await advanceTime(0);
    fireEvent(getTileImage(), 'error');
    await advanceTime(0);

    expect(getRequests('GET /photos/photo-1/url')).toHaveLength(1);
  });
});

describe('jump to a month', () => {
  it('requests the page that starts at that month', async () => {
    mockAlbum();
    mockResponse('GET /pets/biscuit/months', { items: [{ month: '2018-04', photoCount: 83 }] });
    await openAlbum();

    await pressControl(/^December 2026/);
    await pressControl('April 2018, 83 photos');

    expect(getLastPhotoQuery()).toEqual({ month: '2018-04' });
  });

  it('loads the newer months above the chosen month', async () => {
    mockAlbum();
    mockResponse('GET /pets/biscuit/months', { items: [{ month: '2018-04', photoCount: 1 }] });
    await openAlbum();
    const aprilPage = createPhotoPage([createTestPhoto({ takenDate: '2018-04-02' })], {
      previousCursor: 'newer',
    });
    const mayPage = createPhotoPage([createTestPhoto({ id: 'photo-2', takenDate: '2018-05-02' })]);
    onRoute('GET /pets/biscuit/photos').reply(({ url }) => [
      200,
      url?.includes('before=newer') ? mayPage : aprilPage,
    ]);

    await pressControl(/^December 2026/);
    await pressControl('April 2018, 1 photo');

    expect(await screen.findByText('May 2018')).toBeOnTheScreen();
  });

  it('starts at that month again when it is chosen a second time', async () => {
    mockAlbum();
    mockResponse('GET /pets/biscuit/months', { items: [{ month: '2018-04', photoCount: 83 }] });
    await openAlbum();
    await pressControl(/^December 2026/);
    await pressControl('April 2018, 83 photos');
    await pressControl(/^December 2026/);
    axiosMock.resetHistory();

    await pressControl('April 2018, 83 photos');

    expect(getLastPhotoQuery()).toEqual({ month: '2018-04' });
  });
});

describe('memory card', () => {
  beforeEach(() => {
    mockAlbum();
    const memory = { kind: 'birthday', yearCount: 3, photoCount: 1, cover: createTestPhoto() };
    mockResponse('GET /pets/biscuit/memory', { memory });
    mockResponse('DELETE /pets/biscuit/memory');
  });

  it('opens its photos in the viewer', async () => {
    await openAlbum();

    await pressControl(/^Biscuit is 3 today/);

    expect(getLastPhotoQuery()).toEqual({
      memoryDate: getRequests('GET /pets/biscuit/memory')[0]?.query.date,
    });
    expect(await screen.findByText('8 December 2026')).toBeOnTheScreen();
  });

  it('disappears when dismissed', async () => {
    await openAlbum();

    await pressControl('Dismiss memory');

    expect(screen.queryByText('Biscuit is 3 today')).toBeNull();
  });
});

describe('seat preview', () => {
  beforeEach(() => {
    mockAlbum({ pet: createSharedPet() });
    mockResponse('GET /pets/biscuit/seats', { items: [{ id: 'seat-1', displayName: 'Priya' }] });
  });

  it('names the seat in a banner', async () => {
    await openAlbum('/pets/biscuit?asSeatId=seat-1');

    expect(await screen.findByText('Viewing as Priya')).toBeOnTheScreen();
  });

  it('offers no action that changes the album', async () => {
    await openAlbum('/pets/biscuit?asSeatId=seat-1');

    expect(
      screen.queryByRole('button', { name: /Contribute|Select photos|Album options/ }),
    ).toBeNull();
  });
});
