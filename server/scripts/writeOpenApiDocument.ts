import { writeFile } from 'node:fs/promises';

import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiParameters,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

import { apiRoutes } from '../src/apiRoutes.ts';
import { ERROR_STATUSES } from '../src/http/errors.ts';
import type { Route } from '../src/http/route.ts';

const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z
      .object({
        retryAfterSeconds: z.int().optional(),
        petId: z.uuid().optional(),
        photoId: z.uuid().optional(),
      })
      .optional(),
  })
  .meta({ id: 'ErrorBody' });

function describeRequestBody(route: Route): ZodOpenApiOperationObject['requestBody'] {
  const schema = route.multipartBody ?? route.body;
  const mediaType = route.multipartBody ? 'multipart/form-data' : 'application/json';
  return schema && { required: true, content: { [mediaType]: { schema } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.headers && { header: route.headers }),
    } as ZodOpenApiParameters,
    requestBody: describeRequestBody(route),
    responses: {
      [route.status]: {
        description: 'Success',
        content: route.response && { 'application/json': { schema: route.response } },
      },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const route of apiRoutes) {
  const path = route.path.replace(/:(\w+)/g, '{$1}');
  paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
}

const document = createDocument({
  openapi: '3.1.0',
  info: { title: 'Lapful API', version: '1.0.0' },
  components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  paths,
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
