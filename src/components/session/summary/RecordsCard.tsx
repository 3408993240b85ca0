import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import type { PersonalRecord } from '@/domain/progression/personalRecords';
import { formatSetResult, getExerciseName } from '@/utils/exerciseText';

export function RecordsCard({ records }: { records: PersonalRecord[] }): ReactElement | null {
  const { t } = useTranslation('session');
  if (records.length === 0) return null;
  return (
    <Card variant="accent" className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="trophy" />
        <Text variant="subheading" role="heading" className="flex-1">
          {t('summary.records', { count: records.length })}
        </Text>
      </View>
      {records.map(({ exerciseId, set }) => (
        <View key={exerciseId} className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="shrink">{getExerciseName(exerciseId)}</Text>
          <Text variant="figure" tone="accent">
            {formatSetResult(set)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
