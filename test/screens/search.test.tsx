import { screen } from '@testing-library/react-native';

import { mockAlbum } from '../support/albumApi';
import { getRequests, mockResponse } from '../support/mockApi';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

function getPhotoQueries() {
  return getRequests('GET /pets/biscuit/photos').map(({ query }) => query);
}

describe('Search', () => {
  it('sends one request after typing pauses', async () => {
    mockAlbum();
    await renderApp('/pets/biscuit/search');

    await enterText('Search captions', '100');
    await enterText('Search captions', '100% & café ');
    await advanceTime(300);

    expect(getPhotoQueries()).toEqual([{}, { search: '100% & café' }]);
  });

  it.each(['100% good', 'a%20b', 'a+b & café'])(
    'opens the viewer on the results of "%s"',
    async (search) => {
      mockAlbum();
      await renderApp('/pets/biscuit/search');
      await enterText('Search captions', search);
      await advanceTime(300);

      await pressControl(/^Photo, /);
      await screen.findByRole('button', { name: 'Save' });

      expect(getPhotoQueries().at(-1)).toEqual({ search });
    },
  );

  it('filters by media type and uploader', async () => {
    mockAlbum();
    mockResponse('GET /pets/biscuit/uploaders', { items: [{ id: 'rose', displayName: 'Rose' }] });
    await renderApp('/pets/biscuit/search');

    await pressControl('Filters');
    await pressControl('Video', 'radio');
    await pressControl('Rose', 'radio');

    expect(getPhotoQueries().at(-1)).toEqual({ mediaType: 'video', uploaderId: 'rose' });
  });

  it('drops the month of an earlier jump when the text changes', async () => {
    mockAlbum();
    mockResponse('GET /pets/biscuit/months', { items: [{ month: '2018-04', photoCount: 1 }] });
    await renderApp('/pets/biscuit/search');
    await pressControl(/^December 2026/);
    await pressControl('April 2018, 1 photo');

    await enterText('Search captions', 'swim');
    await advanceTime(300);

    expect(getPhotoQueries().at(-1)).toEqual({ search: 'swim' });
  });

  it('offers to clear a search without results', async () => {
    mockAlbum({ photos: [] });
    await renderApp('/pets/biscuit/search');
    await enterText('Search captions', 'giraffe');

    await pressControl('Clear search');

    expect(screen.getByLabelText('Search captions')).toHaveDisplayValue('');
  });
});
