import { defineRoute } from '../../http/route.ts';
import { deleteAccount } from './deletion.ts';
import { accountSchema, accountUpdateSchema } from './schemas.ts';
import { getAccount, updateAccount } from './service.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: 'Get the profile, plan, limits and usage',
    method: 'get',
    path: '/me',
    status: 200,
    response: accountSchema,
    handle: ({ context, userId }) => getAccount(context, userId),
  }),
  defineRoute({
    operationId: 'updateAccount',
    summary: 'Change the profile and preferences',
    method: 'patch',
    path: '/me',
    body: accountUpdateSchema,
    status: 200,
    response: accountSchema,
    handle: ({ context, userId, body }) => updateAccount(context, userId, body),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account with its pets, photos, seats, contributions and exports',
    method: 'delete',
    path: '/me',
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId }) => deleteAccount(context.db, userId),
  }),
];
