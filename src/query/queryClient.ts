import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { Image } from 'expo-image';

import { isStaleDataError, isTransientError } from '@/network/errors';
import { showErrorToast } from '@/services/toasts';
import { useLostAlbumStore } from '@/stores/lostAlbumStore';
import { onSessionEnd } from '@/stores/sessionStore';

declare module '@tanstack/react-query' {
  interface Register {
    /** Marks the query of a single resource, for `matchResourceType`. */
    queryMeta: { resourceType?: 'pet' | 'photo' };
    /** A failed mutation shows a toast, unless its error is shown inline or needs no message. */
    mutationMeta: { skipsErrorToast?: boolean };
  }
}

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

/** Memory only: responses hold signed URLs, which must never reach the disk. */
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // Offline, a change fails at once instead of taking effect at some later time.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      // The loss of an album has its own explanation on My Pets.
      const isAlbumLost = useLostAlbumStore.getState().reason !== null;
      if (!mutation.meta?.skipsErrorToast && !isAlbumLost && !isCancel(error)) {
        showErrorToast(error);
      }
      if (isStaleDataError(error)) {
        void queryClient.invalidateQueries();
      }
    },
  }),
});

onSessionEnd(() => {
  queryClient.clear();
  void Image.clearMemoryCache();
});
