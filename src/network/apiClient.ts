import { isAxiosError } from 'axios';

import { API_URL } from '@/config/apiUrl';
import { i18n } from '@/i18n/i18n';
import { onSessionEnd, useSessionStore } from '@/stores/sessionStore';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';
import { renewAuthorization } from './tokenRefresh';

declare module 'axios' {
  interface AxiosRequestConfig {
    isRetry?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Aborts the requests of a session when it ends. Otherwise a late response would be cached for the
 * next account, and a late 401 would be retried with that account's token.
 */
let sessionAbortController = new AbortController();

onSessionEnd(() => {
  sessionAbortController.abort();
  sessionAbortController = new AbortController();
});

async function retryWithNewToken(error: unknown): Promise<unknown> {
  const request = isAxiosError(error) ? error.config : undefined;
  const rejectedHeader = request?.headers.Authorization;
  if (!rejectedHeader || request.isRetry || getErrorCode(error) !== 'unauthenticated') {
    throw error;
  }
  const authorization = await renewAuthorization(String(rejectedHeader));
  if (!authorization) {
    throw error;
  }
  request.headers.Authorization = authorization;
  return client.instance.request({ ...request, isRetry: true });
}

/** Configures the generated client with `API_URL`, the access token and token refresh. */
export function configureApiClient(): void {
  client.setConfig({
    baseURL: API_URL,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().tokens?.accessToken,
  });
  client.instance.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', i18n.language);
    // A query or an upload has its own signal, which the end of the session also aborts.
    request.signal ??= sessionAbortController.signal;
    return request;
  });
  client.instance.interceptors.response.use(undefined, retryWithNewToken);
}
