import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { seatPreviewQuerySchema } from '../access/schemas.ts';
import {
  galleryDeletionQuerySchema,
  galleryInputSchema,
  galleryOrderSchema,
  gallerySchema,
  galleryUpdateSchema,
} from './schemas.ts';
import {
  createGallery,
  deleteGallery,
  listGalleries,
  reorderGalleries,
  updateGallery,
} from './service.ts';

export const galleryRoutes = [
  defineRoute({
    operationId: 'listGalleries',
    summary: 'List the galleries that the caller can see',
    method: 'get',
    path: '/pets/:id/galleries',
    params: idParamsSchema,
    query: seatPreviewQuerySchema,
    status: 200,
    response: createListSchema(gallerySchema),
    handle: async ({ context, userId, params, query }) => ({
      items: await listGalleries(context, userId, params.id, query.asSeatId),
    }),
  }),
  defineRoute({
    operationId: 'createGallery',
    summary: 'Add a gallery',
    method: 'post',
    path: '/pets/:id/galleries',
    params: idParamsSchema,
    body: galleryInputSchema,
    status: 201,
    response: gallerySchema,
    handle: ({ context, userId, params, body }) => createGallery(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'reorderGalleries',
    summary: 'Set the order of a pet’s galleries',
    method: 'put',
    path: '/pets/:id/gallery-order',
    params: idParamsSchema,
    body: galleryOrderSchema,
    status: 204,
    handle: ({ context, userId, params, body }) =>
      reorderGalleries(context, userId, params.id, body.galleryIds),
  }),
  defineRoute({
    operationId: 'updateGallery',
    summary: 'Change a gallery’s name, audience or palette',
    method: 'patch',
    path: '/galleries/:id',
    params: idParamsSchema,
    body: galleryUpdateSchema,
    status: 200,
    response: gallerySchema,
    handle: ({ context, userId, params, body }) => updateGallery(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteGallery',
    summary: 'Delete a gallery and return its photos to All',
    method: 'delete',
    path: '/galleries/:id',
    params: idParamsSchema,
    query: galleryDeletionQuerySchema,
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId, params, query }) =>
      deleteGallery(context, userId, params.id, query.audience),
  }),
];
