import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { passkeys } from '../../db/schema/passkeys.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import type { TokenPair } from '../auth/schemas.ts';
import { createSession } from '../auth/sessions.ts';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, saveChallenge } from './challenges.ts';
import { getRelyingPartyId } from './relyingParty.ts';
import { signInOptionsSchema, type Assertion, type SignInOptions } from './schemas.ts';
import { loadWebAuthn, throwInvalidPasskey } from './webAuthn.ts';

const SIGN_IN_RATE_LIMIT: RateLimit = {
  name: 'passkey_sign_ins_per_ip',
  maxCount: 100,
  windowSeconds: 60 * 60,
};

export async function createSignInOptions(
  context: AppContext,
  ipAddress = '',
): Promise<SignInOptions> {
  await consumeRateLimit(context, SIGN_IN_RATE_LIMIT, ipAddress);
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await saveChallenge(context, options.challenge, null);
  return signInOptionsSchema.parse(options);
}

export async function signInWithPasskey(
  context: AppContext,
  assertion: Assertion,
): Promise<TokenPair> {
  const { db, clock } = context;
  const [passkey] = await db.select().from(passkeys).where(eq(passkeys.credentialId, assertion.id));
  if (!passkey) {
    throw new ApiError('passkey_not_found', 'credential id matches no passkey');
  }

  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...assertion, clientExtensionResults: {} },
    expectedChallenge: (challenge) => consumeChallenge(context, challenge, null),
    expectedOrigin: context.passkeyOrigins,
    expectedRPID: getRelyingPartyId(context.config),
    credential: {
      id: passkey.credentialId,
      publicKey: Buffer.from(passkey.publicKey, 'base64url'),
      counter: passkey.signatureCount,
    },
  }).catch(throwInvalidPasskey);
  if (!verified) {
    throw new ApiError('invalid_passkey', 'signature does not match the public key');
  }

  await db
    .update(passkeys)
    .set({ signatureCount: authenticationInfo.newCounter, lastUsedAt: clock.now() })
    .where(eq(passkeys.id, passkey.id));
  return createSession(context, db, passkey.userId);
}
