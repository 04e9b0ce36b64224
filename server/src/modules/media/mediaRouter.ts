import { Router } from 'express';

import type { AppContext } from '../../context.ts';
import { variantSchema } from './schemas.ts';
import { sendVariant } from './sendVariant.ts';
import { authorizeVariant } from './service.ts';
import { verifySignedUrl } from './signedUrls.ts';

export function createMediaRouter(context: AppContext): Router {
  return Router().get('/media/:photoId/:variant', async (request, response) => {
    const viewerId = verifySignedUrl(context, request);
    const variant = variantSchema.parse(request.params.variant);
    const photo = await authorizeVariant(context, viewerId, request.params.photoId, variant);
    await sendVariant(context, response, photo, variant, viewerId);
  });
}
