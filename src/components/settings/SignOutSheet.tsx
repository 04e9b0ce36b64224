import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Sheet } from '@/components/common/Sheet';
import { VStack } from '@/components/common/stacks';
import { useSignOut, useSignOutEverywhere } from '@/hooks/account';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  return (
    <Sheet title={t('settings.signOut.title')} onClose={onClose}>
      <AppText color="secondaryText">{t('settings.signOut.message')}</AppText>
      <ErrorNotice error={signOutEverywhere.error} />
      <VStack $gap="xs">
        <Button
          label={t('settings.signOut.here')}
          isBusy={signOut.isPending}
          onPress={signOut.mutate}
        />
        <Button
          label={t('settings.signOut.everywhere')}
          variant="outlined"
          isBusy={signOutEverywhere.isPending}
          onPress={signOutEverywhere.mutate}
        />
      </VStack>
    </Sheet>
  );
}
