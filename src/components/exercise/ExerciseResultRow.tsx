import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LiftResult } from '@/domain/progression/types';
import { useToday } from '@/hooks/time/useToday';
import { formatSetResult } from '@/utils/exerciseText';
import { formatDate } from '@/utils/formatDate';

export function ExerciseResultRow({ result }: { result: LiftResult }): ReactElement {
  const { t } = useTranslation('exerciseDetail', { keyPrefix: 'history' });
  const router = useRouter();
  const isThisYear = useToday().slice(0, 4) === result.date.slice(0, 4);
  const sets = [...result.sets].sort((first, second) => first.setNumber - second.setNumber);

  return (
    <Pressable
      role="link"
      onPress={() => router.push({ pathname: '/summary/[id]', params: { id: result.sessionId } })}
      className="min-h-12 gap-1 py-3 active:opacity-60"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="bodyStrong" className="shrink">
          {formatDate(result.date, isThisYear ? 'shortDate' : 'fullDate')}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      {sets.map((set) => (
        <View key={set.id} className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="figureSmall">{formatSetResult(set)}</Text>
          <Text variant="figureSmall" tone="muted">
            {t('effort', { rpe: set.rpe })}
          </Text>
        </View>
      ))}
    </Pressable>
  );
}
