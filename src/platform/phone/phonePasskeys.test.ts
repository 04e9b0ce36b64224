import { create, get } from 'react-native-passkeys';

import type { PasskeyRegistrationOptions, PasskeySignInOptions } from '@/network/generated';

import { phonePasskeys } from './phonePasskeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const SIGN_IN_OPTIONS: PasskeySignInOptions = {
  challenge: 'challenge',
  rpId: 'lapful.example',
  userVerification: 'required',
  timeout: 300_000,
};
const REGISTRATION_OPTIONS: PasskeyRegistrationOptions = {
  challenge: 'challenge',
  rp: { id: 'lapful.example', name: 'Lapful' },
  user: { id: 'maya', name: 'maya@example.com', displayName: 'Maya' },
  pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
  excludeCredentials: [],
  authenticatorSelection: {
    residentKey: 'required',
    requireResidentKey: true,
    userVerification: 'required',
  },
  attestation: 'none',
  timeout: 300_000,
};

describe('phonePasskeys', () => {
  it.each([
    ['an iOS cancellation', Object.assign(new Error('error 1001'), { code: 'ERR_USER_CANCELLED' })],
    ['an Android cancellation', new Error('UserCancelled')],
    ['an Android phone without a passkey', new Error('NoCredentials')],
    ['a WebAuthn cancellation', new Error('DomError: NotAllowedError - Cancelled by user')],
  ])('resolves an assertion to null for %s', async (_description, error) => {
    jest.mocked(get).mockRejectedValue(error);

    await expect(phonePasskeys.getAssertion(SIGN_IN_OPTIONS)).resolves.toBeNull();
  });

  it('resolves a cancelled registration to null', async () => {
    jest.mocked(create).mockRejectedValue(new Error('UserCancelled'));

    await expect(phonePasskeys.createCredential(REGISTRATION_OPTIONS)).resolves.toBeNull();
  });

  it('rejects with any other error', async () => {
    jest.mocked(get).mockRejectedValue(new Error('NotConfigured'));

    await expect(phonePasskeys.getAssertion(SIGN_IN_OPTIONS)).rejects.toThrow('NotConfigured');
  });
});
