import { z } from 'zod';

export const variantSchema = z
  .enum(['thumbnail', 'preview', 'display', 'video', 'download'])
  .meta({ id: 'Variant' });

export const signedUrlQuerySchema = z.object({ variant: variantSchema.default('display') });

const fileExtensionSchema = z.enum(['jpg', 'mp4', 'mov']).meta({ id: 'FileExtension' });

export const signedUrlSchema = z
  .object({ url: z.url(), expiresAt: z.iso.datetime(), fileExtension: fileExtensionSchema })
  .meta({ id: 'SignedUrl' });

export const photoImageSchema = z
  .object({
    id: z.uuid(),
    thumbhash: z
      .string()
      .nullable()
      .meta({ description: 'Null for a video without a poster frame' }),
    thumbnailUrl: z.url(),
    previewUrl: z.url(),
  })
  .meta({ id: 'PhotoImage' });

export type Variant = z.infer<typeof variantSchema>;
export type FileExtension = z.infer<typeof fileExtensionSchema>;
export type SignedUrl = z.infer<typeof signedUrlSchema>;
export type PhotoImage = z.infer<typeof photoImageSchema>;
