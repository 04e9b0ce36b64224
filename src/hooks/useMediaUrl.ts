import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { getPhotoUrl, type Variant } from '@/network/generated';
import { MEDIA_URL_QUERY_KEY } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';

interface MediaUrl {
  url: string | undefined;
  /** The URL could not be obtained, or failed again after its renewal. */
  hasFailed: boolean;
  handleLoad: () => void;
  handleError: () => void;
}

export function hasMediaUrl(photoId: string, variant: Variant): boolean {
  return queryClient.getQueryData([MEDIA_URL_QUERY_KEY, photoId, variant]) !== undefined;
}

/**
 * Holds one signed URL per photo and variant, in memory. The URL that loaded is kept, so that a
 * refetched list reloads no image and the image cache still hits offline.
 */
export function useMediaUrl(photoId: string, variant: Variant, listedUrl?: string): MediaUrl {
  const queryKey = [MEDIA_URL_QUERY_KEY, photoId, variant];
  const {
    data: url,
    isError,
    isFetchedAfterMount,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: async () =>
      (await getPhotoUrl({ path: { id: photoId }, query: { variant } })).data.url,
    initialData: listedUrl,
    staleTime: 'static',
    gcTime: Infinity,
  });
  // Keyed by image, because a recycled list cell keeps its state.
  const imageKey = `${photoId}/${variant}`;
  const [failure, setFailure] = useState<{ imageKey: string; count: number } | null>(null);
  const failureCount = failure?.imageKey === imageKey ? failure.count : 0;

  // An image that failed to load takes the URL of the next list response, so a refresh recovers it.
  const replaceFailedUrl = useEffectEvent((newUrl?: string) => {
    if (failureCount > 0) {
      queryClient.setQueryData(queryKey, newUrl);
    }
  });
  useEffect(() => replaceFailedUrl(listedUrl), [listedUrl]);

  return {
    url,
    // A static query keeps its error, so a failure from an earlier mount must not count.
    hasFailed: (isError && isFetchedAfterMount) || failureCount > 1,
    handleLoad: () => setFailure(null),
    handleError() {
      setFailure({ imageKey, count: failureCount + 1 });
      // A load error carries no HTTP status, so the first one is treated as an expired URL.
      if (failureCount === 0) {
        void refetch();
      }
    },
  };
}
