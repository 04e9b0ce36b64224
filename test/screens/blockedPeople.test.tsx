import { screen } from '@testing-library/react-native';

import type { Block } from '@/network/generated';

import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { pressControl, renderApp } from '../support/renderApp';

const block: Block = { id: 'block-1', displayName: 'Tom', createdAt: '2026-12-08T12:00:00.000Z' };

describe('Blocked people', () => {
  beforeEach(async () => {
    mockResponse('GET /blocks', { items: [block] });
    await renderApp('/settings/blocked');
    await pressControl(/Tom/);
  });

  it('removes a person once the unblock is confirmed', async () => {
    mockResponse('DELETE /blocks/block-1');
    mockResponse('GET /blocks', { items: [] });

    await pressControl('Unblock');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });

  it('sends nothing when the dialog is cancelled', async () => {
    await pressControl('Cancel');

    expect(screen.queryByText('Unblock Tom?')).toBeNull();
    expect(getRequests('DELETE /blocks/block-1')).toEqual([]);
  });

  it('shows a failed unblock in the dialog', async () => {
    mockError('DELETE /blocks/block-1', 500, 'internal_error');

    await pressControl('Unblock');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  });
});
