import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'styled-components/native';

import { darkTheme, lightTheme } from '@/design/themes';
import { queryClient } from '@/query/queryClient';

import { CrashScreen } from './CrashScreen';
import { OfflineFrame } from './OfflineFrame';
import { ToastHost } from './ToastHost';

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
              <OfflineFrame>{children}</OfflineFrame>
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
