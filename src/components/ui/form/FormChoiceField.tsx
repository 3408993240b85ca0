import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ChoiceProps } from '../ChoiceGroup';
import { SegmentedControl } from '../SegmentedControl';
import { SelectField } from '../SelectField';
import type { FormFieldProps } from './types';

const CONTROLS = { segments: SegmentedControl, sheet: SelectField };

export function FormChoiceField<Values extends FieldValues>({
  control,
  name,
  rules,
  variant,
  ...props
}: FormFieldProps<Values, ChoiceProps<unknown>> & {
  variant: keyof typeof CONTROLS;
}): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const ChoiceControl = CONTROLS[variant];
  return (
    <ChoiceControl
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
