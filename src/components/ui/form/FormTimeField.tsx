import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { TimeField, type TimeFieldProps } from '../TimeField';
import type { FormFieldProps } from './types';

export function FormTimeField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormFieldProps<Values, TimeFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
