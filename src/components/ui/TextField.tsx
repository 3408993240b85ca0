import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/fonts';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { joinClassNames } from '@/utils/joinClassNames';

import { Field, getInputClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'className'> {
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
  isMonospaced?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon,
  suffix,
  isMonospaced,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}
    >
      <View className={getInputClassName(error, isFocused)}>
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          // A phone grows a multiline field without bound, unless it has a height.
          className={joinClassNames(
            'min-w-0 flex-1 text-[16px] text-text web:outline-none',
            inputProps.multiline ? 'h-48 py-3' : 'min-h-[50px] py-2',
          )}
          textAlignVertical={inputProps.multiline ? 'top' : undefined}
          style={isMonospaced && { fontFamily: FONT_FAMILIES.figureBold }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="figureSmall" tone="muted">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
