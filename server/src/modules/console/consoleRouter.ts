import cookieParser from 'cookie-parser';
import express, { Router, type NextFunction, type Request, type Response } from 'express';

import type { AppContext } from '../../context.ts';
import { handleUnknownRoute } from '../../http/errorHandler.ts';
import { pageSecurityPolicy } from '../pages/securityPolicy.ts';
import { createAccountRouter } from './accountRouter.ts';
import { createReportRouter } from './reportRouter.ts';
import { sendConsoleError, type ModeratorResponse } from './sendConsolePage.ts';
import { createCsrfProtection } from './sessionCookie.ts';
import { deleteConsoleSession, findSessionModerator } from './sessions.ts';
import { createSignInRouter } from './signInRouter.ts';

/** The moderator console, to be mounted at `/console`. */
export function createConsoleRouter(context: AppContext): Router {
  async function requireModerator(
    request: Request,
    response: ModeratorResponse,
    next: NextFunction,
  ): Promise<void> {
    const moderator = await findSessionModerator(context, response.locals.sessionToken);
    if (!moderator) {
      const query = new URLSearchParams({ returnPath: request.baseUrl + request.path });
      response.redirect(303, `/console/sign-in?${query}`);
      return;
    }
    response.locals.moderator = moderator;
    next();
  }

  async function endSession(_request: Request, response: ModeratorResponse): Promise<void> {
    await deleteConsoleSession(context.db, response.locals.sessionToken);
    response.redirect(303, '/console/sign-in');
  }

  function handlePageError(
    error: unknown,
    _request: Request,
    response: Response,
    next: NextFunction,
  ): void {
    if (response.headersSent) {
      next(error);
    } else {
      sendConsoleError(context, response, error, 'error');
    }
  }

  return Router()
    .use(pageSecurityPolicy, cookieParser(), express.urlencoded())
    .use(createCsrfProtection(context.config))
    .use(createSignInRouter(context))
    .post('/sign-out', endSession)
    .use(requireModerator)
    .use(createReportRouter(context), createAccountRouter(context))
    .use(handleUnknownRoute)
    .use(handlePageError);
}
