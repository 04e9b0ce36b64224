import { FlashList } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { invalidatePet } from '@/query/invalidation';

import { mockAlbum } from '../support/albumApi';
import { createPhotoPage, createTestPet, createTestPhoto } from '../support/factories';
import { axiosMock, getRequests, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, pressControl, pullToRefresh, renderApp } from '../support/renderApp';

const RESPONSE_DELAY_MS = 1000;

/** Long enough that its end is off screen. */
const firstPage = createPhotoPage(
  Array.from({ length: 200 }, (_, index) => createTestPhoto({ id: `photo-${index}` })),
  { nextCursor: 'older' },
);
const olderPage = createPhotoPage([createTestPhoto({ id: 'oldest', takenDate: '2025-03-01' })]);

function listRequestedCursors() {
  return getRequests('GET /pets/biscuit/photos').map(({ query }) => query.cursor ?? 'none');
}

async function reachEndOfGrid() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await advanceTime(RESPONSE_DELAY_MS);
}

beforeEach(async () => {
  mockAlbum();
  mockResponse('GET /pets', { items: [createTestPet()] });
  onRoute('GET /pets/biscuit/photos').reply(({ url }) => {
    const response = [200, url?.includes('cursor=older') ? olderPage : firstPage];
    return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, response));
  });
  await renderApp('/pets/biscuit');
  await screen.findByText('December 2026');
  axiosMock.resetHistory();
});

describe('an album with two loaded pages', () => {
  beforeEach(async () => {
    await reachEndOfGrid();
    axiosMock.resetHistory();
  });

  it('refetches only the first page on pull to refresh', async () => {
    await pullToRefresh();
    await advanceTime(2 * RESPONSE_DELAY_MS);

    expect(listRequestedCursors()).toEqual(['none']);
  });

  it('refetches only the first page when it is reopened', async () => {
    await pressControl('Back');

    await pressControl(/Biscuit/);
    await advanceTime(2 * RESPONSE_DELAY_MS);

    expect(listRequestedCursors()).toEqual(['none']);
  });

  it('keeps both pages on pull to refresh while offline', async () => {
    act(() => onlineManager.setOnline(false));

    await pullToRefresh();

    expect(screen.UNSAFE_getByType(FlashList).props.data).toContainEqual(
      expect.objectContaining({ type: 'month', newestDate: '2025-03-01' }),
    );
  });
});

describe('an album that is being refetched', () => {
  it('loads the next page afterwards if the end of the grid was reached', async () => {
    void invalidatePet('biscuit');
    await advanceTime(1);

    await reachEndOfGrid();

    expect(listRequestedCursors()).toEqual(['none', 'older']);
  });
});
