import { z } from 'zod';

// The endpoint and credentials are required, so that the SDK never searches for its own.
export const s3ConfigSchema = z.object({
  STORAGE_DRIVER: z.literal('s3'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().min(1).default('us-east-1'),
  S3_BUCKET: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

export const storageConfigSchema = z.discriminatedUnion('STORAGE_DRIVER', [
  z.object({ STORAGE_DRIVER: z.literal('disk').optional() }),
  s3ConfigSchema,
]);

export type S3Config = z.infer<typeof s3ConfigSchema>;
