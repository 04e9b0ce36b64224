import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

import { toCalendarDate } from '@/domain/calendarDates';

import type { DatePicker, DatePickerProps } from '../DatePicker';

interface NativePickerProps {
  mode: 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function toNativeProps({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): NativePickerProps {
  return {
    mode: 'date',
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: parseISO(maximumDate),
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  };
}

function IosCalendar(props: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      {...toNativeProps(props)}
      display="inline"
      accessibilityLabel={props.label}
      locale={i18n.language}
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Opens once. The library's component resets the chosen day whenever its callbacks change. */
function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...toNativeProps(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const phoneDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: IosCalendar }
    : { presentation: 'dialog', Component: AndroidDateDialog };
