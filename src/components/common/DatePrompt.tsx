import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/domain/calendarDates';
import { usePlatformServices } from '@/platform/PlatformServices';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DatePromptProps {
  title: string;
  initialDate: string | null;
  minimumDate?: string;
  onConfirm: (date: string) => void;
  onClose: () => void;
}

/** Asks for a date up to today with the phone's own picker, for as long as it is mounted. */
export function DatePrompt({
  title,
  initialDate,
  minimumDate,
  onConfirm,
  onClose,
}: DatePromptProps): ReactElement {
  const { t } = useTranslation();
  const { presentation, Component: Picker } = usePlatformServices().datePicker;
  const [date, setDate] = useState(initialDate ?? getToday());
  const pickerProps = {
    label: title,
    value: date,
    minimumDate,
    maximumDate: getToday(),
    onDismiss: onClose,
  };

  function confirmDate(confirmedDate: string): void {
    onClose();
    onConfirm(confirmedDate);
  }

  if (presentation === 'dialog') {
    return <Picker {...pickerProps} onChange={confirmDate} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Picker {...pickerProps} onChange={setDate} />
      <Button label={t('common.done')} onPress={() => confirmDate(date)} />
    </Sheet>
  );
}
