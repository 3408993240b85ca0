import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { TONE_TOKENS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { PLOT_BOTTOM, type Dot, type TrendLayout } from './trendLayout';

/** Past this many points a line is drawn thinner, so that its detail stays visible. */
const DENSE_POINT_COUNT = 100;

function formatCoordinates({ x, y }: Pick<Dot, 'x' | 'y'>): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function AreaSeries({ layout: { dots } }: { layout: TrendLayout }): ReactElement {
  const colors = useThemeColors();
  const line = `M${dots.map(formatCoordinates).join('L')}`;
  return (
    <>
      <Path
        d={`${line}V${PLOT_BOTTOM}H${dots[0]?.x ?? 0}Z`}
        fill={colors.accent}
        fillOpacity={0.14}
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={dots.length > DENSE_POINT_COUNT ? 1.25 : 2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

/** Draws the dots of each tone as one path of round-capped strokes, which stays fast with hundreds. */
export function DotSeries({ layout: { dots, dotRadius } }: { layout: TrendLayout }): ReactElement {
  const colors = useThemeColors();
  const tones = [...new Set(dots.map(({ tone }) => tone))];
  return (
    <>
      {tones.map((tone) => (
        <Path
          key={tone}
          d={dots
            .filter((dot) => dot.tone === tone)
            .map((dot) => `M${formatCoordinates(dot)}h0.1`)
            .join('')}
          stroke={colors[TONE_TOKENS[tone]]}
          strokeWidth={2 * dotRadius}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}
