import { z } from 'zod';

import { nameSchema } from '../../http/schemas.ts';

export const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/);

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z
  .object({ email: emailSchema, code: signInCodeSchema, displayName: nameSchema.optional() })
  .meta({ id: 'CodeVerification' });

export const tokenRefreshSchema = z.object({ refreshToken: z.string() });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
