import { fromDayNumber } from '@/domain/calendar';
import type { CalendarDate } from '@/types/records';

export type Interval = [start: number, end: number];
type Scale = (value: number) => number;

const MAX_TICK_STEP_COUNT = 3;
const TICK_STEP_FACTORS = [1, 2, 5];

/** Maps `domain` onto `range`. A domain of zero length maps to the middle of the range. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const domainLength = domain[1] - domain[0];
  return (value) => {
    const fraction = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return range[0] + fraction * (range[1] - range[0]);
  };
}

/** Returns whole, round values, ascending, whose ends enclose `values`, which must not be empty. */
export function listValueTicks(values: number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minStep = Math.max(1, (max - min) / MAX_TICK_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  // A flat series gets one step on each side, which centres it.
  const padding = min === max ? 1 : 0;
  const firstIndex = Math.floor(min / step) - padding;
  const lastIndex = Math.ceil(max / step) + padding;
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns the distinct dates at the start, middle and end of `dayDomain`. */
export function listDateTicks([firstDay, lastDay]: Interval): CalendarDate[] {
  const middleDays = lastDay - firstDay >= 6 ? [Math.round((firstDay + lastDay) / 2)] : [];
  return [...new Set([firstDay, ...middleDays, lastDay])].map(fromDayNumber);
}

/** Returns the index of the entry of `positions` that is nearest to `target`. */
export function findNearestIndex(positions: number[], target: number): number {
  const distances = positions.map((position) => Math.abs(position - target));
  return distances.indexOf(Math.min(...distances));
}
