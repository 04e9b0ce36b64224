import type { Response } from 'express';

import type { AppContext } from '../../context.ts';
import type { PhotoRow } from '../../db/schema/photos.ts';
import { sendContent } from '../../http/sendContent.ts';
import type { Variant } from './schemas.ts';
import { getFileExtension, openVariant } from './variants.ts';

/**
 * Responds to a GET or HEAD request with one variant of a photo that the caller has authorized.
 * The bytes carry no location unless `viewerId` is the uploader.
 */
export async function sendVariant(
  context: AppContext,
  response: Response,
  photo: PhotoRow,
  variant: Variant,
  viewerId?: string,
): Promise<void> {
  const content = await openVariant(context, photo, variant, viewerId);
  await sendContent(response, getFileExtension(photo, variant), content);
}
