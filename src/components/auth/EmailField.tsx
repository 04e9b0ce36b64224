import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}
