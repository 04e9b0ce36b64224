/** Options and credentials are the subset of WebAuthn's JSON types that the app and server use. */
import { z } from 'zod';

// WebAuthn limits a credential id to 1,023 bytes.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

const credentialTypeSchema = z.literal('public-key');
const credentialIdSchema = z.base64url().min(1).max(MAX_CREDENTIAL_ID_LENGTH);
const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: credentialTypeSchema,
});

export const registrationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
    authenticatorSelection: z.object({
      residentKey: z.literal('required'),
      requireResidentKey: z.boolean(),
      userVerification: z.literal('required'),
    }),
    attestation: z.literal('none'),
    timeout: z.int(),
  })
  .meta({ id: 'PasskeyRegistrationOptions' });

export const registrationSchema = credentialSchema
  .extend({ response: z.object({ clientDataJSON: z.string(), attestationObject: z.string() }) })
  .meta({ id: 'PasskeyRegistration' });

export const signInOptionsSchema = z
  .object({
    challenge: z.string(),
    rpId: z.string(),
    userVerification: z.literal('required'),
    timeout: z.int(),
  })
  .meta({ id: 'PasskeySignInOptions' });

export const assertionSchema = credentialSchema
  .extend({
    response: z.object({
      clientDataJSON: z.string(),
      authenticatorData: z.string(),
      signature: z.string(),
    }),
  })
  .meta({ id: 'PasskeyAssertion' });

export const passkeySchema = z
  .object({
    id: z.uuid(),
    providerName: z.string().nullable().meta({ description: 'Null for an unknown authenticator' }),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Passkey' });

export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type SignInOptions = z.infer<typeof signInOptionsSchema>;
export type Assertion = z.infer<typeof assertionSchema>;
export type Passkey = z.infer<typeof passkeySchema>;
