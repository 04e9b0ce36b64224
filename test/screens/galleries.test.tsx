import { fireEvent, screen } from '@testing-library/react-native';

import { mockAlbum } from '../support/albumApi';
import { createTestGallery } from '../support/factories';
import { getRequests, mockError, mockResponse } from '../support/mockApi';
import {
  advanceTime,
  enterText,
  pressControl,
  pullToRefresh,
  renderApp,
} from '../support/renderApp';

const familyGallery = createTestGallery({ id: 'home', name: 'At home', audience: 'family' });

function openGalleries() {
  mockAlbum({ galleries: [createTestGallery(), familyGallery] });
  return renderApp('/pets/biscuit/galleries');
}

describe('Galleries', () => {
  it('creates a gallery with its audience and palette', async () => {
    mockResponse('POST /pets/biscuit/galleries', {});
    await openGalleries();
    await pressControl(/^New gallery/);
    await enterText('Name', 'Naps');
    await pressControl('Family only', 'radio');
    await pressControl('Grey', 'radio');

    await pressControl('Save');

    expect(getRequests('POST /pets/biscuit/galleries')[0]?.body).toEqual({
      name: 'Naps',
      audience: 'family',
      palette: 'gray',
    });
  });

  it('keeps the typed name when saving fails', async () => {
    mockError('PATCH /galleries/walks', 500, 'internal_error');
    await openGalleries();
    await pressControl(/^Walks/);
    await enterText('Name', 'Hikes');

    await pressControl('Save');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hikes');
  });

  it('navigates to the paywall from a locked palette', async () => {
    const { getPathname } = await openGalleries();
    await pressControl(/^Walks/);

    await pressControl('Pink, needs the paid plan', 'radio');

    expect(getPathname()).toBe('/paywall');
  });

  it('reorders without dragging', async () => {
    mockResponse('PUT /pets/biscuit/gallery-order');
    await openGalleries();
    await pressControl(/^At home/);

    await pressControl('Move up');

    expect(getRequests('PUT /pets/biscuit/gallery-order')[0]?.body).toEqual({
      galleryIds: ['home', 'walks'],
    });
  });

  it('keeps a deleted Family gallery’s photos Family-only by default', async () => {
    mockResponse('DELETE /galleries/home');
    await openGalleries();
    await pressControl(/^At home/);
    await pressControl('Delete gallery');

    await pressControl('Delete');

    expect(getRequests('DELETE /galleries/home')[0]?.query).toEqual({ audience: 'family' });
  });

  it('shows a deleted Family gallery’s photos to everyone if the owner chooses', async () => {
    mockResponse('DELETE /galleries/home');
    await openGalleries();
    await pressControl(/^At home/);
    await pressControl('Delete gallery');
    await pressControl('Keep them Family only', 'switch');

    await pressControl('Delete');

    expect(getRequests('DELETE /galleries/home')[0]?.query).toEqual({ audience: 'everyone' });
  });

  it('refetches on pull to refresh', async () => {
    await openGalleries();
    await screen.findByText('Walks');
    mockAlbum({ galleries: [createTestGallery({ name: 'Hikes' })] });

    await pullToRefresh();

    expect(await screen.findByText('Hikes')).toBeOnTheScreen();
  });

  it('asks before a screen reader’s escape gesture discards a typed name', async () => {
    await openGalleries();
    await pressControl(/^Walks/);
    await enterText('Name', 'Hikes');

    fireEvent(screen.getByLabelText('Name'), 'accessibilityEscape');
    await advanceTime(0);

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});
