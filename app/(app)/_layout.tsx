import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';
import { usePurchaseResend } from '@/hooks/billing';
import { useAccountLocaleSync } from '@/hooks/language';
import { useOpenPendingInvite } from '@/hooks/useOpenPendingInvite';
import { usePushDelivery } from '@/hooks/usePushDelivery';

export const unstable_settings = { anchor: '(tabs)' };

// The album shows through as the photo is dragged away. A contained modal stays below toasts.
const VIEWER_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function SignedInNavigator(): ReactElement {
  usePushDelivery();
  useAccountLocaleSync();
  usePurchaseResend();
  useOpenPendingInvite();
  return (
    <ScreenStack>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="pets/[id]/viewer" options={VIEWER_OPTIONS} />
      <Stack.Screen name="photos/[id]" options={VIEWER_OPTIONS} />
    </ScreenStack>
  );
}
