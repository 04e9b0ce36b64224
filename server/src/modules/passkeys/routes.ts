import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { tokenPairSchema } from '../auth/schemas.ts';
import { createRegistrationOptions, registerPasskey } from './registration.ts';
import {
  assertionSchema,
  passkeySchema,
  registrationOptionsSchema,
  registrationSchema,
  signInOptionsSchema,
} from './schemas.ts';
import { deletePasskey, listPasskeys } from './service.ts';
import { createSignInOptions, signInWithPasskey } from './signIn.ts';

export const passkeyRoutes = [
  defineRoute({
    operationId: 'createPasskeyRegistrationOptions',
    summary: 'Get a single-use challenge for adding a passkey',
    method: 'post',
    path: '/auth/passkey/register/options',
    status: 200,
    response: registrationOptionsSchema,
    handle: ({ context, userId }) => createRegistrationOptions(context, userId),
  }),
  defineRoute({
    operationId: 'registerPasskey',
    summary: 'Add a passkey',
    method: 'post',
    path: '/auth/passkey/register',
    body: registrationSchema,
    status: 201,
    response: passkeySchema,
    handle: ({ context, userId, body }) => registerPasskey(context, userId, body),
  }),
  definePublicRoute({
    operationId: 'createPasskeySignInOptions',
    summary: 'Get a single-use challenge for signing in',
    method: 'post',
    path: '/auth/passkey/verify/options',
    status: 200,
    response: signInOptionsSchema,
    handle: ({ context, request }) => createSignInOptions(context, request.ip),
  }),
  definePublicRoute({
    operationId: 'verifyPasskey',
    summary: 'Sign in with a passkey',
    method: 'post',
    path: '/auth/passkey/verify',
    body: assertionSchema,
    status: 200,
    response: tokenPairSchema,
    handle: ({ context, body }) => signInWithPasskey(context, body),
  }),
  defineRoute({
    operationId: 'listPasskeys',
    summary: 'List the passkeys, oldest first',
    method: 'get',
    path: '/passkeys',
    status: 200,
    response: createListSchema(passkeySchema),
    handle: async ({ context, userId }) => ({ items: await listPasskeys(context.db, userId) }),
  }),
  defineRoute({
    operationId: 'deletePasskey',
    summary: 'Remove a passkey',
    method: 'delete',
    path: '/passkeys/:id',
    params: idParamsSchema,
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId, params }) => deletePasskey(context.db, userId, params.id),
  }),
];
