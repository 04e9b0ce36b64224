import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormTextField } from '@/components/common/FormTextField';
import { MessageState } from '@/components/common/MessageState';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useCreateReport } from '@/hooks/reports';
import type { Photo } from '@/network/generated';
import { evictReportedPhoto } from '@/query/invalidation';
import { MAX_REPORT_NOTE_LENGTH, reportFormSchema } from '@/validation/reportSchemas';

import { DeadlineNotice } from './DeadlineNotice';
import { ReasonField } from './ReasonField';

interface ReportSheetProps {
  photo: Photo;
  onClose: () => void;
}

export function ReportSheet({ photo, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useCreateReport(photo);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    createReport.mutate(values, {
      onSuccess: () => AccessibilityInfo.announceForAccessibility(t('reports.sentMessage')),
    });
  });

  function closeConfirmation(): void {
    onClose();
    evictReportedPhoto(photo);
  }

  if (createReport.isSuccess) {
    const title = t('reports.sentTitle');
    const header = (
      <MessageState
        icon="shield-checkmark-outline"
        tone="success"
        title={title}
        message={t('reports.sentMessage')}
      />
    );
    return (
      <Sheet title={title} header={header} onClose={closeConfirmation}>
        <DeadlineNotice deadlineAt={createReport.data.deadlineAt} />
        <Button label={t('common.done')} onPress={closeConfirmation} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('reports.sheetTitle')}
      footer={
        <>
          <ErrorNotice error={createReport.error} />
          <Button
            label={t('reports.submit')}
            isBusy={createReport.isPending}
            onPress={submitForm}
          />
        </>
      }
      hasUnsavedChanges={formState.dirtyFields.note === true || createReport.isPending}
      onClose={onClose}
    >
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('reports.noteLabel')}
        placeholder={t('reports.notePlaceholder')}
        characterLimit={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
      <Notice icon="shield-checkmark" message={t('reports.privacyHint')} />
    </Sheet>
  );
}
