import { screen } from '@testing-library/react-native';

import { createSharedPet, createTestAccount, createTestPet } from '../support/factories';
import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { pressControl, renderApp } from '../support/renderApp';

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
