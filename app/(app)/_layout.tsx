import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInNavigator(): ReactElement {
  return <ScreenStack />;
}
