import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';
import type { BodyArea } from '@/types/records';

import {
  type BodyView,
  FIGURE_HEIGHT,
  FIGURE_REGIONS,
  FIGURE_WIDTH,
  SILHOUETTE_PATH,
} from './figure';

const HALF_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];
const INACTIVE_OPACITY = 0.28;
const SECONDARY_OPACITY = 0.26;
/** An invisible stroke that gives the gaps between regions to the nearest one. */
const TOUCH_STROKE_WIDTH = 4;

export interface BodyFigureProps {
  view: BodyView;
  highlightedAreas: BodyArea[];
  /** Lit faintly, such as the areas that only support an exercise. */
  secondaryAreas?: BodyArea[];
  highlightColor: string;
  height: number;
  onSelectArea?: (area: BodyArea) => void;
}

export function BodyFigure({
  view,
  highlightedAreas,
  secondaryAreas = [],
  highlightColor,
  height,
  onSelectArea,
}: BodyFigureProps): ReactElement {
  const colors = useThemeColors();

  function getFill(area: BodyArea): { fill: string; fillOpacity: number } {
    if (highlightedAreas.includes(area)) return { fill: highlightColor, fillOpacity: 1 };
    if (secondaryAreas.includes(area))
      return { fill: highlightColor, fillOpacity: SECONDARY_OPACITY };
    return { fill: colors.textMuted, fillOpacity: INACTIVE_OPACITY };
  }

  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`${-FIGURE_WIDTH / 2} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
    >
      {HALF_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={SILHOUETTE_PATH} fill={colors.border} stroke={colors.border} />
          {FIGURE_REGIONS[view].map(({ area, path }) => (
            <Path
              key={path}
              d={path}
              {...getFill(area)}
              stroke="transparent"
              strokeWidth={TOUCH_STROKE_WIDTH}
              onPress={onSelectArea && (() => onSelectArea(area))}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
}
