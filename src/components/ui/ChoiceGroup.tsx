import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among cards, each with room for a description. */
export function ChoiceGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="gap-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              accessibilityHint={option.description}
              onPress={() => handleSelect(option.value)}
              className={joinClassNames(
                'min-h-14 flex-row items-center gap-3 rounded-lg border-2 border-b-4 bg-surface px-3.5 py-2.5 active:opacity-70',
                isSelected ? 'border-accent-text' : 'border-border',
              )}
            >
              {option.icon && (
                <Icon name={option.icon} size={22} tone={isSelected ? 'accent' : 'muted'} />
              )}
              <View className="flex-1">
                <Text variant="bodyStrong">{option.label}</Text>
                {option.description ? (
                  <Text variant="caption" tone="muted">
                    {option.description}
                  </Text>
                ) : null}
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tone={isSelected ? 'accent' : 'muted'}
              />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
