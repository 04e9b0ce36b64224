import { z } from 'zod';

import { pushPlatformEnum } from '../../db/schema/push.ts';
import { hasAnyField } from '../../http/schemas.ts';

export const pushTokenSchema = z
  .object({
    platform: z.enum(pushPlatformEnum.enumValues),
    // An APNs token becomes a segment of the gateway's request path.
    token: z.string().regex(/^[\w:-]{1,1024}$/),
  })
  .meta({ id: 'PushToken' });

export const pushPreferencesSchema = z
  .object({
    newPhotos: z.boolean(),
    contributions: z.boolean(),
    reviewResults: z.boolean(),
    seats: z.boolean(),
    reports: z.boolean(),
    exports: z.boolean(),
  })
  .meta({ id: 'PushPreferences' });

export const pushPreferencesUpdateSchema = pushPreferencesSchema.partial().check(hasAnyField);

export type PushToken = z.infer<typeof pushTokenSchema>;
export type PushPreferences = z.infer<typeof pushPreferencesSchema>;
