import { radii, spacing, typography } from '@/design/tokens';
import type { DatePickerProps } from '@/platform/DatePicker';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.fieldBorder}`,
        borderRadius: radii.field,
        background: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
      }}
    />
  );
}
