import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { acceptInvite, declineInvite, type Invite, type Pet } from '@/network/generated';
import { getInviteOptions } from '@/network/generated/@tanstack/react-query.gen';
import { usePlatformServices } from '@/platform/PlatformServices';
import { invalidateOverview } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

const QR_CODE_FILE_NAME = 'lapful-invite.png';

export function useInviteQuery(code: string): UseQueryResult<Invite> {
  // An invite works once, so a cached one must not outlive its screen.
  return useQuery({ ...getInviteOptions({ path: { code } }), gcTime: 0 });
}

/** After a refusal, the refetched invite gives the screen its new state. */
function refetchInvite(code: string): void {
  void queryClient.invalidateQueries(getInviteOptions({ path: { code } }));
}

export function useAcceptInvite(code: string): Mutation<void, Pet> {
  return useMutation({
    mutationFn: async () => (await acceptInvite({ path: { code } })).data,
    onSuccess: invalidateOverview,
    onError: () => refetchInvite(code),
  });
}

export function useDeclineInvite(code: string): Mutation {
  return useMutation({
    mutationFn: () => declineInvite({ path: { code } }),
    onError: () => refetchInvite(code),
    meta: { skipsErrorToast: true },
  });
}

/** The variable is a PNG image in base64. */
export function useShareQrImage(): Mutation<string> {
  const { fileTransfer, shareSheet } = usePlatformServices();
  return useMutation({
    mutationFn: async (base64) =>
      shareSheet.shareFile(await fileTransfer.writeBase64(QR_CODE_FILE_NAME, base64)),
  });
}
