import { z } from 'zod';

import { serviceAccountSchema } from '../../googleServiceAccount.ts';

/** Push is off for a platform whose credentials are absent. */
export const pushConfigShape = {
  APNS_KEY: z.string().includes('-----BEGIN PRIVATE KEY-----').optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  FCM_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
};
