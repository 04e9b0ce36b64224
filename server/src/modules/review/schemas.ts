import { z } from 'zod';

import { createNullableTextSchema } from '../../http/schemas.ts';
import { photoSelectionSchema } from '../photos/schemas.ts';

export const rejectionSchema = z.object({
  note: createNullableTextSchema(500).optional().meta({ description: 'Shown to the contributor' }),
});

export const bulkRejectionSchema = photoSelectionSchema.extend(rejectionSchema.shape);

export const reviewResultSchema = z
  .object({
    photoCount: z.int().meta({ description: 'The selected photos that were still pending' }),
  })
  .meta({ id: 'ReviewResult' });

export type Rejection = z.infer<typeof rejectionSchema>;
export type BulkRejection = z.infer<typeof bulkRejectionSchema>;
export type ReviewResult = z.infer<typeof reviewResultSchema>;
