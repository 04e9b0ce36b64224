import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { MAX_NAME_LENGTH } from '@/validation/textSchemas';

export function DisplayNameField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.name')}
      placeholder={t('auth.namePlaceholder')}
      characterLimit={MAX_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
