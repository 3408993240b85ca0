import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

import type { ChoiceProps } from './ChoiceGroup';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** A single choice among two to four short labels. The row wraps under large text. */
export function SegmentedControl<Value>({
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
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        className="flex-row flex-wrap rounded-lg border-2 border-border bg-surface p-1"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const tone = isSelected ? 'onAccent' : 'muted';
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => handleSelect(option.value)}
              className={joinClassNames(
                'min-h-11 min-w-11 grow flex-row items-center justify-center gap-1.5 rounded-[12px] px-2 active:opacity-70',
                isSelected ? 'bg-accent' : 'bg-surface',
              )}
            >
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text variant="bodyStrong" tone={tone}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
