import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '@/components/charts/ChartPlaceholder';
import type { ChartReadout } from '@/components/charts/ChartScrubber';
import { TrendChart } from '@/components/charts/TrendChart';
import { isInRange } from '@/domain/calendar';
import { getPeriod, type PeriodName } from '@/domain/progress/periods';
import type { OneRmSeries } from '@/domain/progression/strengthTrend';
import { useToday } from '@/hooks/time/useToday';
import { getExerciseName } from '@/utils/exerciseText';
import { formatKg } from '@/utils/format';
import { formatDate } from '@/utils/formatDate';

interface OneRmChartProps {
  series: OneRmSeries;
  periodName: PeriodName;
}

export function OneRmChart({ series, periodName }: OneRmChartProps): ReactElement {
  const { t } = useTranslation('progress');
  const today = useToday();
  const period = getPeriod(periodName, series.points[0]?.date ?? today, today);
  const points = series.points
    .filter(({ date }) => isInRange(date, period))
    .map(({ date, kg }) => ({ date, value: kg }));
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return <ChartPlaceholder icon="barbell-outline" message={t('strength.emptyPeriod')} />;
  }

  function describePoint(index: number): ChartReadout | undefined {
    const point = points[index];
    return (
      point && {
        label: formatDate(point.date, 'fullDate'),
        value: formatKg(Math.round(point.value)),
      }
    );
  }

  return (
    <TrendChart
      variant="area"
      points={points}
      period={{ start: first.date, end: last.date }}
      summary={t('strength.summary', {
        count: points.length,
        lift: getExerciseName(series.exerciseId),
        first: formatKg(Math.round(first.value)),
        firstDate: first.date,
        last: formatKg(Math.round(last.value)),
        lastDate: last.date,
      })}
      describePoint={describePoint}
    />
  );
}
