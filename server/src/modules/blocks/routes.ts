import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { blockSchema, blockTargetSchema } from './schemas.ts';
import { createBlock, deleteBlock, listBlocks } from './service.ts';

export const blockRoutes = [
  defineRoute({
    operationId: 'createBlock',
    summary: 'Block a user, which ends the seats between the two and refuses new invites',
    method: 'post',
    path: '/blocks',
    body: blockTargetSchema,
    status: 201,
    response: blockSchema,
    handle: ({ context, userId, body }) => createBlock(context, userId, body),
  }),
  defineRoute({
    operationId: 'listBlocks',
    summary: 'List the users that the caller has blocked, newest first',
    method: 'get',
    path: '/blocks',
    status: 200,
    response: createListSchema(blockSchema),
    handle: async ({ context, userId }) => ({ items: await listBlocks(context.db, userId) }),
  }),
  defineRoute({
    operationId: 'deleteBlock',
    summary: 'Unblock a user. Ended seats stay ended',
    method: 'delete',
    path: '/blocks/:id',
    params: idParamsSchema,
    status: 204,
    handle: ({ context, userId, params }) => deleteBlock(context.db, userId, params.id),
  }),
];
