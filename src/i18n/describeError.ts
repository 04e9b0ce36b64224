import { getErrorBody, isNetworkError } from '@/network/errors';

import { i18n } from './i18n';

/** Returns the sentence that tells the user about a failure. */
export function describeError(error: unknown): string {
  const body = getErrorBody(error);
  if (!body) {
    return i18n.t(isNetworkError(error) ? 'errors.offline' : 'errors.unknown');
  }
  const minuteCount = Math.ceil((body.details?.retryAfterSeconds ?? 0) / 60);
  // A newer server can send a code that this version of the app lacks.
  return i18n.t([`errors.${body.code}`, 'errors.unknown'], { count: minuteCount });
}
