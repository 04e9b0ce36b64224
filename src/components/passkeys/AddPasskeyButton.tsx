import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { SuspensionNotice } from '@/components/common/SuspensionNotice';
import { useIsSuspended } from '@/hooks/account';
import { useAddPasskey } from '@/hooks/passkeys';
import { usePlatformServices } from '@/platform/PlatformServices';
import { showToast } from '@/services/toasts';

export function AddPasskeyButton(): ReactElement {
  const { t } = useTranslation();
  const { passkeys } = usePlatformServices();
  const addPasskey = useAddPasskey();
  const isSuspended = useIsSuspended();

  function handlePress(): void {
    addPasskey.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome === 'completed') {
          showToast(t('passkeys.added'));
        }
      },
    });
  }

  if (isSuspended) {
    return <SuspensionNotice />;
  }
  if (!passkeys.isSupported()) {
    return <Notice icon="information-circle" tone="warning" message={t('passkeys.unsupported')} />;
  }
  return (
    <>
      <ErrorNotice error={addPasskey.error} platformErrorMessage={t('passkeys.addFailed')} />
      <Button
        label={t('passkeys.add')}
        icon="add"
        isBusy={addPasskey.isPending}
        onPress={handlePress}
      />
    </>
  );
}
