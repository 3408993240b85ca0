import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { TONE_TOKENS, type Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[TONE_TOKENS[tone]]} />;
}
