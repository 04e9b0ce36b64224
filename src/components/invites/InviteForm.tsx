import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { ScreenBody } from '@/components/common/ScreenBody';
import { VStack } from '@/components/common/stacks';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { SeatLimitNotice } from '@/components/seats/SeatLimitNotice';
import { isLevelFull, SEAT_LEVELS } from '@/domain/seats';
import { useCreateSeat } from '@/hooks/seats';
import type { Pet, Seat, SeatLevel, SeatList } from '@/network/generated';
import { inviteFormSchema } from '@/validation/seatSchemas';
import { MAX_NAME_LENGTH } from '@/validation/textSchemas';

import { SeatLevelField } from './SeatLevelField';

interface InviteFormProps {
  pet: Pet;
  usage: SeatList['usage'];
  defaultValues: { displayName: string; contact: string };
}

export function InviteForm({ pet, usage, defaultValues }: InviteFormProps): ReactElement {
  const { t } = useTranslation();
  const createSeat = useCreateSeat(pet.id);
  // Friends comes last and has fewer permissions, so it is the default unless it is full.
  const availableLevel = SEAT_LEVELS.filter((value) => !isLevelFull(usage[value])).at(-1);
  const [level, setLevel] = useState<SeatLevel>(availableLevel ?? 'friends');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues,
  });
  const { discardDialog, allowExit } = useDiscardGuard(formState.isDirty);
  const isRefused = isLevelFull(usage[level]) && !createSeat.isSuccess;

  function openInvite({ id: seatId }: Seat): void {
    allowExit();
    router.replace({ pathname: '/pets/[id]/seats/[seatId]', params: { id: pet.id, seatId } });
  }

  const submitForm = handleSubmit((values) =>
    createSeat.mutate({ ...values, level }, { onSuccess: openInvite }),
  );

  return (
    <ScreenBody
      footer={
        <Button
          label={t('invites.form.submit')}
          isDisabled={isRefused}
          isBusy={createSeat.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText color="secondaryText">{t('invites.form.intro', { petName: pet.name })}</AppText>
      <FormTextField
        control={control}
        name="displayName"
        label={t('common.fields.name')}
        placeholder={t('invites.form.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <SeatLevelField value={level} usage={usage} onChange={setLevel} />
      {isRefused && (
        <SeatLimitNotice
          level={level}
          maxCount={usage[level].maxCount}
          availableLevel={availableLevel}
        />
      )}
      <VStack $gap="xs">
        <FormTextField
          control={control}
          name="contact"
          label={t('invites.form.contact')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <AppText variant="caption" color="secondaryText">
          {t('invites.form.contactHint')}
        </AppText>
      </VStack>
      {discardDialog}
    </ScreenBody>
  );
}
