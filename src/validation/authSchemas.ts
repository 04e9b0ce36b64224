import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import { nameSchema } from './textSchemas';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .check(z.email({ error: () => i18n.t('auth.invalidEmail') })),
});

export const displayNameFormSchema = z.object({ displayName: nameSchema });

export const registrationFormSchema = emailFormSchema.extend(displayNameFormSchema.shape);
