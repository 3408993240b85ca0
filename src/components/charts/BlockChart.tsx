import { useState, type ReactElement } from 'react';
import Svg, { Rect, type RectProps } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { AXIS_HEIGHT, AxisLabel } from './AxisLabel';
import { ChartScrubber, type ChartReadout } from './ChartScrubber';

export const MAX_COLUMN_COUNT = 12;
const BLOCK_HEIGHT = 16;
const GAP = 4;

interface BlockColumn extends ChartReadout {
  axisLabel: string;
  totalCount: number;
  filledCount: number;
}

interface BlockChartProps {
  /** From one to `MAX_COLUMN_COUNT`. */
  columns: BlockColumn[];
  /** Describes the whole chart to a screen reader. */
  summary: string;
}

/** A stack of blocks per column, filled from the bottom. */
export function BlockChart({ columns, summary }: BlockChartProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const columnWidth = width / MAX_COLUMN_COUNT;
  const blockWidth = Math.max(0, columnWidth - GAP);
  const plotHeight =
    Math.max(...columns.map(({ totalCount }) => totalCount)) * (BLOCK_HEIGHT + GAP);
  const height = plotHeight + GAP + AXIS_HEIGHT;

  function getBaselineBox(index: number): RectProps {
    return {
      x: index * columnWidth + GAP / 2,
      y: plotHeight,
      width: blockWidth,
      height: 3,
      rx: 1.5,
    };
  }

  function renderCursor(index: number): ReactElement {
    return (
      <Svg width={width} height={height}>
        <Rect {...getBaselineBox(index)} fill={colors.text} />
      </Svg>
    );
  }

  return (
    <ChartScrubber
      summary={summary}
      positions={columns.map((_, index) => (index + 0.5) * columnWidth)}
      describePoint={(index) => columns[index]}
      renderCursor={renderCursor}
      onWidthChange={setWidth}
    >
      <Svg width={width} height={height}>
        {Array.from({ length: MAX_COLUMN_COUNT }, (_, index) => (
          <Rect key={index} {...getBaselineBox(index)} fill={colors.border} />
        ))}
        {columns.flatMap(({ totalCount, filledCount }, columnIndex) =>
          Array.from({ length: totalCount }, (_, blockIndex) => (
            <Rect
              key={`${columnIndex}:${blockIndex}`}
              x={columnIndex * columnWidth + GAP / 2}
              y={plotHeight - (blockIndex + 1) * (BLOCK_HEIGHT + GAP) + 0.5}
              width={blockWidth}
              height={BLOCK_HEIGHT}
              rx={4}
              fill={blockIndex < filledCount ? colors.accent : 'none'}
              stroke={blockIndex < filledCount ? colors.accentText : colors.textMuted}
            />
          )),
        )}
        {columns.map(
          ({ axisLabel }, index) =>
            index % 4 === 0 && (
              <AxisLabel
                key={axisLabel}
                x={index * columnWidth + GAP / 2}
                y={height - 3}
                anchor="start"
              >
                {axisLabel}
              </AxisLabel>
            ),
        )}
      </Svg>
    </ChartScrubber>
  );
}
