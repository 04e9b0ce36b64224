import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useAccountLocaleSync } from '@/hooks/language';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInNavigator(): ReactElement {
  useAccountLocaleSync();
  return <ScreenStack />;
}
