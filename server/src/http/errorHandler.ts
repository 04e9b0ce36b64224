import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';

import { isMissingRowError, isTransientError } from '../db/errors.ts';
import { ApiError } from './errors.ts';

/** Express and its body parsers mark the errors that the client caused with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    const messages = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
    );
    return new ApiError('invalid_request', messages.join('; '));
  }
  if (isClientError(error)) {
    return new ApiError(error.status === 413 ? 'body_too_large' : 'invalid_request', error.message);
  }
  if (isMissingRowError(error)) {
    return new ApiError('not_found', 'a resource was deleted during the request');
  }
  if (isTransientError(error)) {
    return new ApiError('service_unavailable', 'database or storage is temporarily unavailable', {
      cause: error,
    });
  }
  return new ApiError('internal_error', 'internal server error', { cause: error });
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const apiError = toApiError(error);
  const { status, code, message, details } = apiError;
  if (status >= 500) {
    // The request logger reads this property.
    response.err = apiError;
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details?.retryAfterSeconds !== undefined) {
    response.setHeader('Retry-After', details.retryAfterSeconds);
  }
  response.status(status).type('json').json({ code, message, details });
}
