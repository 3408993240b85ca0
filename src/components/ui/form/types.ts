import type { Control, FieldPath, FieldValues, UseControllerProps } from 'react-hook-form';

/** A control's own props, with react-hook-form's in place of its value, change handler and error. */
export type FormFieldProps<Values extends FieldValues, ControlProps> = Omit<
  ControlProps,
  'value' | 'defaultValue' | 'onChange' | 'onChangeText' | 'error' | 'ref'
> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  rules?: UseControllerProps<Values>['rules'];
};
