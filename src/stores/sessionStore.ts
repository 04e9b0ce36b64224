import { create } from 'zustand';

import type { TokenPair } from '@/network/generated';

interface SessionState {
  /** The outcome of reading the saved tokens at launch. */
  restoreStatus: 'pending' | 'failed' | 'done';
  tokens: TokenPair | null;
}

export const useSessionStore = create<SessionState>(() => ({
  restoreStatus: 'pending',
  tokens: null,
}));

export function setTokens(tokens: TokenPair | null): void {
  useSessionStore.setState({ tokens });
}

/** Calls `listener` whenever the session ends, for any reason. Returns the unsubscribe function. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.tokens && !state.tokens) {
      listener();
    }
  });
}
