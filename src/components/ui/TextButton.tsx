import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/constants/theme';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  size?: 'regular' | 'small';
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  className?: string;
}

/** A low-emphasis action: text alone, in a 44 px target. */
export function TextButton({
  label,
  onPress,
  icon,
  tone = 'accent',
  size = 'regular',
  disabled = false,
  'aria-label': ariaLabel = label,
  className,
}: TextButtonProps): ReactElement {
  const currentTone = disabled ? 'muted' : tone;
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      disabled={disabled}
      onPress={onPress}
      className={joinClassNames(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} tone={currentTone} />}
      <Text
        variant={size === 'small' ? 'captionStrong' : 'bodyStrong'}
        tone={currentTone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
