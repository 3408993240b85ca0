import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartReadout } from '@/components/charts/ChartScrubber';
import { TrendChart } from '@/components/charts/TrendChart';
import { READINESS_STYLES } from '@/components/checkIn/readinessStyles';
import type { Tone } from '@/constants/theme';
import type {
  ReadinessMetric,
  ReadinessPoint,
  ReadinessTrend,
} from '@/domain/progress/readinessTrends';
import type { CalendarDate, DateRange } from '@/types/records';
import { formatChange } from '@/utils/formatChange';
import { formatDate } from '@/utils/formatDate';
import { getRatingWord } from '@/utils/ratingText';

const RATING_TICKS = [1, 2, 3, 4, 5];
const VALUE_TICKS: Record<ReadinessMetric, number[] | undefined> = {
  score: [-2, 1],
  sleep: RATING_TICKS,
  soreness: RATING_TICKS,
  energy: RATING_TICKS,
  mood: RATING_TICKS,
  jump: undefined,
};

interface ReadinessChartProps extends ReadinessTrend {
  metric: ReadinessMetric;
  metricLabel: string;
  period: DateRange;
  matchDates: CalendarDate[];
}

export function ReadinessChart({
  metric,
  metricLabel,
  points,
  band,
  period,
  matchDates,
}: ReadinessChartProps): ReactElement {
  const { t } = useTranslation(['progress', 'checkIn']);

  function isBelowNormal({ value }: ReadinessPoint): boolean {
    return band !== null && value < band.low;
  }

  function getTone(point: ReadinessPoint): Tone {
    if (metric === 'score') return READINESS_STYLES[point.colour].tone;
    return isBelowNormal(point) ? 'warning' : 'success';
  }

  function formatValue({ value, colour }: ReadinessPoint): string {
    if (metric === 'score') return t(`checkIn:colours.${colour}`);
    if (metric !== 'jump') return getRatingWord(metric, value);
    const height = t('checkIn:centimetres', { amount: Math.round(value) });
    if (!band) return height;
    const normalHeightCm = (band.low + band.high) / 2;
    return t('readiness.jumpValue', { height, change: formatChange(value - normalHeightCm) });
  }

  function describePoint(index: number): ChartReadout | undefined {
    const point = points[index];
    if (!point) return undefined;
    const day = formatDate(point.date, 'shortDate');
    const label = matchDates.includes(point.date) ? t('readiness.matchDate', { day }) : day;
    return { label, value: formatValue(point) };
  }

  return (
    <TrendChart
      variant="dots"
      points={points.map((point) => ({ ...point, tone: getTone(point) }))}
      period={period}
      band={band}
      valueTicks={VALUE_TICKS[metric]}
      isValueAxisHidden={metric === 'score'}
      markerDates={matchDates}
      summary={t('readiness.summary', {
        metric: metricLabel,
        count: points.length,
        lowCount: points.filter(isBelowNormal).length,
      })}
      describePoint={describePoint}
    />
  );
}
