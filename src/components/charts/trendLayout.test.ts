import { addDays } from '@/domain/calendar';

import { layOutTrend, PLOT_BOTTOM, PLOT_TOP, type Trend } from './trendLayout';

const WIDTH = 320;
const START = '2025-06-01';

function createTrend(values: number[], overrides: Partial<Trend> = {}): Trend {
  return {
    points: values.map((value, index) => ({ date: addDays(START, index), value })),
    period: { start: START, end: addDays(START, values.length - 1) },
    ...overrides,
  };
}

test('centres a single point', () => {
  expect(layOutTrend(createTrend([120]), WIDTH).dots).toMatchObject([{ x: 176, y: 68 }]);
});

test('keeps 500 points inside the plot', () => {
  const values = Array.from({ length: 500 }, (_, index) => 100 + 40 * Math.sin(index));

  const { dots } = layOutTrend(createTrend(values), WIDTH);

  expect(
    dots.filter(({ x, y }) => !(x > 0 && x < WIDTH && y >= PLOT_TOP && y <= PLOT_BOTTOM)),
  ).toEqual([]);
});

test('keeps a band that exceeds the labelled values inside the plot', () => {
  const trend = createTrend([5, 5], { valueTicks: [1, 5], band: { low: 4.6, high: 5.4 } });

  expect(layOutTrend(trend, WIDTH).band?.top).toBe(PLOT_TOP);
});

test('marks only the dates within the period', () => {
  const trend = createTrend([1, 2, 3], { markerDates: ['2025-05-31', '2025-06-02'] });

  expect(layOutTrend(trend, WIDTH).markerPositions).toEqual([176]);
});
