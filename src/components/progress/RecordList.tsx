import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { PersonalRecord } from '@/domain/progression/personalRecords';
import { formatSetResult, getExerciseName } from '@/utils/exerciseText';
import { formatDate } from '@/utils/formatDate';

import { ExpandableSection } from './ExpandableSection';

/** Each record opens its session, where a mistyped set can be corrected. */
export function RecordList({ records }: { records: PersonalRecord[] }): ReactElement {
  const { t } = useTranslation('progress');
  const router = useRouter();
  const rows = records.map(({ exerciseId, set }) => (
    <ListRow
      key={exerciseId}
      icon="trophy"
      tone="accent"
      title={getExerciseName(exerciseId)}
      subtitle={formatDate(set.date, 'fullDate')}
      trailing={<Text variant="figure">{formatSetResult(set)}</Text>}
      onPress={() => router.push({ pathname: '/summary/[id]', params: { id: set.sessionId } })}
    />
  ));
  return <ExpandableSection title={t('records.title')} rows={rows} />;
}
