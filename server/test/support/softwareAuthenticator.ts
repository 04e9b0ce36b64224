/** A WebAuthn authenticator and client with one ES256 credential and no attestation. */
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import type { TestUser } from './factories.ts';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_DATA_FLAG = 0x40;

type CborValue = Parameters<typeof isoCBOR.encode>[0];

export interface CeremonyOptions {
  origin?: string;
  rpId?: string;
  isUserVerified?: boolean;
  signatureCount?: number;
}

function computeSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest();
}

function encodeClientData(type: string, challenge: string, options: CeremonyOptions) {
  const { origin = 'https://localhost' } = options;
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeAuthenticatorData(options: CeremonyOptions, attestedData?: Buffer) {
  const { rpId = 'localhost', isUserVerified = true, signatureCount = 0 } = options;
  const flags =
    USER_PRESENT_FLAG |
    (isUserVerified ? USER_VERIFIED_FLAG : 0) |
    (attestedData ? ATTESTED_DATA_FLAG : 0);
  const counter = Buffer.alloc(4);
  counter.writeUInt32BE(signatureCount);
  return Buffer.concat([
    computeSha256(rpId),
    Buffer.of(flags),
    counter,
    attestedData ?? Buffer.of(),
  ]);
}

export function createSoftwareAuthenticator(aaguid = '00000000-0000-0000-0000-000000000000') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  const credential = { id, rawId: id, type: 'public-key' };

  function encodeAttestedData() {
    const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, CborValue>([
      [1, 2], // Key type EC2
      [3, -7], // Algorithm ES256
      [-1, 1], // Curve P-256
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    return Buffer.concat([
      Buffer.from(aaguid.replaceAll('-', ''), 'hex'),
      Buffer.of(0, credentialId.length),
      credentialId,
      isoCBOR.encode(coseKey),
    ]);
  }

  return {
    credentialId: id,

    createRegistration(challenge: string, options: CeremonyOptions = {}) {
      const attestation = new Map<string, CborValue>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', encodeAuthenticatorData(options, encodeAttestedData())],
      ]);
      const clientData = encodeClientData('webauthn.create', challenge, options);
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
      };
      return { ...credential, response };
    },

    createAssertion(challenge: string, options: CeremonyOptions = {}) {
      const clientData = encodeClientData('webauthn.get', challenge, options);
      const authenticatorData = encodeAuthenticatorData(options);
      const signedData = Buffer.concat([authenticatorData, computeSha256(clientData)]);
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedData, privateKey).toString('base64url'),
      };
      return { ...credential, response };
    },
  };
}

export async function requestRegistrationChallenge(user: TestUser): Promise<string> {
  const response = await user.post('/auth/passkey/register/options').expect(200);
  return response.body.challenge;
}

export async function createTestPasskey(user: TestUser, aaguid?: string) {
  const authenticator = createSoftwareAuthenticator(aaguid);
  const registration = authenticator.createRegistration(await requestRegistrationChallenge(user));
  const response = await user.post('/auth/passkey/register').send(registration).expect(201);
  return { authenticator, passkey: response.body };
}
