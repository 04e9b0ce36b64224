import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormIntro } from '@/components/common/FormIntro';
import { LegalLinks } from '@/components/common/LegalLinks';
import { PrintStack } from '@/components/common/PrintStack';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/navigation/StackHeader';
import { useRequestCode } from '@/hooks/auth';
import { registrationFormSchema } from '@/validation/authSchemas';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: { displayName: '', email: '' },
  });
  const submitForm = handleSubmit((params) =>
    requestCode.mutate(params.email, {
      onSuccess: () => router.navigate({ pathname: '/code', params }),
    }),
  );

  return (
    <Screen>
      <StackHeader title={t('auth.createAccount')} />
      <ScreenBody
        footer={
          <Button
            label={t('auth.requestCode')}
            isBusy={requestCode.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro
          illustration={<PrintStack />}
          title={t('auth.signUpHeading')}
          message={t('auth.signUpMessage')}
        />
        <DisplayNameField control={control} name="displayName" />
        <EmailField control={control} name="email" onSubmitEditing={submitForm} />
        <ErrorNotice error={requestCode.error} />
        <LegalLinks note={t('auth.consent')} />
      </ScreenBody>
    </Screen>
  );
}
