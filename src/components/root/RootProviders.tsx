import { QueryClientProvider } from '@tanstack/react-query';
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'styled-components/native';

import { darkTheme, lightTheme, type Theme } from '@/design/themes';
import { queryClient } from '@/query/queryClient';

import { CrashScreen } from './CrashScreen';
import { OfflineFrame } from './OfflineFrame';
import { ToastHost } from './ToastHost';

/** A navigator's own background shows during a transition, and is light grey by default. */
function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

interface RootProvidersProps {
  children: ReactNode;
}

export function RootProviders({ children }: RootProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <KeyboardProvider>
        <ThemeProvider theme={theme}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <CrashScreen onRetry={resetErrorBoundary} />
              )}
            >
              <NavigationThemeProvider value={createNavigationTheme(theme)}>
                <OfflineFrame>{children}</OfflineFrame>
              </NavigationThemeProvider>
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
