import { z } from 'zod';

import { mediaTypeEnum, photoStatusEnum } from '../../db/schema/photos.ts';
import { calendarDateSchema, createNullableTextSchema, hasAnyField } from '../../http/schemas.ts';
import { audienceSchema, photoCapabilitiesSchema } from '../access/schemas.ts';
import { photoImageSchema } from '../media/schemas.ts';

/** The most photos in one page or one bulk action. */
export const MAX_BATCH_SIZE = 200;
export const MAX_CAPTION_LENGTH = 140;

export const mediaTypeSchema = z.enum(mediaTypeEnum.enumValues).meta({ id: 'MediaType' });

export const captionSchema = createNullableTextSchema(MAX_CAPTION_LENGTH);

export const photoSchema = photoImageSchema
  .extend({
    petId: z.uuid(),
    galleryId: z.uuid().nullable(),
    audience: audienceSchema,
    uploaderId: z.uuid(),
    uploaderName: z.string(),
    mediaType: mediaTypeSchema,
    status: z.enum(photoStatusEnum.enumValues),
    takenDate: calendarDateSchema,
    takenTime: z.string().nullable(),
    caption: z.string().nullable(),
    sizeBytes: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationMs: z.int().nullable(),
    createdAt: z.iso.datetime(),
    capabilities: photoCapabilitiesSchema,
  })
  .meta({ id: 'Photo' });

const placementSchema = z.object({ takenDate: calendarDateSchema, galleryId: z.uuid().nullable() });

export const photoUpdateSchema = placementSchema
  .extend({
    caption: captionSchema,
    audience: audienceSchema.meta({ description: 'Owner only, for a photo in no gallery' }),
  })
  .partial()
  .check(hasAnyField)
  .meta({ id: 'PhotoUpdate' });

export const photoSelectionSchema = z.object({
  photoIds: z.array(z.uuid()).min(1).max(MAX_BATCH_SIZE),
});

export const bulkPhotoUpdateSchema = photoSelectionSchema.extend({
  update: placementSchema.partial().check(hasAnyField),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoUpdate = z.infer<typeof photoUpdateSchema>;
