import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

interface OptionChipsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice in one row that scrolls sideways to the edges of its card. */
export function OptionChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionChipsProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 -my-1.5 grow-0">
      <View role="radiogroup" aria-label={label} className="flex-row gap-1 px-4">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => handleSelect(option.value)}
              className="min-h-11 min-w-11 justify-center active:opacity-60"
            >
              <View
                className={joinClassNames(
                  'items-center rounded-full px-2.5 py-1.5',
                  isSelected ? 'bg-text' : 'bg-surface-raised',
                )}
              >
                <Text variant="captionStrong" tone={isSelected ? 'inverse' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
