import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutNavigator(): ReactElement {
  return <ScreenStack />;
}
