import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';
import { CrashScreen } from '@/components/root/CrashScreen';
import { RootProviders } from '@/components/root/RootProviders';
import { fontSources } from '@/design/fonts';
import { configureApiClient } from '@/network/apiClient';
import { usePlatformServices } from '@/platform/PlatformServices';
import { observeDeviceState } from '@/query/deviceState';
import { observeDeviceLanguage, restoreLanguage } from '@/services/language';
import { observeAlbumAccess } from '@/services/revocation';
import { persistSession, restoreSession } from '@/services/session';
import { useLanguageStore } from '@/stores/languageStore';
import { useSessionStore } from '@/stores/sessionStore';

void SplashScreen.preventAutoHideAsync();
configureApiClient();
observeAlbumAccess();
observeDeviceLanguage();
observeDeviceState();

export default function RootNavigator(): ReactElement | null {
  const { secureStorage } = usePlatformServices();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const restoreStatus = useSessionStore((state) => state.restoreStatus);
  const isSignedIn = useSessionStore((state) => state.tokens !== null);
  const isLanguageRestored = useLanguageStore((state) => state.isRestored);
  const isReady =
    restoreStatus !== 'pending' && isLanguageRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession(secureStorage);
    void restoreLanguage(secureStorage);
    return persistSession(secureStorage);
  }, [secureStorage]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <RootProviders>
      {restoreStatus === 'failed' ? (
        <CrashScreen onRetry={() => void restoreSession(secureStorage)} />
      ) : (
        <ScreenStack>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </ScreenStack>
      )}
    </RootProviders>
  );
}
