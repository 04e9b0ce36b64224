import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { photoSchema, photoSelectionSchema } from '../photos/schemas.ts';
import { bulkRejectionSchema, rejectionSchema, reviewResultSchema } from './schemas.ts';
import { approvePhoto, approvePhotos, rejectPhoto, rejectPhotos } from './service.ts';

export const reviewRoutes = [
  defineRoute({
    operationId: 'approvePhoto',
    summary: 'Add a pending contribution to the album',
    method: 'post',
    path: '/photos/:id/approve',
    params: idParamsSchema,
    status: 200,
    response: photoSchema,
    handle: ({ context, userId, params }) => approvePhoto(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'rejectPhoto',
    summary: 'Delete a pending contribution and tell its contributor',
    method: 'post',
    path: '/photos/:id/reject',
    params: idParamsSchema,
    body: rejectionSchema,
    status: 204,
    handle: ({ context, userId, params, body }) => rejectPhoto(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'approvePhotos',
    summary: 'Approve those of the selected photos that are still pending',
    method: 'post',
    path: '/pets/:id/photo-approvals',
    params: idParamsSchema,
    body: photoSelectionSchema,
    status: 200,
    response: reviewResultSchema,
    handle: ({ context, userId, params, body }) =>
      approvePhotos(context, userId, params.id, body.photoIds),
  }),
  defineRoute({
    operationId: 'rejectPhotos',
    summary: 'Reject those of the selected photos that are still pending',
    method: 'post',
    path: '/pets/:id/photo-rejections',
    params: idParamsSchema,
    body: bulkRejectionSchema,
    status: 200,
    response: reviewResultSchema,
    handle: ({ context, userId, params, body }) => rejectPhotos(context, userId, params.id, body),
  }),
];
