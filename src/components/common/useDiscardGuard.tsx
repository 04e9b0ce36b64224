import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { useLostAlbumStore } from '@/stores/lostAlbumStore';

import { DiscardDialog } from './DiscardDialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Call this after a successful save, before navigating away. */
  allowExit: () => void;
}

/** Asks before a screen with unsaved changes closes, by button, swipe or Android's back. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // Changes to an album that the user has lost can no longer be saved.
    if (isExitAllowed.current || useLostAlbumStore.getState().reason) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    discardDialog: blockedAction && (
      <DiscardDialog
        onDiscard={() => discardChanges(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowExit() {
      isExitAllowed.current = true;
    },
  };
}
