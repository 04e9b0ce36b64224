import { screen } from '@testing-library/react-native';

import type { Passkey, PasskeyAssertion, PasskeyRegistration } from '@/network/generated';

import { createFakeServices } from '../support/fakeServices';
import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { pressControl, renderApp, TEST_TOKENS } from '../support/renderApp';

const CREDENTIAL = { id: 'credential-1', rawId: 'credential-1', type: 'public-key' } as const;
const REGISTRATION: PasskeyRegistration = {
  ...CREDENTIAL,
  response: { clientDataJSON: 'client-data', attestationObject: 'attestation' },
};
const ASSERTION: PasskeyAssertion = {
  ...CREDENTIAL,
  response: { clientDataJSON: 'client-data', authenticatorData: 'data', signature: 'signature' },
};
const PASSKEY: Passkey = {
  id: 'passkey-1',
  providerName: 'iCloud Keychain',
  createdAt: '2026-03-04T12:00:00.000Z',
  lastUsedAt: '2026-05-06T12:00:00.000Z',
};

let services = createFakeServices();

beforeEach(() => {
  services = createFakeServices();
  mockResponse('GET /passkeys', { items: [] });
  mockResponse('POST /auth/passkey/register/options', { challenge: 'challenge-1' });
  mockResponse('POST /auth/passkey/verify/options', { challenge: 'challenge-2' });
});

describe('Passkeys', () => {
  it('shows when a passkey was added and last used', async () => {
    mockResponse('GET /passkeys', { items: [PASSKEY] });

    await renderApp('/settings/passkeys');

    expect(await screen.findByText(/Added \d Mar 2026\sLast used \d May 2026/)).toBeOnTheScreen();
  });

  it('lists a passkey after it is added', async () => {
    services.passkeys.createCredential.mockResolvedValue(REGISTRATION);
    await renderApp('/settings/passkeys', { services });
    await screen.findByText('Skip the email code');
    mockResponse('POST /auth/passkey/register', PASSKEY);
    mockResponse('GET /passkeys', { items: [PASSKEY] });

    await pressControl(/Add a passkey/);

    expect(await screen.findByText('iCloud Keychain')).toBeOnTheScreen();
  });

  it('registers nothing after a cancelled prompt', async () => {
    services.passkeys.createCredential.mockResolvedValue(null);
    await renderApp('/settings/passkeys', { services });

    await pressControl(/Add a passkey/);

    expect(services.passkeys.createCredential).toHaveBeenCalledWith({ challenge: 'challenge-1' });
    expect(getRequests('POST /auth/passkey/register')).toEqual([]);
  });

  it('explains a failed prompt', async () => {
    services.passkeys.createCredential.mockRejectedValue(new Error('InvalidStateError'));
    await renderApp('/settings/passkeys', { services });

    await pressControl(/Add a passkey/);

    expect(await screen.findByText(/couldn’t save a passkey/)).toBeOnTheScreen();
  });

  it('explains that the phone has no passkey support', async () => {
    services.passkeys.isSupported.mockReturnValue(false);

    await renderApp('/settings/passkeys', { services });

    expect(await screen.findByText(/can’t use passkeys/)).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    mockResponse('GET /passkeys', { items: [PASSKEY] });
    mockResponse('DELETE /passkeys/passkey-1');
    await renderApp('/settings/passkeys');
    await pressControl('Remove iCloud Keychain');

    await pressControl('Remove');

    expect(getRequests('DELETE /passkeys/passkey-1')).toHaveLength(1);
  });
});

describe('passkey sign-in', () => {
  async function pressPasskeyButton() {
    await renderApp('/sign-in', { services, isSignedIn: false });
    await pressControl(/Sign in with a passkey/);
  }

  it('opens My Pets without an email', async () => {
    services.passkeys.getAssertion.mockResolvedValue(ASSERTION);
    mockResponse('POST /auth/passkey/verify', TEST_TOKENS);

    await pressPasskeyButton();

    expect(await screen.findByText('My Pets')).toBeOnTheScreen();
  });

  it('suggests the code, with no error, after a cancelled prompt', async () => {
    services.passkeys.getAssertion.mockResolvedValue(null);

    await pressPasskeyButton();

    expect(await screen.findByText(/we’ll send you a code/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains a passkey that has no account', async () => {
    services.passkeys.getAssertion.mockResolvedValue(ASSERTION);
    mockError('POST /auth/passkey/verify', 404, 'passkey_not_found');

    await pressPasskeyButton();

    expect(await screen.findByText(/no longer belongs to an account/)).toBeOnTheScreen();
  });

  it('is not offered on a phone without passkey support', async () => {
    services.passkeys.isSupported.mockReturnValue(false);

    await renderApp('/sign-in', { services, isSignedIn: false });

    await screen.findByText('Email me a code');
    expect(screen.queryByText('Sign in with a passkey')).toBeNull();
  });
});
