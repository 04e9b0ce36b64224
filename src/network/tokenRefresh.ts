import { setTokens, useSessionStore } from '@/stores/sessionStore';

import { getErrorCode } from './errors';
import { refreshTokens, type TokenPair } from './generated';

let pendingRefresh: Promise<void> | null = null;

export function getAuthorizationHeader(): string | undefined {
  const { tokens } = useSessionStore.getState();
  return tokens ? `Bearer ${tokens.accessToken}` : undefined;
}

/** Resolves to null only if the server rejects the token. Any other failure keeps the session. */
async function requestNewTokens({ refreshToken }: TokenPair): Promise<TokenPair | null> {
  try {
    const { data } = await refreshTokens({ body: { refreshToken } });
    return data;
  } catch (error) {
    if (getErrorCode(error) === 'unauthenticated') {
      return null;
    }
    throw error;
  }
}

async function replaceTokens(tokens: TokenPair): Promise<void> {
  const newTokens = await requestNewTokens(tokens);
  // The user may have signed out while the request was in flight.
  if (useSessionStore.getState().tokens === tokens) {
    setTokens(newTokens);
  }
}

/**
 * Returns the Authorization header to retry with after a 401, or undefined if the session has
 * ended. Concurrent callers share one refresh.
 */
export async function renewAuthorization(rejectedHeader: string): Promise<string | undefined> {
  const { tokens } = useSessionStore.getState();
  if (tokens && getAuthorizationHeader() === rejectedHeader) {
    pendingRefresh ??= replaceTokens(tokens).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }
  return getAuthorizationHeader();
}
