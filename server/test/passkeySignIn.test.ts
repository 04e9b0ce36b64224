import { describe, expect, it } from 'vitest';

import { passkeyChallenges } from '../src/db/schema/passkeys.ts';
import { deleteExpiredChallengesJob } from '../src/modules/passkeys/jobs.ts';
import { advanceClock, createTestUser } from './support/factories.ts';
import {
  createSoftwareAuthenticator,
  createTestPasskey,
  requestRegistrationChallenge,
} from './support/softwareAuthenticator.ts';
import { anonymous, testContext } from './support/testServer.ts';

async function requestSignInChallenge(): Promise<string> {
  const response = await anonymous.post('/auth/passkey/verify/options').expect(200);
  return response.body.challenge;
}

async function prepareSignIn() {
  const user = await createTestUser();
  return { user, ...(await createTestPasskey(user)), challenge: await requestSignInChallenge() };
}

function postAssertion(assertion: object) {
  return anonymous.post('/auth/passkey/verify').send(assertion);
}

describe('POST /auth/passkey/verify', () => {
  it('signs in the owner of the passkey without an email', async () => {
    const { user, authenticator, challenge } = await prepareSignIn();

    const { body: tokens } = await postAssertion(authenticator.createAssertion(challenge));

    const response = await anonymous.get('/me').auth(tokens.accessToken, { type: 'bearer' });
    expect(response.body.id).toBe(user.id);
  });

  it('records when the passkey was used', async () => {
    const { user, authenticator, challenge } = await prepareSignIn();

    await postAssertion(authenticator.createAssertion(challenge)).expect(200);

    const response = await user.get('/passkeys');
    expect(response.body.items[0].lastUsedAt).toEqual(expect.any(String));
  });

  it.each([
    ['another origin', { origin: 'https://other.example' }],
    ['another relying party', { rpId: 'other.example' }],
    ['no user verification', { isUserVerified: false }],
  ])('refuses an assertion with %s', async (_description, options) => {
    const { authenticator, challenge } = await prepareSignIn();

    const response = await postAssertion(authenticator.createAssertion(challenge, options));

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('accepts one of two concurrent uses of a challenge', async () => {
    const { authenticator, challenge } = await prepareSignIn();
    const assertion = authenticator.createAssertion(challenge);

    const responses = await Promise.all([postAssertion(assertion), postAssertion(assertion)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('refuses a challenge after 5 minutes', async () => {
    const { authenticator, challenge } = await prepareSignIn();
    await advanceClock(5 * 60);

    const response = await postAssertion(authenticator.createAssertion(challenge));

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('refuses a challenge issued for a registration', async () => {
    const { user, authenticator } = await prepareSignIn();
    const challenge = await requestRegistrationChallenge(user);

    const response = await postAssertion(authenticator.createAssertion(challenge));

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('refuses a signature made with another key', async () => {
    const { authenticator, challenge } = await prepareSignIn();
    const id = authenticator.credentialId;
    const assertion = createSoftwareAuthenticator().createAssertion(challenge);

    const response = await postAssertion({ ...assertion, id, rawId: id });

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('refuses a signature count that has not increased', async () => {
    const { authenticator, challenge } = await prepareSignIn();
    const options = { signatureCount: 7 };
    await postAssertion(authenticator.createAssertion(challenge, options)).expect(200);
    const secondChallenge = await requestSignInChallenge();

    const response = await postAssertion(authenticator.createAssertion(secondChallenge, options));

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('returns passkey_not_found for a removed passkey', async () => {
    const { user, passkey, authenticator, challenge } = await prepareSignIn();
    await user.delete(`/passkeys/${passkey.id}`).expect(204);

    const response = await postAssertion(authenticator.createAssertion(challenge));

    expect(response.body.code).toBe('passkey_not_found');
  });

  it('returns 400 for a credential id that is not base64url', async () => {
    const { authenticator, challenge } = await prepareSignIn();

    const response = await postAssertion({ ...authenticator.createAssertion(challenge), id: '\0' });

    expect(response.status).toBe(400);
  });
});

describe('deleteExpiredChallengesJob', () => {
  it('keeps only the unexpired challenges', async () => {
    await requestSignInChallenge();
    await advanceClock(6 * 60);
    const challenge = await requestSignInChallenge();

    await deleteExpiredChallengesJob.run(testContext, undefined);

    expect(await testContext.db.select().from(passkeyChallenges)).toMatchObject([{ challenge }]);
  });
});
