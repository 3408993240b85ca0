import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

interface BottomFadeProps {
  /** The fraction of the height, from the top, at which the background becomes opaque. */
  opaqueOffset: number;
  /** Sets the vertical position and the height. */
  className: string;
}

/** A gradient to the background colour, drawn over content that scrolls beneath a fixed control. */
export function BottomFade({ opaqueOffset, className }: BottomFadeProps): ReactElement {
  const { background } = useThemeColors();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      className={`absolute inset-x-0 ${className}`}
      style={{ pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={opaqueOffset} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
