import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '@/components/charts/ChartPlaceholder';
import { Card } from '@/components/ui/Card';
import { isInRange } from '@/domain/calendar';
import type { Progress } from '@/domain/progress/buildProgress';
import { getPeriod, type PeriodName } from '@/domain/progress/periods';
import type { ReadinessMetric } from '@/domain/progress/readinessTrends';
import { MIN_BASELINE_COUNT, READINESS_SIGNALS } from '@/domain/readiness/baseline';
import { useToday } from '@/hooks/time/useToday';

import { ChartLegend } from './ChartLegend';
import { OptionChips } from './OptionChips';
import { PeriodPicker } from './PeriodPicker';
import { ReadinessChart } from './ReadinessChart';

const METRICS: ReadinessMetric[] = ['score', ...READINESS_SIGNALS];
const PERIOD_NAMES: PeriodName[] = ['threeWeeks', 'threeMonths', 'all'];

export function ReadinessCard({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation(['progress', 'checkIn']);
  const router = useRouter();
  const today = useToday();
  const [metric, setMetric] = useState<ReadinessMetric>('score');
  const [periodName, setPeriodName] = useState<PeriodName>('threeWeeks');
  const { checkInCount, matchDates } = progress;

  if (checkInCount === 0) {
    return (
      <Card className="gap-3">
        <ChartLegend title={t('readiness.title')} entries={[]} />
        <ChartPlaceholder
          icon="sunny-outline"
          message={t('readiness.empty')}
          action={{ label: t('readiness.checkIn'), onPress: () => router.push('/check-in') }}
        />
      </Card>
    );
  }

  const { points, band } = progress.readiness[metric];
  const period = getPeriod(periodName, points[0]?.date ?? today, today);
  const shownPoints = points.filter(({ date }) => isInRange(date, period));

  function getMetricLabel(name: ReadinessMetric): string {
    return name === 'score' ? t('readiness.score') : t(`checkIn:signals.${name}`);
  }

  function getEmptyMessage(): string {
    if (points.length > 0) return t('readiness.emptyPeriod');
    if (metric === 'jump') return t('readiness.noJumps');
    return t('readiness.building', {
      checkInCount: Math.min(checkInCount, MIN_BASELINE_COUNT),
      requiredCount: MIN_BASELINE_COUNT,
    });
  }

  return (
    <Card className="gap-3">
      <ChartLegend
        title={t('readiness.title')}
        entries={[
          { swatch: 'band', label: t('readiness.band') },
          { swatch: 'marker', label: t('readiness.match') },
        ]}
      />
      <OptionChips
        label={t('readiness.metric')}
        options={METRICS.map((name) => ({ value: name, label: getMetricLabel(name) }))}
        value={metric}
        onChange={setMetric}
      />
      {shownPoints.length > 0 ? (
        <ReadinessChart
          key={`${metric}:${periodName}`}
          metric={metric}
          metricLabel={getMetricLabel(metric)}
          points={shownPoints}
          band={band}
          period={period}
          matchDates={matchDates}
        />
      ) : (
        <ChartPlaceholder icon="pulse-outline" message={getEmptyMessage()} />
      )}
      {points.length > 0 && (
        <PeriodPicker names={PERIOD_NAMES} value={periodName} onChange={setPeriodName} />
      )}
    </Card>
  );
}
