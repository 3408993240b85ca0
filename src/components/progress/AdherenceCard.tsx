import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockChart, MAX_COLUMN_COUNT } from '@/components/charts/BlockChart';
import { ChartPlaceholder } from '@/components/charts/ChartPlaceholder';
import { Card } from '@/components/ui/Card';
import type { WeekAdherence } from '@/domain/progress/adherence';
import { formatDate } from '@/utils/formatDate';

import { ChartLegend } from './ChartLegend';

export function AdherenceCard({ weeks }: { weeks: WeekAdherence[] }): ReactElement {
  const { t } = useTranslation('progress');
  const shownWeeks = weeks.slice(-MAX_COLUMN_COUNT);
  const columns = shownWeeks.map(({ weekStart, doneCount, plannedCount }) => ({
    label: t('adherence.week', { date: weekStart }),
    value: t('adherence.value', { doneCount, plannedCount }),
    axisLabel: formatDate(weekStart, 'dayMonth'),
    totalCount: plannedCount,
    filledCount: doneCount,
  }));
  const summary = t('adherence.summary', {
    count: shownWeeks.length,
    doneCount: shownWeeks.reduce((sum, week) => sum + week.doneCount, 0),
    plannedCount: shownWeeks.reduce((sum, week) => sum + week.plannedCount, 0),
  });

  return (
    <Card className="gap-3">
      <ChartLegend
        title={t('adherence.title')}
        entries={[{ swatch: 'filled', label: t('adherence.done') }]}
      />
      {columns.length > 0 ? (
        <BlockChart columns={columns} summary={summary} />
      ) : (
        <ChartPlaceholder icon="calendar-outline" message={t('adherence.empty')} />
      )}
    </Card>
  );
}
