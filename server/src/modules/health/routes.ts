import { sql } from 'drizzle-orm';

import { definePublicRoute } from '../../http/route.ts';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'checkHealth',
    summary: 'Check that the server and its database respond',
    method: 'get',
    path: '/health',
    status: 204,
    handle: async ({ context }) => {
      await context.db.execute(sql`select 1`);
    },
  }),
];
