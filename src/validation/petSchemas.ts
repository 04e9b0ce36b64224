import { z } from 'zod';

import { getToday } from '@/domain/calendarDates';
import { i18n } from '@/i18n/i18n';
import type { Species } from '@/network/generated';

import { createTextSchema, nameSchema } from './textSchemas';

export const MAX_BREED_LENGTH = 60;
export const SPECIES: Species[] = ['cat', 'dog'];

const pastDateSchema = z
  .string()
  .refine((date) => date <= getToday(), { error: () => i18n.t('petForm.futureDate') })
  .nullable();

export const petFormSchema = z
  .object({
    name: nameSchema,
    species: z.enum(SPECIES, { error: () => i18n.t('petForm.speciesRequired') }),
    breed: createTextSchema(MAX_BREED_LENGTH),
    birthday: pastDateSchema,
    joinedDate: pastDateSchema,
  })
  .refine(({ birthday, joinedDate }) => !birthday || !joinedDate || joinedDate >= birthday, {
    path: ['joinedDate'],
    error: () => i18n.t('petForm.joinedBeforeBirthday'),
    // By default zod skips this check until a species is chosen.
    when: () => true,
  });

export type PetFormValues = z.infer<typeof petFormSchema>;
