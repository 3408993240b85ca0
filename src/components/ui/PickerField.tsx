import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Field, getInputClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onOpen: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a picker or sheet. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onOpen,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { label, error } = fieldProps;
  const isClearable = onClear !== undefined && valueText !== null;

  function handlePress(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Field {...fieldProps}>
      <View className={getInputClassName(error, false)}>
        <Pressable
          role="button"
          aria-label={t('field.labelWithValue', { label, value: valueText ?? placeholder })}
          onPress={handlePress}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 py-2 active:opacity-60"
        >
          <Text tone={valueText === null ? 'muted' : 'default'} className="flex-1">
            {valueText ?? placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={18} tone="muted" />}
        </Pressable>
        {isClearable && (
          <View className="-mr-3">
            <IconButton
              icon="close-circle"
              tone="muted"
              variant="plain"
              label={t('field.clear', { label })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
