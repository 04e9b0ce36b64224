import { useEffect, type ReactElement } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';
import { usePlatformServices } from '@/platform/PlatformServices';
import { deleteExportArchive } from '@/services/exportArchive';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutNavigator(): ReactElement {
  const { fileTransfer } = usePlatformServices();
  // This navigator mounts whenever a session ends, and at every launch without one.
  useEffect(() => deleteExportArchive(fileTransfer), [fileTransfer]);
  return <ScreenStack />;
}
