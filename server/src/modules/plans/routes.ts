import { defineRoute } from '../../http/route.ts';
import { createListSchema } from '../../http/schemas.ts';
import { PLAN_LIMITS } from './limits.ts';
import { keepGroupSchema, keepSelectionSchema, planTableSchema } from './schemas.ts';
import { listKeepGroups, saveKeepSelection } from './service.ts';

export const planRoutes = [
  defineRoute({
    operationId: 'getPlanTable',
    summary: 'Get the limits of both plans',
    method: 'get',
    path: '/plans',
    status: 200,
    response: planTableSchema,
    handle: () => Promise.resolve(PLAN_LIMITS),
  }),
  defineRoute({
    operationId: 'listKeepGroups',
    summary: 'List the groups of pets and seats that exceed the plan after a downgrade',
    method: 'get',
    path: '/me/keep-groups',
    status: 200,
    response: createListSchema(keepGroupSchema),
    handle: async ({ context, userId }) => ({ items: await listKeepGroups(context, userId) }),
  }),
  defineRoute({
    operationId: 'saveKeepSelection',
    summary: 'Choose the pets and seats that stay writable after a downgrade',
    method: 'patch',
    path: '/me/keep-groups',
    body: keepSelectionSchema,
    status: 204,
    handle: ({ context, userId, body }) => saveKeepSelection(context, userId, body),
  }),
];
