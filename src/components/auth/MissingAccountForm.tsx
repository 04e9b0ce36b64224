import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormIntro } from '@/components/common/FormIntro';
import { IconTile } from '@/components/common/IconTile';
import { LegalLinks } from '@/components/common/LegalLinks';
import { ScreenBody } from '@/components/common/ScreenBody';
import { useVerifyCode } from '@/hooks/auth';
import { displayNameFormSchema } from '@/validation/authSchemas';

import { DisplayNameField } from './DisplayNameField';

interface MissingAccountFormProps {
  email: string;
  code: string;
}

/** Offers to create an account with the code that the user has just entered. */
export function MissingAccountForm({ email, code }: MissingAccountFormProps): ReactElement {
  const { t } = useTranslation();
  const verifyCode = useVerifyCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });
  const submitForm = handleSubmit(({ displayName }) =>
    verifyCode.mutate({ email, code, displayName }),
  );

  return (
    <ScreenBody
      footer={
        <Button
          label={t('auth.createAccount')}
          isBusy={verifyCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormIntro
        illustration={<IconTile icon="person-add-outline" size="screen" />}
        title={t('auth.noAccountHeading')}
        message={t('auth.noAccountMessage', { email })}
      />
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submitForm} />
      <ErrorNotice error={verifyCode.error} />
      <LegalLinks note={t('auth.consent')} />
    </ScreenBody>
  );
}
