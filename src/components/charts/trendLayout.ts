import type { Tone } from '@/constants/theme';
import { isInRange, toDayNumber } from '@/domain/calendar';
import type { NormalBand } from '@/domain/readiness/baseline';
import type { CalendarDate, DateRange } from '@/types/records';

import { createLinearScale, listDateTicks, listValueTicks, type Interval } from './chartScales';

export const PLOT_TOP = 10;
export const PLOT_BOTTOM = 126;
const VALUE_AXIS_WIDTH = 32;
/** Keeps the first and last dots inside the plot. */
const PLOT_INSET = 8;
const MIN_DOT_RADIUS = 1.5;
const MAX_DOT_RADIUS = 4.5;

interface TrendPoint {
  date: CalendarDate;
  value: number;
  tone?: Tone;
}

export interface Trend {
  /** At least one, oldest first, all within `period`. */
  points: TrendPoint[];
  period: DateRange;
  band?: NormalBand | null;
  /** The labelled values, ascending. Omitted, they are chosen to fit the points. */
  valueTicks?: number[];
  /** For values that mean nothing to the player as numbers. `valueTicks` still sets the least range. */
  isValueAxisHidden?: boolean;
  /** Marked under the plot where they fall within `period`. */
  markerDates?: CalendarDate[];
}

export interface Dot {
  x: number;
  y: number;
  tone: Tone;
}

export interface TrendLayout {
  plotLeft: number;
  dots: Dot[];
  dotRadius: number;
  band: { top: number; bottom: number } | null;
  valueTicks: { value: number; y: number }[];
  dateTicks: { date: CalendarDate; x: number }[];
  markerPositions: number[];
}

/** Converts `trend` into coordinates for a chart that is `width` points wide. */
export function layOutTrend(trend: Trend, width: number): TrendLayout {
  const { points, period, band, markerDates = [] } = trend;
  const values = [...points.map(({ value }) => value), ...(band ? [band.low, band.high] : [])];
  const ticks = trend.valueTicks ?? listValueTicks(values);
  const plotLeft = trend.isValueAxisHidden ? 0 : VALUE_AXIS_WIDTH;
  const dayDomain: Interval = [toDayNumber(period.start), toDayNumber(period.end)];
  const xRange: Interval = [plotLeft + PLOT_INSET, width - PLOT_INSET];
  const scaleDay = createLinearScale(dayDomain, xRange);
  const scaleValue = createLinearScale(
    [Math.min(...ticks, ...values), Math.max(...ticks, ...values)],
    [PLOT_BOTTOM, PLOT_TOP],
  );
  const getX = (date: CalendarDate): number => scaleDay(toDayNumber(date));
  const pointSpacing = (xRange[1] - xRange[0]) / points.length;

  return {
    plotLeft,
    dots: points.map(({ date, value, tone = 'accent' }) => ({
      x: getX(date),
      y: scaleValue(value),
      tone,
    })),
    dotRadius: Math.min(MAX_DOT_RADIUS, Math.max(MIN_DOT_RADIUS, pointSpacing * 0.7)),
    band: band ? { top: scaleValue(band.high), bottom: scaleValue(band.low) } : null,
    valueTicks: trend.isValueAxisHidden
      ? []
      : ticks.map((value) => ({ value, y: scaleValue(value) })),
    dateTicks: listDateTicks(dayDomain).map((date) => ({ date, x: getX(date) })),
    markerPositions: markerDates.filter((date) => isInRange(date, period)).map(getX),
  };
}
