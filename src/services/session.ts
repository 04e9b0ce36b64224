import type { TokenPair } from '@/network/generated';
import type { SecureStorage } from '@/platform/SecureStorage';
import { useSessionStore } from '@/stores/sessionStore';

const TOKENS_STORAGE_KEY = 'tokens';

/** A keychain error is reported as `failed`, so the user can retry and is not signed out. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
  try {
    const tokens: TokenPair | null = JSON.parse(
      (await storage.getItem(TOKENS_STORAGE_KEY)) ?? 'null',
    );
    useSessionStore.setState({ restoreStatus: 'done', tokens });
  } catch {
    useSessionStore.setState({ restoreStatus: 'failed' });
  }
}

/** Saves every later change of the tokens. Returns the unsubscribe function. */
export function persistSession(storage: SecureStorage): () => void {
  return useSessionStore.subscribe(({ tokens }, previousState) => {
    if (previousState.restoreStatus !== 'done') {
      return;
    }
    const write = tokens
      ? storage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens))
      : storage.removeItem(TOKENS_STORAGE_KEY);
    // The session continues in memory, and the next refresh writes again.
    write.catch((error: unknown) => console.warn('failed to persist tokens', error));
  });
}
