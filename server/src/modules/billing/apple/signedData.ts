// @peculiar/x509 requires this polyfill to load first.
import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** Apple's root also issues developers' certificates. These two OIDs mark the App Store's own. */
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

async function assertIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
  requiredOid: string,
  date: Date,
): Promise<void> {
  const isIssued =
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca &&
    (await certificate.verify({ publicKey: issuer, date }));
  if (!isIssued) {
    throw new Error(`certificate is not valid under ${issuer.subject} at ${date.toISOString()}`);
  }
  if (!certificate.getExtension(requiredOid)) {
    throw new Error(`certificate lacks extension ${requiredOid}`);
  }
}

/** Returns the payload of a JWS that the App Store signed. The root in its header is ignored. */
export async function verifySignedData(jws: string, rootCertificate: string): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const payload = payloadSchema.parse(decodeJwt(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  const root = new X509Certificate(rootCertificate);

  // A phone keeps a signed transaction after its certificate expires, so the signing date applies.
  const signedAt = new Date(payload.signedDate);
  await assertIssuedBy(intermediate, root, WWDR_INTERMEDIATE_OID, signedAt);
  await assertIssuedBy(leaf, intermediate, RECEIPT_SIGNER_OID, signedAt);
  await compactVerify(jws, await leaf.publicKey.export(), { algorithms: ['ES256'] });
  return payload;
}
