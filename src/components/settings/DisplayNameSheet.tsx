import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Sheet } from '@/components/common/Sheet';
import { useUpdateAccount } from '@/hooks/account';
import { displayNameFormSchema } from '@/validation/authSchemas';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount({ skipsErrorToast: true });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit((values) => updateAccount.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet
      title={t('settings.name.title')}
      footer={
        <Button label={t('common.save')} isBusy={updateAccount.isPending} onPress={submitForm} />
      }
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <AppText color="secondaryText">{t('settings.name.message')}</AppText>
      <DisplayNameField
        control={control}
        name="displayName"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={updateAccount.error} />
    </Sheet>
  );
}
