import { screen } from '@testing-library/react-native';

import type { KeepGroup } from '@/network/generated';

import { createReadOnlyPet, createTestAccount, createTestPet } from '../support/factories';
import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { pressControl, renderApp } from '../support/renderApp';

const BISCUIT = { petId: 'biscuit', petName: 'Biscuit' };
const GROUPS: KeepGroup[] = [
  {
    kind: 'pets',
    limit: 1,
    items: [
      { ...BISCUIT, id: 'biscuit', personName: null, isKept: true },
      { id: 'miso', petId: 'miso', petName: 'Miso', personName: null, isKept: false },
    ],
  },
  {
    kind: 'friendsSeats',
    limit: 2,
    items: [
      { ...BISCUIT, id: 'priya', personName: 'Priya', isKept: true },
      { ...BISCUIT, id: 'tom', personName: 'Tom', isKept: true },
      { ...BISCUIT, id: 'lena', personName: 'Lena', isKept: false },
    ],
  },
];

beforeEach(() => {
  mockResponse('GET /pets', { items: [createTestPet()] });
  mockResponse('GET /me/keep-groups', { items: GROUPS });
  mockResponse('PATCH /me/keep-groups');
});

describe('Choose what to keep', () => {
  it('saves the chosen pet in place of the kept one', async () => {
    await renderApp('/keep');

    await pressControl(/Miso/, 'radio');
    await pressControl('Save');

    expect(getRequests('PATCH /me/keep-groups')).toMatchObject([
      { body: { pets: ['miso'], friendsSeats: ['priya', 'tom'] } },
    ]);
  });

  it('saves a swap of seats', async () => {
    await renderApp('/keep');

    await pressControl(/Tom/, 'checkbox');
    await pressControl(/Lena/, 'checkbox');
    await pressControl('Save');

    expect(getRequests('PATCH /me/keep-groups')).toMatchObject([
      { body: { friendsSeats: ['priya', 'lena'] } },
    ]);
  });

  it.each([
    ['1 too many', /Lena/],
    ['Pick 1 more', /Tom/],
  ])('disables Save at "%s"', async (expectedBadge, seatName) => {
    await renderApp('/keep');

    await pressControl(seatName, 'checkbox');

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('marks the seats on a pet that is no longer chosen', async () => {
    await renderApp('/keep');

    await pressControl(/Miso/, 'radio');

    expect(screen.getAllByText('Biscuit’s album, which is read-only')).toHaveLength(3);
  });

  it('keeps the choice on screen when saving fails', async () => {
    mockError('PATCH /me/keep-groups', 500, 'internal_error');
    await renderApp('/keep');

    await pressControl(/Miso/, 'radio');
    await pressControl('Save');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Miso/ })).toBeChecked();
  });

  it('asks before discarding a choice', async () => {
    await renderApp('/keep');
    await pressControl(/Miso/, 'radio');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the empty state when nothing exceeds the plan', async () => {
    mockResponse('GET /me/keep-groups', { items: [] });

    await renderApp('/keep');

    expect(await screen.findByText('Everything fits')).toBeOnTheScreen();
  });
});

describe('the plan card in Settings', () => {
  it('shows the storage usage', async () => {
    await renderApp('/settings');

    expect(await screen.findByText('31 MB of 50 MB used')).toBeOnTheScreen();
  });

  it('explains usage over the quota', async () => {
    mockResponse('GET /me', createTestAccount({ storageUsedBytes: 80_000_000 }));

    await renderApp('/settings');

    expect(await screen.findByText(/You’re 30 MB over your 50 MB/)).toBeOnTheScreen();
  });

  it.each([
    ['Upgrade', '/paywall'],
    [/Choose what to keep/, '/keep'],
  ])('navigates from %s to %s', async (controlName, expectedPath) => {
    const { getPathname } = await renderApp('/settings');

    await pressControl(controlName);

    expect(getPathname()).toBe(expectedPath);
  });
});

describe('the notice on a read-only album', () => {
  it('navigates to the choice when the user’s own plan is the reason', async () => {
    mockResponse('GET /pets/biscuit', createReadOnlyPet());
    const { getPathname } = await renderApp('/pets/biscuit/edit');

    await pressControl('Choose what to keep');

    expect(getPathname()).toBe('/keep');
  });
});
