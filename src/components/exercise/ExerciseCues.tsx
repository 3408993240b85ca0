import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getExerciseCues } from '@/utils/exerciseText';

export function ExerciseCues({ exerciseId }: { exerciseId: string }): ReactElement {
  const { t } = useTranslation('exerciseDetail');
  return (
    <Card variant="accent" className="gap-3">
      <Text variant="label" tone="accent" role="heading">
        {t('cues')}
      </Text>
      {getExerciseCues(exerciseId).map((cue, index) => (
        <View key={cue} accessible className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-surface-raised">
            <Text variant="figure" tone="accent">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-1">{cue}</Text>
        </View>
      ))}
    </Card>
  );
}
