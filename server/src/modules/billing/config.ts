import { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { serviceAccountSchema } from '../../googleServiceAccount.ts';

function isCaCertificate(base64Der: string): boolean {
  try {
    return new X509Certificate(Buffer.from(base64Der, 'base64')).ca;
  } catch {
    return false;
  }
}

export const billingConfigShape = {
  MEMBER_PRODUCT_ID: z.string().min(1).default('app.lapful.member.monthly'),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
  APP_STORE_ROOT_CERTIFICATE: z
    .string()
    .refine(isCaCertificate, 'expected a CA certificate as base64 DER')
    .optional(),
  PLAY_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
};
