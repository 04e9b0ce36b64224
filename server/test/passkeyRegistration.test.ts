import { describe, expect, it } from 'vitest';

import { createTestUser, type TestUser } from './support/factories.ts';
import {
  createSoftwareAuthenticator,
  createTestPasskey,
  requestRegistrationChallenge,
  type CeremonyOptions,
} from './support/softwareAuthenticator.ts';

function postRegistration(user: TestUser, challenge: string, options?: CeremonyOptions) {
  const registration = createSoftwareAuthenticator().createRegistration(challenge, options);
  return user.post('/auth/passkey/register').send(registration);
}

describe('POST /auth/passkey/register/options', () => {
  it('asks for a discoverable credential with user verification', async () => {
    const user = await createTestUser();

    const response = await user.post('/auth/passkey/register/options');

    expect(response.body).toMatchObject({
      rp: { id: 'localhost', name: 'Lapful' },
      user: { name: user.email, displayName: 'Maya' },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
  });

  it('excludes the credentials that the user has registered', async () => {
    const user = await createTestUser();
    const { authenticator } = await createTestPasskey(user);

    const response = await user.post('/auth/passkey/register/options');

    expect(response.body.excludeCredentials).toEqual([
      { id: authenticator.credentialId, type: 'public-key' },
    ]);
  });
});

describe('POST /auth/passkey/register', () => {
  it.each([
    ['another origin', { origin: 'https://other.example' }],
    ['another relying party', { rpId: 'other.example' }],
    ['no user verification', { isUserVerified: false }],
  ])('refuses a response with %s', async (_description, options) => {
    const user = await createTestUser();

    const response = await postRegistration(
      user,
      await requestRegistrationChallenge(user),
      options,
    );

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('refuses a challenge that was already used', async () => {
    const user = await createTestUser();
    const challenge = await requestRegistrationChallenge(user);
    await postRegistration(user, challenge).expect(201);

    const response = await postRegistration(user, challenge);

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('refuses a challenge issued to another user', async () => {
    const challenge = await requestRegistrationChallenge(await createTestUser());

    const response = await postRegistration(await createTestUser(), challenge);

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('refuses a credential that another account has registered', async () => {
    const { authenticator } = await createTestPasskey(await createTestUser());
    const user = await createTestUser();
    const registration = authenticator.createRegistration(await requestRegistrationChallenge(user));

    const response = await user.post('/auth/passkey/register').send(registration);

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('refuses an id that differs from the attested credential', async () => {
    const user = await createTestUser();
    const challenge = await requestRegistrationChallenge(user);
    const registration = createSoftwareAuthenticator().createRegistration(challenge);

    const response = await user
      .post('/auth/passkey/register')
      .send({ ...registration, id: 'AAAA', rawId: 'AAAA' });

    expect(response.body.code).toBe('invalid_passkey');
  });
});

describe('GET /passkeys', () => {
  it('lists only the passkeys of the caller', async () => {
    await createTestPasskey(await createTestUser());
    const user = await createTestUser();
    const { passkey } = await createTestPasskey(user);

    const response = await user.get('/passkeys');

    expect(response.body.items).toMatchObject([
      { id: passkey.id, providerName: null, lastUsedAt: null },
    ]);
  });

  it('names a known provider by its AAGUID', async () => {
    const user = await createTestUser();
    await createTestPasskey(user, 'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4');

    const response = await user.get('/passkeys');

    expect(response.body.items[0].providerName).toBe('Google Password Manager');
  });
});

describe('DELETE /passkeys/:id', () => {
  it('removes the passkey', async () => {
    const user = await createTestUser();
    const { passkey } = await createTestPasskey(user);

    await user.delete(`/passkeys/${passkey.id}`).expect(204);

    expect((await user.get('/passkeys')).body.items).toEqual([]);
  });

  it('returns 404 for the passkey of another user', async () => {
    const { passkey } = await createTestPasskey(await createTestUser());
    const otherUser = await createTestUser();

    const response = await otherUser.delete(`/passkeys/${passkey.id}`);

    expect(response.status).toBe(404);
  });
});
