import { screen } from '@testing-library/react-native';

import { createTestAccount } from '../support/factories';
import { mockResponse } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

describe('a suspended account', () => {
  beforeEach(() => mockResponse('GET /me', createTestAccount({ isSuspended: true })));

  it('is told in Settings what still works', async () => {
    await renderApp('/settings');

    expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
  });

  it('cannot add a passkey', async () => {
    mockResponse('GET /passkeys', { items: [] });

    await renderApp('/settings/passkeys');

    await screen.findByText(/Your account is suspended/);
    expect(screen.queryByRole('button', { name: 'Add a passkey' })).toBeNull();
  });

  it('cannot change a notification switch', async () => {
    mockResponse('GET /me/push-preferences', { newPhotos: true });

    await renderApp('/settings/notifications');

    expect(await screen.findByRole('switch', { name: /New photos/ })).toBeDisabled();
  });

  it('cannot unblock a person', async () => {
    const block = { id: 'block-1', displayName: 'Tom', createdAt: '2026-12-08T12:00:00.000Z' };
    mockResponse('GET /blocks', { items: [block] });

    await renderApp('/settings/blocked');

    await screen.findByText('Tom');
    expect(screen.queryByRole('button', { name: /Tom/ })).toBeNull();
  });
});
