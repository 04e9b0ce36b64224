import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { reportInputSchema, reportSchema } from './schemas.ts';
import { createReport, listReports } from './service.ts';

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report a photo, which hides it from everyone until a moderator answers',
    method: 'post',
    path: '/photos/:id/reports',
    params: idParamsSchema,
    body: reportInputSchema,
    status: 201,
    response: reportSchema,
    handle: ({ context, userId, params, body }) => createReport(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'listReports',
    summary: 'List the caller’s own reports, newest first',
    method: 'get',
    path: '/reports',
    status: 200,
    response: createListSchema(reportSchema),
    handle: async ({ context, userId }) => ({ items: await listReports(context.db, userId) }),
  }),
];
