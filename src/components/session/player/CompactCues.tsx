import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getExerciseCues } from '@/utils/exerciseText';

/** The coach's cues, to read during a rest without leaving the session. */
export function CompactCues({ exerciseId }: { exerciseId: string }): ReactElement {
  const { t } = useTranslation('session');
  return (
    <View className="gap-1.5 px-1">
      <Text variant="label" role="heading">
        {t('player.cues')}
      </Text>
      {getExerciseCues(exerciseId).map((cue, index) => (
        <View key={cue} className="flex-row gap-2.5">
          <Text variant="figureSmall" tone="accent">
            {index + 1}
          </Text>
          <Text variant="caption" tone="muted" className="flex-1">
            {cue}
          </Text>
        </View>
      ))}
    </View>
  );
}
