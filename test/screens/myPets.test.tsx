import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { invalidateOverview } from '@/query/invalidation';

import {
  createSharedPet,
  createTestAccount,
  createTestPet,
  createTestPhoto,
} from '../support/factories';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function mockPetWithCover(previewUrl: string) {
  mockResponse('GET /pets', { items: [createTestPet({ cover: createTestPhoto({ previewUrl }) })] });
}

function getCoverImage() {
  return screen.UNSAFE_getAllByType(Image).find(({ props }) => props.recyclingKey === 'photo-1')!;
}

describe('My Pets', () => {
  it('shows the empty state to a user without pets', async () => {
    await renderApp('/');

    expect(await screen.findByText('Add your first pet')).toBeOnTheScreen();
  });

  it('replaces "Add pet" with the upgrade prompt at the pet limit', async () => {
    mockResponse('GET /me', createTestAccount({ canAddPet: false }));
    mockResponse('GET /pets', { items: [createTestPet()] });

    await renderApp('/');

    expect(await screen.findByText('Upgrade to add another pet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add pet' })).toBeNull();
  });

  it('shows the count of new photos on a shared pet', async () => {
    mockResponse('GET /pets', { items: [createSharedPet({ newPhotoCount: 3 })] });

    await renderApp('/');

    expect(await screen.findByText('3 new')).toBeOnTheScreen();
  });

  it('loads a cover again on refresh after its URL renewal failed', async () => {
    mockPetWithCover('http://localhost/media/first');
    onRoute('GET /photos/photo-1/url').networkError();
    await renderApp('/');
    await screen.findByText('Biscuit');
    fireEvent(getCoverImage(), 'error');
    await advanceTime(0);
    mockPetWithCover('http://localhost/media/second');

    await act(invalidateOverview);

    await waitFor(() =>
      expect(getCoverImage().props.source.uri).toBe('http://localhost/media/second'),
    );
  });

  it('saves the choice to hide demos', async () => {
    mockResponse('GET /pets', { items: [createTestPet({ role: 'demo', isDemo: true })] });
    mockResponse('PATCH /me', createTestAccount({ hideDemos: true }));
    await renderApp('/');

    await pressControl('Hide demos', 'switch');

    expect(getRequests('PATCH /me')).toMatchObject([{ body: { hideDemos: true } }]);
  });

  it('loads the pets on retry after a server error', async () => {
    mockError('GET /pets', 500, 'internal_error');
    await renderApp('/');
    await screen.findByText('That didn’t load');
    mockResponse('GET /pets', { items: [createTestPet()] });

    await pressControl('Try again');

    expect(await screen.findByText('Biscuit')).toBeOnTheScreen();
  });
});
