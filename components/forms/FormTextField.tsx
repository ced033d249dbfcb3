import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage'
> {
  /** The field's path in the enclosing form. */
  name: string;
}

export function FormTextField({
  name,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
