import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createReport, type Report, type ReportInput } from '@/network/generated';
import {
  listReportsOptions,
  listReportsQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

export function useReportListQuery(): UseQueryResult<Report[]> {
  return useQuery({
    ...listReportsOptions(),
    // The notification of an answer opens this list, which must not still read "Open".
    staleTime: 0,
    select: ({ items }) => items,
  });
}

/** Leaves the photo on screen, so that its sheet can confirm. Call `evictReportedPhoto` next. */
export function useCreateReport(photoId: string): Mutation<ReportInput, Report> {
  return useMutation({
    mutationFn: async (body) => (await createReport({ path: { id: photoId }, body })).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listReportsQueryKey() }),
    meta: { skipsErrorToast: true },
  });
}
