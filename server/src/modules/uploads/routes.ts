import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { photoSchema } from '../photos/schemas.ts';
import { withUploadedFile } from './multipart.ts';
import {
  fileUploadSchema,
  idempotencyKeySchema,
  photoFieldsSchema,
  photoUploadHeadersSchema,
  photoUploadSchema,
  stagedUploadSchema,
  uploadCheckSchema,
} from './schemas.ts';
import { checkUpload, createPhoto } from './service.ts';
import { stageUpload } from './staging.ts';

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
    operationId: 'stageUpload',
    summary: 'Stage a live photo’s still or a video’s poster frame for one hour',
    method: 'post',
    path: '/uploads',
    multipartBody: fileUploadSchema,
    status: 201,
    response: stagedUploadSchema,
    handle: ({ context, userId, request, response }) =>
      withUploadedFile(context, request, response, (filePath) =>
        stageUpload(context, userId, filePath),
      ),
  }),
  defineRoute({
    operationId: 'createPhoto',
    summary: 'Upload a photo, a live photo or a video',
    method: 'post',
    path: '/photos',
    headers: photoUploadHeadersSchema,
    multipartBody: photoUploadSchema,
    status: 201,
    response: photoSchema,
    handle: ({ context, userId, request, response }) => {
      const options = {
        idempotencyKey: idempotencyKeySchema.parse(request.get('Idempotency-Key')),
        startedAt: context.clock.now(),
      };
      return withUploadedFile(context, request, response, (filePath) =>
        createPhoto(context, userId, filePath, photoFieldsSchema.parse(request.body), options),
      );
    },
  }),
];
