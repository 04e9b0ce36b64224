import { z } from 'zod';

import type { Audience, Palette } from '@/network/generated';

import { createTextSchema, MAX_CAPTION_LENGTH, nameSchema } from './textSchemas';

export const photoFormSchema = z.object({
  caption: createTextSchema(MAX_CAPTION_LENGTH),
  takenDate: z.string(),
  galleryId: z.string().nullable(),
});

export const galleryFormSchema = z.object({
  name: nameSchema,
  audience: z.custom<Audience>(),
  palette: z.custom<Palette>(),
});
