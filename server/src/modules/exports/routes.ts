import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { exportJobSchema } from './schemas.ts';
import { createExport, getExport, listExports } from './service.ts';

export const exportRoutes = [
  defineRoute({
    operationId: 'createExport',
    summary: 'Start an export, or get the one that is running',
    method: 'post',
    path: '/exports',
    allowsSuspended: true,
    status: 201,
    response: exportJobSchema,
    handle: ({ context, userId }) => createExport(context, userId),
  }),
  defineRoute({
    operationId: 'listExports',
    summary: 'List the recent exports, newest first',
    method: 'get',
    path: '/exports',
    status: 200,
    response: createListSchema(exportJobSchema),
    handle: async ({ context, userId }) => ({ items: await listExports(context, userId) }),
  }),
  defineRoute({
    operationId: 'getExport',
    summary: 'Get the progress of an export, and its URL once it is ready',
    method: 'get',
    path: '/exports/:id',
    params: idParamsSchema,
    status: 200,
    response: exportJobSchema,
    handle: ({ context, userId, params }) => getExport(context, userId, params.id),
  }),
];
