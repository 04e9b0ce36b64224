import { defineRoute } from '../../http/route.ts';
import { petSchema } from '../pets/schemas.ts';
import { inviteParamsSchema, inviteSchema } from './schemas.ts';
import { acceptInvite, declineInvite, getInvite } from './service.ts';

export const inviteRoutes = [
  defineRoute({
    operationId: 'getInvite',
    summary: 'Look up an invite by its code',
    method: 'get',
    path: '/invites/:code',
    params: inviteParamsSchema,
    allowsSuspended: false,
    status: 200,
    response: inviteSchema,
    handle: ({ context, userId, params }) => getInvite(context, userId, params.code),
  }),
  defineRoute({
    operationId: 'acceptInvite',
    summary: 'Accept an invite',
    method: 'post',
    path: '/invites/:code/accept',
    params: inviteParamsSchema,
    status: 200,
    response: petSchema,
    handle: ({ context, userId, params }) => acceptInvite(context, userId, params.code),
  }),
  defineRoute({
    operationId: 'declineInvite',
    summary: 'Decline an invite',
    method: 'post',
    path: '/invites/:code/decline',
    params: inviteParamsSchema,
    status: 204,
    handle: ({ context, userId, params }) => declineInvite(context, userId, params.code),
  }),
];
