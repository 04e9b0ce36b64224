import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { photoSchema } from '../photos/schemas.ts';
import { withUploadedFile } from './multipart.ts';
import { photoFieldsSchema, photoUploadSchema, uploadCheckSchema } from './schemas.ts';
import { checkUpload, createPhoto } from './service.ts';

export const uploadRoutes = [
  defineRoute({
    operationId: 'checkUpload',
    summary: 'Check a file’s type and size against the album’s plan and quota',
    method: 'post',
    path: '/pets/:id/upload-checks',
    params: idParamsSchema,
    body: uploadCheckSchema,
    status: 204,
    handle: ({ context, userId, params, body }) => checkUpload(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'createPhoto',
    summary: 'Upload a photo',
    method: 'post',
    path: '/photos',
    multipartBody: photoUploadSchema,
    status: 201,
    response: photoSchema,
    handle: ({ context, userId, request, response }) =>
      withUploadedFile(request, response, (filePath) =>
        createPhoto(context, userId, filePath, photoFieldsSchema.parse(request.body)),
      ),
  }),
];
