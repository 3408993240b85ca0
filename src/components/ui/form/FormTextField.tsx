import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';
import type { FormFieldProps } from './types';

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormFieldProps<Values, TextFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
