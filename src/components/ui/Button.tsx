import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { TONE_TOKENS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { playHaptic } from '@/services/haptics';
import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'border-accent-border bg-accent', tone: 'onAccent' },
  secondary: {
    className: 'border-x-2 border-t-2 border-border bg-surface-raised',
    tone: 'default',
  },
  danger: { className: 'border-danger-border bg-danger', tone: 'inverse' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { className: variantClassName, tone } = VARIANTS[variant];

  function handlePress(): void {
    playHaptic('tap');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      className={className}
    >
      {({ pressed }) => (
        // The margin replaces the height that the bottom edge loses, so a press moves no sibling.
        <View
          className={joinClassNames(
            'rounded-lg',
            variantClassName,
            pressed ? 'mt-[3px] border-b' : 'border-b-4',
            disabled && 'opacity-40',
          )}
        >
          <View
            className={joinClassNames(
              'flex-row items-center justify-center gap-2 py-1.5',
              size === 'small' ? 'min-h-10 px-3' : 'min-h-[52px] px-4',
            )}
          >
            {isLoading && <ActivityIndicator color={colors[TONE_TOKENS[tone]]} />}
            {!isLoading && icon && <Icon name={icon} size={18} tone={tone} />}
            <Text variant="button" tone={tone} className="shrink text-center">
              {label}
            </Text>
          </View>
        </View>
      )}
    </Pressable>
  );
}
