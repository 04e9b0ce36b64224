import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  bulkPhotoUpdateSchema,
  photoSchema,
  photoSelectionSchema,
  photoUpdateSchema,
} from './schemas.ts';
import { deletePhoto, deletePhotos, getPhoto, updatePhoto, updatePhotos } from './service.ts';

export const photoRoutes = [
  defineRoute({
    operationId: 'getPhoto',
    summary: 'Get a photo',
    method: 'get',
    path: '/photos/:id',
    params: idParamsSchema,
    status: 200,
    response: photoSchema,
    handle: ({ context, userId, params }) => getPhoto(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'updatePhoto',
    summary: 'Change a photo’s caption, date, gallery or audience',
    method: 'patch',
    path: '/photos/:id',
    params: idParamsSchema,
    body: photoUpdateSchema,
    status: 200,
    response: photoSchema,
    handle: ({ context, userId, params, body }) => updatePhoto(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePhoto',
    summary: 'Delete a photo and its files',
    method: 'delete',
    path: '/photos/:id',
    params: idParamsSchema,
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId, params }) => deletePhoto(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'updatePhotos',
    summary: 'Change the date or gallery of several photos, all or none',
    method: 'patch',
    path: '/pets/:id/photos',
    params: idParamsSchema,
    body: bulkPhotoUpdateSchema,
    status: 204,
    handle: ({ context, userId, params, body }) => updatePhotos(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePhotos',
    summary: 'Delete several photos, all or none',
    method: 'post',
    path: '/pets/:id/photo-deletions',
    params: idParamsSchema,
    body: photoSelectionSchema,
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId, params, body }) =>
      deletePhotos(context, userId, params.id, body.photoIds),
  }),
];
