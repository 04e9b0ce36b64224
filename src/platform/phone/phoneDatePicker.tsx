import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

import { toCalendarDate } from '@/domain/calendarDates';

import type { DatePicker, DatePickerProps } from '../DatePicker';

const presentation = Platform.OS === 'ios' ? 'inline' : 'dialog';

function PhoneDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      mode="date"
      display={presentation === 'inline' ? 'inline' : 'default'}
      accessibilityLabel={label}
      locale={i18n.language}
      accentColor={colors.primary}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={parseISO(maximumDate)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}

export const phoneDatePicker: DatePicker = { presentation, Component: PhoneDatePicker };
