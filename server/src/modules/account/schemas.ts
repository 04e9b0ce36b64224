import { z } from 'zod';

import { hasAnyField, nameSchema } from '../../http/schemas.ts';
import { LOCALES } from '../../locale.ts';
import { planLimitsSchema, planSchema } from '../plans/limits.ts';

const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    hideDemos: z.boolean(),
    isSuspended: z.boolean(),
    plan: planSchema,
    limits: planLimitsSchema,
    storageUsedBytes: z.int(),
    canAddPet: z.boolean(),
  })
  .meta({ id: 'Account' });

export const accountUpdateSchema = z
  .object({ displayName: nameSchema, locale: localeSchema, hideDemos: z.boolean() })
  .partial()
  .check(hasAnyField)
  .meta({ id: 'AccountUpdate' });

export type Account = z.infer<typeof accountSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
