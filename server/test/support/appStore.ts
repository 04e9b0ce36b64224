/** Signs data as the App Store does, with a certificate chain generated for the test run. */
import 'reflect-metadata';

import { randomUUID, type webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { addDays } from 'date-fns/addDays';
import { SignJWT } from 'jose';

interface Identity {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

interface IdentityOptions {
  isCa: boolean;
  issuer?: Identity;
  oid?: string;
}

const DER_NULL = new Uint8Array([5, 0]);
const START_TIME = new Date();

/** Milliseconds since the epoch, `dayOffset` days from the start of the test file. */
export function getTimestamp(dayOffset: number) {
  return addDays(START_TIME, dayOffset).getTime();
}

async function createIdentity(name: string, { isCa, issuer, oid }: IdentityOptions) {
  const algorithm = { name: 'ECDSA', namedCurve: isCa ? 'P-384' : 'P-256', hash: 'SHA-384' };
  const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(getTimestamp(-365)),
    notAfter: new Date(getTimestamp(365)),
    signingAlgorithm: algorithm,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey };
}

export async function createAppleSigner({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateCa = true,
} = {}) {
  const root = await createIdentity('Test root', { isCa: true });
  const intermediate = await createIdentity('Test intermediate', {
    isCa: isIntermediateCa,
    issuer: root,
    oid: intermediateOid,
  });
  const leaf = await createIdentity('Test leaf', {
    isCa: false,
    issuer: intermediate,
    oid: leafOid,
  });
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    chain,
    rootCertificate: root.certificate.toString('base64'),
    signPayload: (payload: object, x5c = chain) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

/** A first period of a new subscription, from 10 days ago until 20 days from now. */
export function createAppleTransaction(overrides: object = {}) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: 'app.lapful',
    environment: 'Production',
    productId: 'app.lapful.member.monthly',
    purchaseDate: getTimestamp(-10),
    expiresDate: getTimestamp(20),
    signedDate: getTimestamp(-10),
    ...overrides,
  };
}
