import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { signedUrlQuerySchema, signedUrlSchema } from './schemas.ts';
import { getPhotoUrl } from './service.ts';

export const mediaRoutes = [
  defineRoute({
    operationId: 'getPhotoUrl',
    summary: 'Get a signed URL that expires in 5 minutes',
    method: 'get',
    path: '/photos/:id/url',
    params: idParamsSchema,
    query: signedUrlQuerySchema,
    status: 200,
    response: signedUrlSchema,
    handle: ({ context, userId, params, query }) =>
      getPhotoUrl(context, userId, params.id, query.variant),
  }),
];
