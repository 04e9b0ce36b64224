import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/DateField';
import type { PetFormValues } from '@/validation/petSchemas';

interface PetDateFieldsProps {
  control: Control<PetFormValues>;
}

export function PetDateFields({ control }: PetDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const birthday = useController({ control, name: 'birthday', rules: { deps: 'joinedDate' } });
  const joinedDate = useController({ control, name: 'joinedDate' });
  return (
    <>
      <DateField
        label={t('petForm.birthday')}
        value={birthday.field.value}
        error={birthday.fieldState.error?.message}
        onChange={birthday.field.onChange}
        onClear={() => birthday.field.onChange(null)}
      />
      <DateField
        label={t('petForm.joinedDate')}
        value={joinedDate.field.value}
        minimumDate={birthday.field.value ?? undefined}
        error={joinedDate.fieldState.error?.message}
        onChange={joinedDate.field.onChange}
        onClear={() => joinedDate.field.onChange(null)}
      />
    </>
  );
}
