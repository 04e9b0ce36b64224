import { z } from 'zod';

import { calendarDateSchema } from '../../http/schemas.ts';
import { captionSchema, mediaTypeSchema } from '../photos/schemas.ts';

export const uploadCheckSchema = z
  .object({ mediaType: mediaTypeSchema, sizeBytes: z.int().min(0) })
  .meta({ id: 'UploadCheck' });

export const photoFieldsSchema = z.object({
  petId: z.uuid(),
  takenDate: calendarDateSchema,
  takenTime: z.iso.time().optional(),
  galleryId: z.uuid().optional(),
  caption: captionSchema.optional(),
});

export const photoUploadSchema = photoFieldsSchema.extend({ file: z.file() });

export type UploadCheck = z.infer<typeof uploadCheckSchema>;
export type PhotoFields = z.infer<typeof photoFieldsSchema>;
