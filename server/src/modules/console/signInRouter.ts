import { Router, type ErrorRequestHandler, type Request, type Response } from 'express';

import type { AppContext } from '../../context.ts';
import { getRequestLocale } from '../../locale.ts';
import { codeRequestSchema, codeVerificationSchema } from '../auth/schemas.ts';
import { sendSignInCode } from '../auth/signInCodes.ts';
import { signInFormSchema } from './schemas.ts';
import { sendConsoleError, sendConsolePage } from './sendConsolePage.ts';
import { setSessionCookie } from './sessionCookie.ts';
import { createConsoleSession } from './sessions.ts';

export function createSignInRouter(context: AppContext): Router {
  async function requestCode(request: Request, response: Response): Promise<void> {
    const { email } = codeRequestSchema.parse(request.body);
    const locale = getRequestLocale(request);
    await sendSignInCode(context, { email, locale, ipAddress: request.ip });
    sendConsolePage(context, response, 'code', signInFormSchema.parse(request.body));
  }

  async function verifyCode(request: Request, response: Response): Promise<void> {
    const credentials = codeVerificationSchema.parse(request.body);
    setSessionCookie(context.config, response, await createConsoleSession(context, credentials));
    response.redirect(303, signInFormSchema.parse(request.body).returnPath);
  }

  function createFormErrorHandler(viewName: string): ErrorRequestHandler {
    return (error, request, response, _next) =>
      sendConsoleError(context, response, error, viewName, signInFormSchema.parse(request.body));
  }

  return Router()
    .get(['/sign-in', '/code'], (request, response) =>
      sendConsolePage(context, response, 'signIn', signInFormSchema.parse(request.query)),
    )
    .post('/sign-in', requestCode, createFormErrorHandler('signIn'))
    .post('/code', verifyCode, createFormErrorHandler('code'));
}
