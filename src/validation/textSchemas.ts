import { z } from 'zod';

import { countCharacters } from '@/domain/text';
import { i18n } from '@/i18n/i18n';

export const MAX_NAME_LENGTH = 40;
export const MAX_CAPTION_LENGTH = 140;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => i18n.t('common.validation.tooLong', { max: maxLength }),
    });
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, {
  error: () => i18n.t('common.validation.nameRequired'),
});
