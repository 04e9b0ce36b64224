import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated';

/** Returns the API's error body, or undefined for any other failure, such as a proxy's page. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | null>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}
