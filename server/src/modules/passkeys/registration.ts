import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { passkeys } from '../../db/schema/passkeys.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { getAccount } from '../account/service.ts';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, saveChallenge } from './challenges.ts';
import { getRelyingPartyId } from './relyingParty.ts';
import {
  registrationOptionsSchema,
  type Passkey,
  type Registration,
  type RegistrationOptions,
} from './schemas.ts';
import { serializePasskey } from './service.ts';
import { loadWebAuthn, throwInvalidPasskey } from './webAuthn.ts';

const REGISTRATION_RATE_LIMIT: RateLimit = {
  name: 'passkey_registrations_per_user',
  maxCount: 20,
  windowSeconds: 60 * 60,
};

export async function createRegistrationOptions(
  context: AppContext,
  userId: string,
): Promise<RegistrationOptions> {
  await consumeRateLimit(context, REGISTRATION_RATE_LIMIT, userId);
  const account = await getAccount(context, userId);
  const existingCredentials = await context.db
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.userId, userId));

  const { generateRegistrationOptions } = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'Lapful',
    rpID: getRelyingPartyId(context.config),
    userID: Buffer.from(userId),
    userName: account.email,
    userDisplayName: account.displayName,
    excludeCredentials: existingCredentials,
    // A resident key is what lets the user sign in without typing an email.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await saveChallenge(context, options.challenge, userId);
  return registrationOptionsSchema.parse(options);
}

export async function registerPasskey(
  context: AppContext,
  userId: string,
  registration: Registration,
): Promise<Passkey> {
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...registration, clientExtensionResults: {} },
    expectedChallenge: (challenge) => consumeChallenge(context, challenge, userId),
    expectedOrigin: context.passkeyOrigins,
    expectedRPID: getRelyingPartyId(context.config),
  }).catch(throwInvalidPasskey);
  if (registrationInfo?.credential.id !== registration.id) {
    throw new ApiError('invalid_passkey', 'attestationObject does not attest the credential id');
  }

  const { credential, aaguid } = registrationInfo;
  const [passkey] = await context.db
    .insert(passkeys)
    .values({
      userId,
      aaguid,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString('base64url'),
      signatureCount: credential.counter,
    })
    .onConflictDoNothing()
    .returning();
  if (!passkey) {
    throw new ApiError('invalid_passkey', 'credential id is already registered');
  }
  return serializePasskey(passkey);
}
