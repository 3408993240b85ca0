import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

const KICKS = {
  over: { flightPath: 'M24 276Q92 20 172 82', ballTransform: 'translate(197 96) rotate(24)' },
  wide: { flightPath: 'M24 276Q170 -40 296 112', ballTransform: 'translate(314 136) rotate(54)' },
};

/** A kick at goal. It fills the free height of its screen, and gives way to the keyboard. */
export function PostsArt({ isFailure = false }: { isFailure?: boolean }): ReactElement {
  const colors = useThemeColors();
  const { flightPath, ballTransform } = isFailure ? KICKS.wide : KICKS.over;
  return (
    <View aria-hidden className="-mx-4 min-h-24 grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 390 310" preserveAspectRatio="xMidYMax meet">
          <Path
            vectorEffect="non-scaling-stroke"
            d="M150 14V278M240 14V278M150 188H240M-2000 278H2390"
            stroke={colors.border}
            strokeWidth={4}
            fill="none"
          />
          <Path
            d="M58 281L14 308M332 281L376 308"
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="10 8"
          />
          <Path
            d={flightPath}
            stroke={colors.accentText}
            strokeWidth={2.5}
            strokeDasharray="2 9"
            strokeLinecap="round"
            fill="none"
          />
          <G transform={ballTransform}>
            <Ellipse
              rx={26}
              ry={16.5}
              fill={colors.accent}
              stroke={colors.accentText}
              strokeWidth={1.5}
            />
            <Path
              d="M-12 0H12M-6-4.5V4.5M0-4.5V4.5M6-4.5V4.5"
              stroke={colors.onAccent}
              strokeWidth={2}
            />
          </G>
        </Svg>
      </View>
    </View>
  );
}
