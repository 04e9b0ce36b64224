import { z } from 'zod';

const baseSchema = z.object({
  id: z.uuid(),
  progress: z.number().min(0).max(1),
  createdAt: z.iso.datetime(),
});

const readyExportJobSchema = baseSchema
  .extend({
    status: z.literal('ready'),
    url: z.url(),
    sizeBytes: z.int(),
    readyAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
  })
  .meta({ id: 'ReadyExportJob' });

export const exportJobSchema = z
  .union([
    readyExportJobSchema,
    baseSchema.extend({ status: z.enum(['queued', 'failed', 'expired']) }),
  ])
  .meta({ id: 'ExportJob' });

export type ExportJob = z.infer<typeof exportJobSchema>;
