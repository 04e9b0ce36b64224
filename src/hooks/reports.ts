import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { i18n } from '@/i18n/i18n';
import { createReport, type Photo, type Report, type ReportInput } from '@/network/generated';
import {
  listReportsOptions,
  listReportsQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';
import { evictReportedPhoto } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';
import { showErrorToast, showToast } from '@/services/toasts';

import type { Mutation } from './mutation';

export function useReportListQuery(): UseQueryResult<Report[]> {
  return useQuery({
    ...listReportsOptions(),
    // The notification of an answer opens this list, which must not still read "Open".
    staleTime: 0,
    select: ({ items }) => items,
  });
}

/**
 * While the caller is mounted it shows the outcome, and the photo stays on screen until it calls
 * `evictReportedPhoto`. A request that outlasts the caller does both by itself.
 */
export function useCreateReport(photo: Photo): Mutation<ReportInput, Report> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: async (body) => (await createReport({ path: { id: photo.id }, body })).data,
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: listReportsQueryKey() });
      if (!isMounted.current) {
        evictReportedPhoto(photo);
        showToast(i18n.t('reports.sentMessage'));
      }
    },
    onError(error) {
      if (!isMounted.current) {
        showErrorToast(error);
      }
    },
    meta: { skipsErrorToast: true },
  });
}
