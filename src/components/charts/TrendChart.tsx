import { useState, type ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Line, Rect } from 'react-native-svg';

import { TONE_TOKENS } from '@/constants/theme';
import { countDaysBetween } from '@/domain/calendar';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { formatDate } from '@/utils/formatDate';

import { AXIS_HEIGHT, AxisLabel } from './AxisLabel';
import { ChartScrubber, type ChartReadout } from './ChartScrubber';
import { layOutTrend, PLOT_BOTTOM, PLOT_TOP, type Trend } from './trendLayout';
import { AreaSeries, DotSeries } from './TrendSeries';

const MARKER_ROW_HEIGHT = 16;
/** Past this many markers they shrink to ticks. */
const DENSE_MARKER_COUNT = 16;
/** A longer period needs the year in its date labels. */
const MAX_YEARLESS_DAYS = 300;

interface TrendChartProps extends Trend {
  variant: 'area' | 'dots';
  /** Describes the whole chart to a screen reader. */
  summary: string;
  describePoint: (index: number) => ChartReadout | undefined;
}

function getLabelAnchor(index: number, labelCount: number): 'start' | 'middle' | 'end' {
  if (labelCount === 1) return 'middle';
  if (index === 0) return 'start';
  return index === labelCount - 1 ? 'end' : 'middle';
}

/** A value over time, with an optional shaded band and a row of markers. */
export function TrendChart({
  variant,
  summary,
  describePoint,
  ...trend
}: TrendChartProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const layout = layOutTrend(trend, width);
  const { plotLeft, dots, band, valueTicks, dateTicks, markerPositions } = layout;
  const height = PLOT_BOTTOM + (trend.markerDates ? MARKER_ROW_HEIGHT : 0) + AXIS_HEIGHT;
  const needsYear = countDaysBetween(trend.period.start, trend.period.end) > MAX_YEARLESS_DAYS;

  function renderCursor(index: number): ReactElement | null {
    const dot = dots[index];
    if (!dot) return null;
    return (
      <Svg width={width} height={height}>
        <Line
          x1={dot.x}
          x2={dot.x}
          y1={PLOT_TOP}
          y2={PLOT_BOTTOM}
          stroke={colors.textMuted}
          strokeDasharray="2 4"
        />
        <Circle
          cx={dot.x}
          cy={dot.y}
          r={6}
          fill={colors[TONE_TOKENS[dot.tone]]}
          stroke={colors.text}
          strokeWidth={2}
        />
      </Svg>
    );
  }

  return (
    <ChartScrubber
      summary={summary}
      positions={dots.map(({ x }) => x)}
      describePoint={describePoint}
      renderCursor={renderCursor}
      onWidthChange={setWidth}
    >
      <Svg width={width} height={height}>
        {valueTicks.map(({ value, y }) => (
          <G key={value}>
            <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.border} />
            <AxisLabel x={plotLeft - 8} y={y + 4} anchor="end">
              {String(value)}
            </AxisLabel>
          </G>
        ))}
        {band && (
          <Rect
            x={plotLeft}
            y={band.top}
            width={Math.max(0, width - plotLeft)}
            height={band.bottom - band.top}
            rx={6}
            fill={colors.successSoft}
          />
        )}
        {variant === 'area' ? <AreaSeries layout={layout} /> : <DotSeries layout={layout} />}
        {markerPositions.map((x, index) => (
          <Ellipse
            key={index}
            cx={x}
            cy={PLOT_BOTTOM + MARKER_ROW_HEIGHT - 3}
            rx={markerPositions.length > DENSE_MARKER_COUNT ? 0.6 : 6}
            ry={3.5}
            fill={colors.text}
          />
        ))}
        {dateTicks.map(({ date, x }, index) => (
          <AxisLabel
            key={date}
            x={x}
            y={height - 3}
            anchor={getLabelAnchor(index, dateTicks.length)}
          >
            {needsYear
              ? `${formatDate(date, 'shortMonth')} ${date.slice(0, 4)}`
              : formatDate(date, 'dayMonth')}
          </AxisLabel>
        ))}
      </Svg>
    </ChartScrubber>
  );
}
