import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed, so that `65,` survives a keystroke. Read the value with `parseDecimal`. */
export function NumberField({
  isInteger,
  ...props
}: TextFieldProps & { isInteger?: boolean }): ReactElement {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // The number pad on iOS has no return key, and this adds a Done button above it.
      returnKeyType="done"
      isMonospaced
      selectTextOnFocus
      maxLength={8}
      {...props}
    />
  );
}
