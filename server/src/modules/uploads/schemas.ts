import { z } from 'zod';

import { calendarDateSchema, timeOfDaySchema } from '../../http/schemas.ts';
import { captionSchema, mediaTypeSchema } from '../photos/schemas.ts';

export const uploadCheckSchema = z
  .object({
    mediaType: mediaTypeSchema,
    sizeBytes: z.int().min(0),
    reservedBytes: z
      .int()
      .min(0)
      .optional()
      .meta({ description: 'Other files that the caller is about to upload to the same quota' }),
  })
  .meta({ id: 'UploadCheck' });

export const fileUploadSchema = z.object({ file: z.file() });

export const stagedUploadSchema = z
  .object({ id: z.uuid(), expiresAt: z.iso.datetime() })
  .meta({ id: 'StagedUpload' });

export const photoFieldsSchema = z.object({
  petId: z.uuid(),
  takenDate: calendarDateSchema,
  takenTime: timeOfDaySchema.optional(),
  galleryId: z.uuid().optional(),
  caption: captionSchema.optional(),
  mediaType: mediaTypeSchema
    .optional()
    .meta({ description: 'Defaults to jpg or video by content. With live, file is the clip' }),
  stillUploadId: z
    .uuid()
    .optional()
    .meta({ description: 'The staged still of a live photo (required) or poster of a video' }),
  durationMs: z.coerce.number().int().min(0).max(2_147_483_647).optional(),
});

export const photoUploadSchema = photoFieldsSchema.extend(fileUploadSchema.shape);

export const idempotencyKeySchema = z.string().min(1).max(255).optional();

export const photoUploadHeadersSchema = z.object({ 'Idempotency-Key': idempotencyKeySchema });

export type UploadCheck = z.infer<typeof uploadCheckSchema>;
export type StagedUpload = z.infer<typeof stagedUploadSchema>;
export type PhotoFields = z.infer<typeof photoFieldsSchema>;
