import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated';

const STALE_DATA_ERROR_CODES: (ErrorCode | undefined)[] = [
  'not_found',
  'forbidden',
  'read_only',
  'seat_ended',
  'account_suspended',
];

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

/** Whether the server refused an action that the cached data still offers. */
export function isStaleDataError(error: unknown): boolean {
  return STALE_DATA_ERROR_CODES.includes(getErrorCode(error));
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}
