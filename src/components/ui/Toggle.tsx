import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface ToggleProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A list row with the platform's switch. */
export function Toggle({
  label,
  description,
  icon,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement {
  const colors = useThemeColors();
  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.border, true: colors.accentBorder }}
          thumbColor={value ? colors.accent : colors.textMuted}
          ios_backgroundColor={colors.border}
        />
      }
    />
  );
}
