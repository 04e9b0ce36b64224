import { z } from 'zod';

import { hasAnyField, nameSchema } from '../../http/schemas.ts';
import { audienceSchema } from '../access/schemas.ts';
import { photoImageSchema } from '../media/schemas.ts';
import { paletteSchema } from '../plans/limits.ts';

export const MAX_GALLERY_COUNT = 50;

export const galleryInputSchema = z
  .object({
    name: nameSchema,
    audience: audienceSchema.optional(),
    palette: paletteSchema.optional(),
  })
  .meta({ id: 'GalleryInput' });

export const galleryUpdateSchema = galleryInputSchema
  .partial()
  .check(hasAnyField)
  .meta({ id: 'GalleryUpdate' });

export const galleryOrderSchema = z.object({
  galleryIds: z.array(z.uuid()).max(MAX_GALLERY_COUNT),
});

export const galleryDeletionQuerySchema = z.object({
  audience: audienceSchema
    .optional()
    .meta({ description: 'New audience of its photos. Default: the gallery’s' }),
});

export const gallerySchema = z
  .object({
    id: z.uuid(),
    petId: z.uuid(),
    name: z.string(),
    position: z.int(),
    audience: audienceSchema,
    palette: paletteSchema,
    photoCount: z.int(),
    cover: photoImageSchema.nullable(),
  })
  .meta({ id: 'Gallery' });

export type GalleryInput = z.infer<typeof galleryInputSchema>;
export type GalleryUpdate = z.infer<typeof galleryUpdateSchema>;
export type Gallery = z.infer<typeof gallerySchema>;
