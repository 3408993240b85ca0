import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { LiftProgress } from '@/domain/progress/buildProgress';
import { getExerciseName } from '@/utils/exerciseText';
import { formatKg } from '@/utils/format';

import { ChangeChip } from './ChangeChip';
import { ExpandableSection } from './ExpandableSection';

export function SeasonChangeList({ lifts }: { lifts: LiftProgress[] }): ReactElement {
  const { t } = useTranslation('progress');
  const rows = lifts.flatMap(({ exerciseId, seasonChange }) =>
    seasonChange ? (
      <ListRow
        key={exerciseId}
        title={getExerciseName(exerciseId)}
        subtitle={t('seasonChange.range', {
          start: formatKg(Math.round(seasonChange.startKg)),
          current: formatKg(Math.round(seasonChange.currentKg)),
        })}
        trailing={<ChangeChip percent={seasonChange.changePercent} />}
      />
    ) : (
      []
    ),
  );
  return <ExpandableSection title={t('seasonChange.title')} rows={rows} />;
}
