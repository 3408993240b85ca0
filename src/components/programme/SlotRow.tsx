import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { findExercise } from '@/domain/programme/catalogue';
import type { ExerciseSlot } from '@/types/records';
import { formatSlotSummary, getExerciseName } from '@/utils/exerciseText';
import { formatDuration } from '@/utils/format';

interface SlotRowProps {
  slot: ExerciseSlot;
  /** A superset or circuit states its rest once, above its rows. */
  isGrouped: boolean;
}

export function SlotRow({ slot, isGrouped }: SlotRowProps): ReactElement {
  const { t } = useTranslation('exerciseDetail', { keyPrefix: 'slotList' });
  const router = useRouter();
  const exercise = findExercise(slot.exerciseId);
  const details = [
    slot.protectedCategory && t(`categories.${slot.protectedCategory}`),
    exercise?.isPerSide && t('eachSide'),
    !isGrouped && slot.restSeconds > 0 && t('rest', { duration: formatDuration(slot.restSeconds) }),
    slot.block === 'main' && slot.rpeCap !== null && t('rpeCap', { rpe: slot.rpeCap }),
  ].filter(Boolean);

  return (
    <Pressable
      role="link"
      accessibilityHint={t('hint')}
      onPress={() => router.push({ pathname: '/exercise/[id]', params: { id: slot.exerciseId } })}
      className="min-h-11 justify-center py-2 active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="bodyStrong" className="shrink">
            {getExerciseName(slot.exerciseId)}
          </Text>
          <Text variant="figureSmall" className="shrink">
            {formatSlotSummary(slot)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      {details.length > 0 && (
        <Text variant="caption" tone="muted">
          {details.join(' · ')}
        </Text>
      )}
    </Pressable>
  );
}
