import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { getRequestLocale } from '../../locale.ts';
import {
  codeRequestSchema,
  codeVerificationSchema,
  tokenPairSchema,
  tokenRefreshSchema,
} from './schemas.ts';
import { signInWithCode } from './service.ts';
import { deleteSession, deleteUserSessions, refreshSession } from './sessions.ts';
import { sendSignInCode } from './signInCodes.ts';

export const authRoutes = [
  definePublicRoute({
    operationId: 'requestCode',
    summary: 'Email a one-time code',
    method: 'post',
    path: '/auth/code/request',
    body: codeRequestSchema,
    status: 204,
    handle: ({ context, body, request }) =>
      sendSignInCode(context, {
        ...body,
        locale: getRequestLocale(request),
        ipAddress: request.ip,
      }),
  }),
  definePublicRoute({
    operationId: 'verifyCode',
    summary: 'Sign in or sign up with a one-time code',
    method: 'post',
    path: '/auth/code/verify',
    body: codeVerificationSchema,
    status: 200,
    response: tokenPairSchema,
    handle: ({ context, body, request }) =>
      signInWithCode(context, body, getRequestLocale(request)),
  }),
  definePublicRoute({
    operationId: 'refreshTokens',
    summary: 'Exchange a refresh token for a new token pair',
    method: 'post',
    path: '/auth/refresh',
    body: tokenRefreshSchema,
    status: 200,
    response: tokenPairSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'deleteSession',
    summary: 'Sign out on this device',
    method: 'delete',
    path: '/auth/session',
    allowsSuspended: true,
    status: 204,
    handle: ({ context, sessionId }) => deleteSession(context.db, sessionId),
  }),
  defineRoute({
    operationId: 'deleteAllSessions',
    summary: 'Sign out on every device',
    method: 'delete',
    path: '/auth/sessions',
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId }) => deleteUserSessions(context.db, userId),
  }),
];
