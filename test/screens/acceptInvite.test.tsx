import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Invite } from '@/network/generated';
import { setPendingInviteCode } from '@/stores/pendingInviteStore';
import { setTokens } from '@/stores/sessionStore';

import { mockAlbum } from '../support/albumApi';
import { createSharedPet } from '../support/factories';
import { mockError, mockResponse, onRoute } from '../support/mockApi';
import { enterText, pressControl, renderApp, TEST_TOKENS } from '../support/renderApp';
import { FRIENDS_PERMISSIONS, mockSeats } from '../support/seatApi';

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => 'Come and see: https://lapful.example/invite/K7QM4XPD',
}));

const INVITE_PATH = '/join/K7QM4XPD';
const LINK_PATH = '/invite/K7QM4XPD';
const OFFER_HEADING = 'Sam invited you to Biscuit’s album';

function mockInvite(overrides: Partial<Invite> = {}) {
  const invite: Invite = {
    petName: 'Biscuit',
    species: 'dog',
    ownerName: 'Sam',
    level: 'friends',
    permissions: FRIENDS_PERMISSIONS,
    canAccept: true,
    ...overrides,
  };
  mockResponse('GET /invites/K7QM4XPD', invite);
}

beforeEach(() => setPendingInviteCode(null));

describe('Join', () => {
  it('opens the invite of a typed code', async () => {
    mockInvite();
    await renderApp('/join');

    await enterText('Invite code', 'k7qm-4xpd');
    await pressControl('Continue');

    expect(await screen.findByText(OFFER_HEADING)).toBeOnTheScreen();
  });

  it('reduces a pasted message to its code', async () => {
    await renderApp('/join');

    await pressControl('Paste');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XPD');
  });

  it('explains an incomplete code', async () => {
    await renderApp('/join');

    await enterText('Invite code', 'K7QM');
    await pressControl('Continue');

    expect(await screen.findByText('An invite code has 8 letters and numbers.')).toBeOnTheScreen();
  });
});

describe('Accept Invite', () => {
  it('opens the album after acceptance', async () => {
    mockInvite();
    mockAlbum({ pet: createSharedPet() });
    mockResponse('POST /invites/K7QM4XPD/accept', createSharedPet());
    await renderApp(INVITE_PATH);

    await pressControl('Accept');

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  });

  it('returns to My Pets after a confirmed decline', async () => {
    mockInvite();
    mockResponse('POST /invites/K7QM4XPD/decline');
    const { getPathname } = await renderApp(INVITE_PATH);

    await pressControl('Decline');
    await pressControl('Decline');

    await screen.findByText('Invite declined');
    expect(getPathname()).toBe('/');
  });

  it('offers the upgrade instead of acceptance at a full quota', async () => {
    mockInvite({ canAccept: false });

    await renderApp(INVITE_PATH);

    expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it('replaces the offer when someone else used the code first', async () => {
    mockInvite();
    await renderApp(INVITE_PATH);
    await screen.findByText(OFFER_HEADING);
    mockError('GET /invites/K7QM4XPD', 409, 'invite_used');
    mockError('POST /invites/K7QM4XPD/accept', 409, 'invite_used');

    await pressControl('Accept');

    expect(await screen.findByText('This code no longer works')).toBeOnTheScreen();
  });

  it.each([
    ['invite_not_found', 404, 'Enter another code', '/join'],
    ['invite_expired', 410, 'Enter another code', '/join'],
    ['own_invite', 409, 'Manage seats', '/pets/biscuit/seats'],
    ['already_holder', 409, 'Open album', '/pets/biscuit'],
    ['rate_limited', 429, 'Go to My Pets', '/'],
  ] as const)('after %s (%i) offers "%s"', async (code, status, label, expectedPath) => {
    mockAlbum();
    mockSeats([]);
    mockError('GET /invites/K7QM4XPD', status, code, { petId: 'biscuit' });
    const { getPathname } = await renderApp(INVITE_PATH);

    await pressControl(label);

    expect(getPathname()).toBe(expectedPath);
  });

  it('says how long a rate limit lasts', async () => {
    mockError('GET /invites/K7QM4XPD', 429, 'rate_limited', { retryAfterSeconds: 700 });

    await renderApp(INVITE_PATH);

    expect(await screen.findByText(/Try again in 12 minutes/)).toBeOnTheScreen();
  });

  it('loads the invite on retry after a network error', async () => {
    onRoute('GET /invites/K7QM4XPD').networkError();
    await renderApp(INVITE_PATH);
    await screen.findByText('That didn’t load');
    mockInvite();

    await pressControl('Try again');

    expect(await screen.findByText(OFFER_HEADING)).toBeOnTheScreen();
  });

  it('loads the invite when the connection returns', async () => {
    mockInvite();
    await renderApp('/join');
    act(() => onlineManager.setOnline(false));
    await enterText('Invite code', 'K7QM4XPD');
    await pressControl('Continue');
    await screen.findByText('No connection');

    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText(OFFER_HEADING)).toBeOnTheScreen();
  });
});

describe('invite link', () => {
  it('opens the invite from a cold start', async () => {
    mockInvite();

    await renderApp(LINK_PATH);

    expect(await screen.findByText(OFFER_HEADING)).toBeOnTheScreen();
  });

  it('opens the invite above the screen that was in use', async () => {
    mockInvite();
    mockAlbum();
    const { getPathname } = await renderApp('/pets/biscuit');
    act(() => router.navigate(LINK_PATH));
    await screen.findByText(OFFER_HEADING);

    await pressControl('Back');

    expect(getPathname()).toBe('/pets/biscuit');
  });

  it('asks a signed-out user to sign in first', async () => {
    await renderApp(LINK_PATH, { isSignedIn: false });

    expect(await screen.findByText(/Your invite is waiting/)).toBeOnTheScreen();
  });

  it('opens the invite when the session starts', async () => {
    mockInvite();
    await renderApp(LINK_PATH, { isSignedIn: false });
    await screen.findByText(/Your invite is waiting/);

    act(() => setTokens(TEST_TOKENS));

    expect(await screen.findByText(OFFER_HEADING)).toBeOnTheScreen();
  });
});
