import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  variant?: 'filled' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  variant = 'filled',
  disabled = false,
}: IconButtonProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      className={joinClassNames(
        'h-11 w-11 items-center justify-center rounded-md active:opacity-60',
        variant === 'filled' && 'bg-surface-raised',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
