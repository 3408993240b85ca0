import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/services/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** The colour of the ticked box. */
  tone?: 'accent' | 'danger';
}

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  tone = 'accent',
}: CheckboxRowProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={handlePress}
      className="min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} tone={value ? tone : 'muted'} />
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
