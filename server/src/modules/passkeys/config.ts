import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected a SHA-256 fingerprint such as 14:6D:...:E5');

export const passkeyConfigShape = {
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/)
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim()))
    .pipe(z.array(fingerprintSchema))
    .default([]),
};
