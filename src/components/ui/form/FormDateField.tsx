import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from '../DateField';
import type { FormFieldProps } from './types';

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormFieldProps<Values, DateFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
