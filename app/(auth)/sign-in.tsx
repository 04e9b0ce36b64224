import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmailField } from '@/components/auth/EmailField';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { PrintStack } from '@/components/common/PrintStack';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { HStack, VStack } from '@/components/common/stacks';
import { PendingInviteNotice } from '@/components/invites/PendingInviteNotice';
import { PasskeySignIn } from '@/components/passkeys/PasskeySignIn';
import { useRequestCode } from '@/hooks/auth';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import { emailFormSchema } from '@/validation/authSchemas';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useLayoutTraits();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit((params) =>
    requestCode.mutate(params.email, {
      onSuccess: () => router.navigate({ pathname: '/code', params }),
    }),
  );

  return (
    <Screen style={{ paddingTop: insets.top }}>
      <ScreenBody>
        <VStack $grow $justify="center" $gap="lg" $padding="xs">
          {!hasLargeText && <PrintStack />}
          <VStack $gap="xs">
            <AppText variant="display" role="heading" align="center">
              {t('common.appName')}
            </AppText>
            <AppText color="secondaryText" align="center">
              {t('auth.tagline')}
            </AppText>
          </VStack>
          <VStack $gap="md">
            <PendingInviteNotice />
            <EmailField control={control} name="email" onSubmitEditing={submitForm} />
            <ErrorNotice error={requestCode.error} />
            <Button
              label={t('auth.requestCode')}
              isBusy={requestCode.isPending}
              onPress={submitForm}
            />
            <PasskeySignIn />
            <HStack $justify="center" $wrap>
              <AppText color="secondaryText">{t('auth.newHere')}</AppText>
              <Button
                label={t('auth.createAccount')}
                variant="text"
                shape="compact"
                onPress={() => router.navigate('/sign-up')}
              />
            </HStack>
          </VStack>
        </VStack>
      </ScreenBody>
    </Screen>
  );
}
