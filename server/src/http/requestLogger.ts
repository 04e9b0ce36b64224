import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger.ts';

/** Removes the query (signatures, search terms) and invite codes. */
function redactUrl(url: string): string {
  return url.replace(/\?.*/, '').replace(/^(\/invites?)\/[^/]+/i, '$1/:code');
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
    serializers: {
      req: (request: Request) => ({ method: request.method, path: redactUrl(request.originalUrl) }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}
