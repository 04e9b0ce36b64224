import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Calls `refetch` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(refetch: () => Promise<unknown>): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        void refetch();
      }
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
