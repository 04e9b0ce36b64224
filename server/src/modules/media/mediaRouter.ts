import { Router } from 'express';

import type { AppContext } from '../../context.ts';
import { variantSchema } from './schemas.ts';
import { authorizeVariant } from './service.ts';
import { verifySignedUrl } from './signedUrls.ts';

const imageVariantSchema = variantSchema.extract(['thumbnail', 'preview', 'display']);

export function createMediaRouter(context: AppContext): Router {
  return Router().get('/media/:photoId/:variant', async (request, response) => {
    const viewerId = verifySignedUrl(context, request);
    const variant = imageVariantSchema.parse(request.params.variant);
    const photo = await authorizeVariant(context, viewerId, request.params.photoId, variant);
    response.type('image/jpeg').send(await context.storage.read(`${photo.storageKey}/${variant}`));
  });
}
