import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDecimal } from '@/utils/parseDecimal';

import { NumberField } from '../NumberField';
import type { TextFieldProps } from '../TextField';
import type { FormFieldProps } from './types';

interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
  isOptional?: boolean;
}

/** The form's value is the typed text, checked against the range. Read it with `parseDecimal` on submit. */
export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  min,
  max,
  isInteger,
  isOptional,
  ...props
}: Omit<FormFieldProps<Values, TextFieldProps>, 'rules'> & NumberRange): ReactElement {
  const { t } = useTranslation('ui');

  function validateText(text: string): true | string {
    if (isOptional && text.trim() === '') return true;
    const number = parseDecimal(text);
    const isValid =
      number !== null && number >= min && number <= max && (!isInteger || Number.isInteger(number));
    return isValid || t(isInteger ? 'field.integerRange' : 'field.numberRange', { min, max });
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });
  return (
    <NumberField
      {...props}
      ref={ref}
      isInteger={isInteger}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
