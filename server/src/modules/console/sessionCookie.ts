import type { RequestHandler, Response } from 'express';
import { z } from 'zod';

import type { Config } from '../../config.ts';
import { ApiError } from '../../http/errors.ts';
import { areTokensEqual, computeHmac, generateToken, hashToken } from '../../tokens.ts';

const COOKIE_NAME = 'lapful_console';

const cookiesSchema = z.object({ [COOKIE_NAME]: z.string().min(1).optional().catch(undefined) });
const csrfFormSchema = z.object({ csrfToken: z.string() }).catch({ csrfToken: '' });

export function setSessionCookie(config: Config, response: Response, sessionToken: string): void {
  response.cookie(COOKIE_NAME, sessionToken, {
    path: '/console',
    httpOnly: true,
    secure: config.PUBLIC_URL.startsWith('https:'),
    // 'strict' would withhold the cookie when a moderator follows the link in an email.
    sameSite: 'lax',
  });
}

/**
 * Sets `sessionToken` and `csrfToken` in `response.locals`, and refuses a POST without that CSRF
 * token. A visitor gets a cookie before signing in, so that the sign-in forms are protected too.
 */
export function createCsrfProtection(config: Config): RequestHandler {
  return (request, response, next) => {
    const cookieToken = cookiesSchema.parse(request.cookies)[COOKIE_NAME];
    const sessionToken = cookieToken ?? generateToken();
    const csrfToken = computeHmac(config.AUTH_SECRET, `csrf:${hashToken(sessionToken)}`);
    const submittedToken = csrfFormSchema.parse(request.body).csrfToken;
    if (request.method === 'POST' && !areTokensEqual(submittedToken, csrfToken)) {
      throw new ApiError('forbidden', 'csrfToken does not match the session cookie');
    }
    if (cookieToken === undefined) {
      setSessionCookie(config, response, sessionToken);
    }
    Object.assign(response.locals, { sessionToken, csrfToken });
    next();
  };
}
