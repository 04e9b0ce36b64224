import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n/formatters';

import { DatePrompt } from './DatePrompt';
import { IconButton } from './IconButton';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  value: string | null;
  minimumDate?: string;
  error?: string;
  onChange: (date: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({
  label,
  value,
  minimumDate,
  error,
  onChange,
  onClear,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const clearButton = value !== null && onClear && (
    <IconButton
      icon="close-circle-outline"
      variant="text"
      label={t('common.date.clear', { label })}
      onPress={onClear}
    />
  );

  return (
    <>
      <SelectField
        label={label}
        value={value ? formatDate(value, 'medium') : undefined}
        placeholder={t('common.date.placeholder')}
        icon="calendar-outline"
        action={clearButton}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePrompt
          title={label}
          initialDate={value}
          minimumDate={minimumDate}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
