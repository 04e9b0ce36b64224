import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormIntro } from '@/components/common/FormIntro';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { SpotIllustration } from '@/components/common/SpotIllustration';
import { TextField } from '@/components/common/TextField';
import { StackHeader } from '@/components/navigation/StackHeader';
import { formatInviteCode, parseInviteCode } from '@/domain/inviteCodes';
import { showErrorToast } from '@/services/toasts';
import { joinFormSchema } from '@/validation/seatSchemas';

export default function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const submitForm = handleSubmit((params) =>
    router.navigate({ pathname: '/join/[code]', params }),
  );

  /** A pasted link or message is reduced to its code. */
  function handleTextChange(text: string): void {
    const code = parseInviteCode(text);
    field.onChange(code === null ? text : formatInviteCode(code));
  }

  return (
    <Screen>
      <StackHeader title={t('invites.join.title')} />
      <ScreenBody footer={<Button label={t('invites.join.submit')} onPress={submitForm} />}>
        <FormIntro
          illustration={<SpotIllustration name="roadTrip" />}
          title={t('invites.join.heading')}
          message={t('invites.join.message')}
        />
        <TextField
          label={t('invites.join.code')}
          placeholder={t('invites.join.placeholder')}
          value={field.value}
          error={fieldState.error?.message}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={handleTextChange}
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('invites.join.paste')}
          icon="clipboard-outline"
          variant="tinted"
          shape="compact"
          onPress={() => getStringAsync().then(handleTextChange, showErrorToast)}
        />
      </ScreenBody>
    </Screen>
  );
}
