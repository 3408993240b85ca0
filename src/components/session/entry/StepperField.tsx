import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FONT_FAMILIES } from '@/constants/fonts';
import {
  parseEntryValue,
  stepEntryValue,
  type EntryField,
  type SetEntry,
} from '@/domain/session/setEntry';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { joinClassNames } from '@/utils/joinClassNames';

/** Between two buttons in half a card, `102.5` only fits at a smaller size. */
function getFontSize(text: string, isFullWidth: boolean): number {
  if (isFullWidth || text.length <= 3) return 26;
  if (text.length === 4) return 22;
  return text.length === 5 ? 18 : 15;
}

interface StepperFieldProps {
  control: Control<SetEntry>;
  field: EntryField;
  unit: string;
  isFullWidth: boolean;
}

/** A figure that can be stepped with a thumb or typed on the keypad. */
export function StepperField({
  control,
  field,
  unit,
  isFullWidth,
}: StepperFieldProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'entry' });
  const colors = useThemeColors();
  const { name, max } = field;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: (text) => parseEntryValue(text, field) !== null || t(`errors.${name}`, { max }),
    },
  });

  return (
    <Field
      label={t(`labels.${name}`)}
      isLabelHidden
      error={error?.message}
      className={isFullWidth ? 'w-full' : 'flex-1'}
    >
      <View
        className={joinClassNames(
          'rounded-md border bg-background px-1 pb-1 pt-1.5',
          error ? 'border-danger' : 'border-background',
        )}
      >
        <Text variant="label" aria-hidden className="text-center">
          {unit}
        </Text>
        <View className="flex-row items-center">
          <IconButton
            icon="remove"
            tone="accent"
            label={t(`decrease.${name}`)}
            onPress={() => onChange(stepEntryValue(value, field, -1))}
          />
          <TextInput
            ref={ref}
            aria-label={t(`labels.${name}`)}
            accessibilityHint={error?.message ?? unit}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            inputMode={field.isInteger ? 'numeric' : 'decimal'}
            returnKeyType="done"
            selectTextOnFocus
            maxLength={6}
            maxFontSizeMultiplier={2}
            cursorColor={colors.accentText}
            className="min-h-11 min-w-0 flex-1 p-0 text-text web:outline-none"
            style={{
              fontFamily: FONT_FAMILIES.figureBold,
              fontSize: getFontSize(value, isFullWidth),
              textAlign: 'center',
            }}
          />
          <IconButton
            icon="add"
            tone="accent"
            label={t(`increase.${name}`)}
            onPress={() => onChange(stepEntryValue(value, field, 1))}
          />
        </View>
      </View>
    </Field>
  );
}
