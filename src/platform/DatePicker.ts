import type { ComponentType } from 'react';

/** Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** An `inline` picker is a control that needs a sheet around it. A `dialog` presents itself. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}
