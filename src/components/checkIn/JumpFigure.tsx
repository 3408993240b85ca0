import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Line, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

const JUMP_OFFSET = 26;
/** The window's height that the rest of the jump screen needs. */
const RESERVED_HEIGHT = 600;
const MIN_HEIGHT = 96;
const MAX_HEIGHT = 240;

/** A player seen from the side, with the phone held flat to the chest. */
export function JumpFigure({ isAirborne }: { isAirborne: boolean }): ReactElement {
  const colors = useThemeColors();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, windowHeight - RESERVED_HEIGHT));
  const limb = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 240 184">
      <Circle cx={120} cy={96} r={80} fill={colors.surfaceRaised} />
      <Line
        x1={16}
        x2={224}
        y1={177}
        y2={177}
        stroke={colors.border}
        strokeWidth={4}
        strokeLinecap="round"
      />
      {isAirborne && <Ellipse cx={121} cy={177} rx={20} ry={3} fill={colors.textMuted} />}
      <Path
        d="M170 130V62M160 73l10-11 10 11"
        {...limb}
        stroke={isAirborne ? colors.accentText : colors.border}
        strokeWidth={4}
      />
      <G transform={`translate(0 ${isAirborne ? -JUMP_OFFSET : 0})`}>
        <Path
          d={isAirborne ? 'M113 110l-3 30-5 25 5 8' : 'M113 110l-2 30-4 29h9'}
          {...limb}
          stroke={colors.textMuted}
          strokeWidth={12}
        />
        <Path
          d={isAirborne ? 'M119 110l4 30-2 25 6 8' : 'M119 110l6 30-2 29h10'}
          {...limb}
          stroke={colors.text}
          strokeWidth={12}
        />
        <Circle cx={120} cy={42} r={12} fill={colors.text} />
        <Path d="M118 71l-2 34" {...limb} stroke={colors.text} strokeWidth={26} />
        <Rect x={132} y={62} width={8} height={26} rx={3} fill={colors.accentText} />
        <Path d="M115 70l2 24 24-14" {...limb} stroke={colors.surfaceRaised} strokeWidth={14} />
        <Path d="M115 70l2 24 24-14" {...limb} stroke={colors.text} strokeWidth={9} />
      </G>
    </Svg>
  );
}
