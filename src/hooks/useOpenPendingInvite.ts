import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { setPendingInviteCode, usePendingInviteStore } from '@/stores/pendingInviteStore';

/** For the signed-in navigator: opens the invite of a link once that navigator is in front. */
export function useOpenPendingInvite(): void {
  const code = usePendingInviteStore((state) => state.code);
  useFocusEffect(
    useCallback(() => {
      if (code !== null) {
        setPendingInviteCode(null);
        router.navigate({ pathname: '/join/[code]', params: { code } });
      }
    }, [code]),
  );
}
