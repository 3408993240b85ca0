import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { SOFT_BACKGROUNDS, type SoftTone } from './softTones';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: SoftTone;
  icon?: IconName;
  onPress?: () => void;
  /** Replaces `label` for screen readers when the chip is a button. */
  'aria-label'?: string;
}

export function Chip({
  label,
  tone = 'muted',
  icon,
  onPress,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const chip = (
    <View
      className={joinClassNames(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        SOFT_BACKGROUNDS[tone],
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return chip;
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      {chip}
    </Pressable>
  );
}
