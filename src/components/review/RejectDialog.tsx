import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormTextField } from '@/components/common/FormTextField';
import { useRejectPhotos } from '@/hooks/review';
import { MAX_REJECTION_NOTE_LENGTH, rejectionFormSchema } from '@/validation/seatSchemas';

interface RejectDialogProps {
  petId: string;
  photoIds: string[];
  onClose: () => void;
}

export function RejectDialog({ petId, photoIds, onClose }: RejectDialogProps): ReactElement {
  const { t } = useTranslation();
  const rejectPhotos = useRejectPhotos(petId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionFormSchema),
    defaultValues: { note: '' },
  });
  const submitForm = handleSubmit(({ note }) =>
    rejectPhotos.mutate({ photoIds, note }, { onSuccess: onClose }),
  );

  return (
    <ConfirmDialog
      icon="close-circle-outline"
      title={t('review.rejectTitle', { count: photoIds.length })}
      message={t('review.rejectMessage', { count: photoIds.length })}
      confirmLabel={t('review.reject')}
      isDestructive
      isBusy={rejectPhotos.isPending}
      error={rejectPhotos.error}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('review.note')}
        placeholder={t('review.notePlaceholder')}
        characterLimit={MAX_REJECTION_NOTE_LENGTH}
        multiline
      />
    </ConfirmDialog>
  );
}
