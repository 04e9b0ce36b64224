import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  invalidateOverview,
  invalidatePet,
  matchResource,
  MEDIA_URL_QUERY_KEY,
} from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';
import { handleSeatRevoked } from '@/services/revocation';

import { mockAlbum } from '../support/albumApi';
import { createSharedPet, createTestPet, createTestPhoto } from '../support/factories';
import { mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createActiveSeat, mockSeats } from '../support/seatApi';

const REVOKED_TITLE = 'That album is no longer shared with you';

async function openSharedAlbum() {
  mockAlbum({ pet: createSharedPet() });
  const app = await renderApp('/pets/biscuit');
  await screen.findByText('December 2026');
  return app;
}

async function receiveRevocationPush(petId: string) {
  act(() => handleSeatRevoked(petId));
  await advanceTime(0);
}

describe('losing an open album', () => {
  it.each([
    ['seat_revoked', 403, REVOKED_TITLE],
    ['album_closed', 403, 'That album is closed for now'],
    ['not_found', 404, 'That album isn’t here any more'],
  ] as const)(
    'explains %s on My Pets after a photo request',
    async (code, status, expectedTitle) => {
      const { getPathname } = await openSharedAlbum();
      const details = code === 'not_found' ? undefined : { petId: 'biscuit' };
      mockError('GET /pets/biscuit', status, code, details);
      mockError('GET /photos/[^/]+/url', status, code, details);

      await pressControl(/First swim/);

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(getPathname()).toBe('/');
    },
  );

  it('adds no error toast when a failed action reveals the revocation', async () => {
    await openSharedAlbum();
    await pressControl(/First swim/);
    mockError('GET /photos/[^/]+/url', 403, 'seat_revoked', { petId: 'biscuit' });

    await pressControl('Save');

    await screen.findByText(REVOKED_TITLE);
    expect(screen.queryByText('This album is no longer shared with you.')).toBeNull();
  });

  it('stays in the album when only a photo is not found', async () => {
    const { getPathname } = await openSharedAlbum();
    mockError('GET /photos/[^/]+/url', 404, 'not_found');

    await pressControl(/First swim/);
    await advanceTime(1000);

    expect(getPathname()).toBe('/pets/biscuit/viewer');
  });

  it('stays in the album when the photo for a new cover is not found', async () => {
    mockAlbum();
    mockError('PATCH /pets/biscuit', 404, 'not_found');
    const { getPathname } = await renderApp('/pets/biscuit/viewer?photoId=photo-1');

    await pressControl('Set cover');

    await screen.findByText('That isn’t available any more.');
    expect(getPathname()).toBe('/pets/biscuit/viewer');
  });

  it('keeps the owner in a seat preview that is not found', async () => {
    mockAlbum();
    mockSeats([createActiveSeat()]);
    const { getPathname } = await renderApp('/pets/biscuit?asSeatId=seat-1');
    await screen.findByText('December 2026');
    onRoute('GET /pets/biscuit').reply(({ url }) =>
      url?.includes('asSeatId') ? [404, { code: 'not_found' }] : [200, createTestPet()],
    );

    act(() => void invalidatePet('biscuit'));
    await advanceTime(1000);

    expect(getPathname()).toBe('/pets/biscuit');
  });
});

describe('losing an album that is not open', () => {
  it('drops its queries once My Pets no longer lists it', async () => {
    mockResponse('GET /pets', { items: [createSharedPet()] });
    await openSharedAlbum();
    await pressControl('Back');
    mockResponse('GET /pets', { items: [] });

    await act(invalidateOverview);

    expect(queryClient.getQueriesData(matchResource('biscuit'))).toEqual([]);
  });
});

describe('handleSeatRevoked', () => {
  it('drops the album’s queries, media URLs and images', async () => {
    await openSharedAlbum();
    jest.mocked(Image.clearMemoryCache).mockClear();

    await receiveRevocationPush('biscuit');

    expect(queryClient.getQueriesData(matchResource('biscuit'))).toEqual([]);
    expect(queryClient.getQueriesData({ queryKey: [MEDIA_URL_QUERY_KEY] })).toEqual([]);
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  it('closes a single photo of that pet', async () => {
    mockAlbum({ pet: createSharedPet() });
    mockResponse('GET /photos/photo-1', createTestPhoto());
    await renderApp('/photos/photo-1');
    await screen.findByText('First swim');

    await receiveRevocationPush('biscuit');

    expect(await screen.findByText(REVOKED_TITLE)).toBeOnTheScreen();
  });

  it('leaves another pet’s album open', async () => {
    const { getPathname } = await openSharedAlbum();

    await receiveRevocationPush('miso');

    expect(getPathname()).toBe('/pets/biscuit');
  });

  it('explains a revocation only once', async () => {
    await openSharedAlbum();
    await receiveRevocationPush('biscuit');
    await pressControl('OK');

    await receiveRevocationPush('biscuit');

    expect(screen.queryByText(REVOKED_TITLE)).toBeNull();
  });

  it('removes the pet from My Pets even if the refresh fails', async () => {
    mockResponse('GET /pets', { items: [createSharedPet()] });
    await renderApp('/');
    await screen.findByText('Biscuit');
    mockError('GET /pets', 500, 'internal_error');

    await receiveRevocationPush('biscuit');

    expect(screen.queryByText('Biscuit')).toBeNull();
  });
});

describe('holder menu', () => {
  it('lists only the permissions that the seat has', async () => {
    await openSharedAlbum();

    await pressControl('Album options');

    expect(screen.getByText('Sam approves them first')).toBeOnTheScreen();
    expect(screen.queryByText('Download')).toBeNull();
  });

  it.each([
    ['Leave album', 'Leave', 'POST /pets/biscuit/leave'],
    ['Block Sam', 'Block', 'POST /blocks'],
  ] as const)('returns to My Pets after "%s" is confirmed', async (label, confirmLabel, route) => {
    mockResponse(route);
    const { getPathname } = await openSharedAlbum();
    await pressControl('Album options');

    await pressControl(label);
    await pressControl(confirmLabel);

    expect(getPathname()).toBe('/');
  });
});
