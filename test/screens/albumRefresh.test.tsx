import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { mockAlbum } from '../support/albumApi';
import { createPhotoPage, createTestPhoto } from '../support/factories';
import { axiosMock, getRequests, onRoute } from '../support/mockApi';
import { advanceTime, pullToRefresh, renderApp } from '../support/renderApp';

const RESPONSE_DELAY_MS = 1000;

const firstPage = createPhotoPage([createTestPhoto()], { nextCursor: 'older' });
const olderPage = createPhotoPage([createTestPhoto({ id: 'photo-2', takenDate: '2025-03-01' })]);

/** Both pages load at once, because the end of each is on screen. */
async function openAlbumWithTwoPages() {
  mockAlbum();
  onRoute('GET /pets/biscuit/photos').reply(({ url }) => {
    const response = [200, url?.includes('cursor=older') ? olderPage : firstPage];
    return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, response));
  });
  await renderApp('/pets/biscuit');
  await screen.findByText('December 2026');
  await screen.findByText('March 2025');
}

describe('pull to refresh in an album', () => {
  beforeEach(openAlbumWithTwoPages);

  it('does not refetch later pages that are far from the top', async () => {
    const photos = Array.from({ length: 200 }, (_, index) => createTestPhoto({ id: `${index}` }));
    onRoute('GET /pets/biscuit/photos').reply(
      200,
      createPhotoPage(photos, { nextCursor: 'older' }),
    );
    axiosMock.resetHistory();

    await pullToRefresh();

    expect(getRequests('GET /pets/biscuit/photos')).toEqual([{ query: {} }]);
  });

  it('loads the next page again if the end of the first is on screen', async () => {
    await pullToRefresh();

    await advanceTime(2 * RESPONSE_DELAY_MS);

    expect(await screen.findByText('March 2025')).toBeOnTheScreen();
  });

  it('keeps every page while offline', async () => {
    act(() => onlineManager.setOnline(false));

    await pullToRefresh();

    expect(screen.getByText('March 2025')).toBeOnTheScreen();
  });
});
