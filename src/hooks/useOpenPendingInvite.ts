import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { setPendingInviteCode, usePendingInviteStore } from '@/stores/pendingInviteStore';

import { useCloseModalScreen } from './useCloseModalScreen';

/** For the signed-in navigator: opens the invite of a link once that navigator is in front. */
export function useOpenPendingInvite(): void {
  const code = usePendingInviteStore((state) => state.code);
  const closeModalScreen = useCloseModalScreen();
  useFocusEffect(
    useCallback(() => {
      if (code !== null) {
        setPendingInviteCode(null);
        closeModalScreen();
        router.navigate({ pathname: '/join/[code]', params: { code } });
      }
    }, [code, closeModalScreen]),
  );
}
