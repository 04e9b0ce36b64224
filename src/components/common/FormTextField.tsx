import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...textFieldProps}
    />
  );
}
