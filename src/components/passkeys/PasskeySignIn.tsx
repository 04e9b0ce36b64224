import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Divider';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { HStack, VStack } from '@/components/common/stacks';
import { usePasskeySignIn } from '@/hooks/passkeys';
import { usePlatformServices } from '@/platform/PlatformServices';

/** The alternative under the email form. Renders nothing on a phone without passkeys. */
export function PasskeySignIn(): ReactElement | null {
  const { t } = useTranslation();
  const { passkeys } = usePlatformServices();
  const signIn = usePasskeySignIn();

  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <VStack $gap="md">
      <HStack $gap="sm">
        <VStack $fill>
          <Divider />
        </VStack>
        <AppText variant="smallStrong" color="secondaryText">
          {t('passkeys.or').toUpperCase()}
        </AppText>
        <VStack $fill>
          <Divider />
        </VStack>
      </HStack>
      {signIn.data === 'cancelled' && (
        <Notice icon="mail-outline" message={t('passkeys.signInCancelled')} />
      )}
      <ErrorNotice error={signIn.error} platformErrorMessage={t('passkeys.signInFailed')} />
      <Button
        label={t('passkeys.signIn')}
        icon="key-outline"
        variant="outlined"
        isBusy={signIn.isPending}
        onPress={signIn.mutate}
      />
    </VStack>
  );
}
