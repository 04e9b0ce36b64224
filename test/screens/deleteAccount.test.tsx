import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSharedPet, createTestPet } from '../support/factories';
import { mockError, mockResponse } from '../support/mockApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

async function enterConfirmation(text: string) {
  await renderApp('/settings/delete');
  await pressControl('Delete my account');
  await enterText('Type DELETE to confirm', text);
}

describe('Delete account', () => {
  it('lists only the user’s own pets for deletion', async () => {
    const items = [
      createTestPet({ photoCount: 248 }),
      createSharedPet({ id: 'miso', name: 'Miso' }),
    ];
    mockResponse('GET /pets', { items });

    await renderApp('/settings/delete');

    expect(await screen.findByText('Biscuit · 248 photos')).toBeOnTheScreen();
  });

  it('offers an export first', async () => {
    const { getPathname } = await renderApp('/settings/delete');

    await pressControl(/Export your photos first/);

    expect(getPathname()).toBe('/settings/export');
  });

  it('links to the subscriptions in the store', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp('/settings/delete');

    await pressControl(/Cancel your subscription/);

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('/account/subscriptions'));
  });

  it.each(['', 'DELET', 'delete'])('disables the confirmation for the text "%s"', async (text) => {
    await enterConfirmation(text);

    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  it('returns to sign-in after the deletion', async () => {
    mockResponse('DELETE /me');
    await enterConfirmation('DELETE');

    await pressControl('Delete for good');

    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
  });

  it('shows a failure in the dialog', async () => {
    mockError('DELETE /me', 500, 'internal_error');
    await enterConfirmation('DELETE');

    await pressControl('Delete for good');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});
