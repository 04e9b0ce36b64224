import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { SheetHost } from '@/components/common/SheetHost';

interface ScreenStackProps {
  children?: ReactNode;
}

/** Each screen hosts its own sheets, so a pushed screen covers an open sheet. */
export function ScreenStack({ children }: ScreenStackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      screenLayout={(screen) => <SheetHost>{screen.children}</SheetHost>}
    >
      {children}
    </Stack>
  );
}
