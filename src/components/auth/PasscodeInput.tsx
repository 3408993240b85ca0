import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { joinClassNames } from '@/utils/joinClassNames';

export const PASSCODE_LENGTH = 6;

interface PasscodeInputProps {
  label: string;
  hint: string;
  error?: string;
  value: string;
  onChange: (code: string) => void;
}

/** One real input lies over the six boxes, so that paste, autofill and screen readers see one field. */
export function PasscodeInput({
  value,
  onChange,
  ...fieldProps
}: PasscodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClassName(index: number): string {
    if (fieldProps.error) return 'border-danger';
    return isFocused && index === value.length ? 'border-accent-text' : 'border-border';
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={joinClassNames(
                'min-h-16 flex-1 items-center justify-center rounded-md border-2 border-b-4 bg-surface',
                getBorderClassName(index),
              )}
            >
              <Text variant="figureLarge">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS sends no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02] web:outline-none"
        />
      </View>
    </Field>
  );
}
