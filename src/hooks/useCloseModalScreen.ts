import { router, useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that closes the front screen if it is a modal, as the viewer is. iOS presents
 * any screen opened above a modal as a page sheet, which covers the toasts.
 */
export function useCloseModalScreen(): () => void {
  const containerRef = useNavigationContainerRef();
  return useCallback(() => {
    const screenOptions = containerRef.current?.getCurrentOptions() ?? {};
    if ('presentation' in screenOptions) {
      router.back();
    }
  }, [containerRef]);
}
