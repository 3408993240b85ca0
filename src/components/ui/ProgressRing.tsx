import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TONE_TOKENS, type Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  size?: number;
  strokeWidth?: number;
  tone?: Tone;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 44,
  strokeWidth = 5,
  tone = 'accent',
  children,
}: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  const fraction = Math.min(1, Math.max(0, progress));
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors[TONE_TOKENS[tone]]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - fraction)}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
