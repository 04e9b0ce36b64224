import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { setPendingInviteCode } from '@/stores/pendingInviteStore';
import { useSessionStore } from '@/stores/sessionStore';

/**
 * The target of invite links. It is outside the sign-in guard, which would discard the code, and
 * passes the code on to `useOpenPendingInvite`.
 */
export default function InviteLinkRoute(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useSessionStore((state) => state.tokens !== null);

  useEffect(() => {
    setPendingInviteCode(code);
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(isSignedIn ? '/' : '/sign-in');
    }
  }, [code, isSignedIn]);

  return null;
}
