import { z } from 'zod';

import { calendarDateSchema, createTextSchema } from '../../http/schemas.ts';
import { audienceSchema, seatPreviewQuerySchema } from '../access/schemas.ts';
import { photoImageSchema } from '../media/schemas.ts';
import { photoCursorSchema } from '../photos/order.ts';
import {
  MAX_BATCH_SIZE,
  MAX_CAPTION_LENGTH,
  mediaTypeSchema,
  photoSchema,
} from '../photos/schemas.ts';

export const albumFilterSchema = seatPreviewQuerySchema.extend({
  galleryId: z.uuid().optional(),
  status: z
    .enum(['pending', 'approved'])
    .optional()
    .meta({ description: 'Default: approved photos and the caller’s own pending ones' }),
  search: createTextSchema(MAX_CAPTION_LENGTH).optional(),
  mediaType: mediaTypeSchema.optional(),
  uploaderId: z.uuid().optional(),
  memoryDate: calendarDateSchema
    .optional()
    .meta({ description: 'Only the photos of that day’s memory' }),
});

export const photoPageQuerySchema = albumFilterSchema.extend({
  cursor: photoCursorSchema
    .optional()
    .meta({ description: 'A `nextCursor`: continue with older photos' }),
  before: photoCursorSchema
    .optional()
    .meta({ description: 'A `previousCursor`: continue with newer photos' }),
  month: z
    .string()
    .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/)
    .optional()
    .meta({ description: 'Without a cursor: start at this `YYYY-MM`' }),
  limit: z.coerce.number().int().min(1).max(MAX_BATCH_SIZE).default(100),
});

export const photoPageSchema = z
  .object({
    items: z.array(photoSchema),
    nextCursor: z.string().nullable(),
    previousCursor: z.string().nullable(),
  })
  .meta({ id: 'PhotoPage' });

export const albumMonthSchema = z
  .object({ month: z.string(), photoCount: z.int() })
  .meta({ id: 'AlbumMonth' });

export const personSchema = z
  .object({ id: z.uuid(), displayName: z.string() })
  .meta({ id: 'Person' });

export const placementQuerySchema = z.object({
  galleryId: z.uuid().optional(),
  audience: audienceSchema.default('everyone').meta({ description: 'Applies without galleryId' }),
});

export const memoryQuerySchema = z.object({
  date: calendarDateSchema.meta({ description: 'The viewer’s local date' }),
});

const memorySchema = z
  .object({
    kind: z.enum(['birthday', 'homecoming', 'on_this_day']),
    yearCount: z.int(),
    photoCount: z.int(),
    cover: photoImageSchema,
  })
  .meta({ id: 'Memory' });

export const memoryResponseSchema = z.object({ memory: memorySchema.nullable() });

export type AlbumFilter = z.infer<typeof albumFilterSchema>;
export type PhotoPageQuery = z.infer<typeof photoPageQuerySchema>;
export type PhotoPage = z.infer<typeof photoPageSchema>;
export type AlbumMonth = z.infer<typeof albumMonthSchema>;
export type Person = z.infer<typeof personSchema>;
export type PlacementQuery = z.infer<typeof placementQuerySchema>;
export type Memory = z.infer<typeof memorySchema>;
