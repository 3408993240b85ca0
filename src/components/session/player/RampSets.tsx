import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { buildRampSets } from '@/domain/session/rampSets';
import { NO_SET_VALUES } from '@/domain/session/setEntry';
import { useSessionValue } from '@/hooks/session/useSessionValue';
import { playHaptic } from '@/services/haptics';
import type { ExerciseSlot } from '@/types/records';
import { formatSetResult } from '@/utils/exerciseText';
import { joinClassNames } from '@/utils/joinClassNames';

interface RampSetsProps {
  sessionId: string;
  slot: ExerciseSlot;
}

/** The lighter sets before a main lift, to tick off. */
export function RampSets({ sessionId, slot }: RampSetsProps): ReactElement | null {
  const { t } = useTranslation('session', { keyPrefix: 'ramp' });
  const [doneCounts, setDoneCounts] = useSessionValue<Record<string, number>>(
    sessionId,
    'rampSets',
  );
  const doneCount = doneCounts?.[slot.exerciseId] ?? 0;
  const rampSets = buildRampSets(slot);
  if (rampSets.length === 0) return null;

  function toggleSet(index: number): void {
    playHaptic('selection');
    setDoneCounts({ ...doneCounts, [slot.exerciseId]: index < doneCount ? index : index + 1 });
  }

  return (
    <Card padding="none" className="gap-1.5 px-3 pb-3 pt-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text variant="label">{t('title')}</Text>
        <Text variant="caption" tone="muted">
          {t('hint')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {rampSets.map((set, index) => {
          const isDone = index < doneCount;
          return (
            <Pressable
              key={set.kg}
              role="checkbox"
              aria-checked={isDone}
              aria-label={t('set', { result: formatSetResult({ ...NO_SET_VALUES, ...set }) })}
              onPress={() => toggleSet(index)}
              className={joinClassNames(
                'min-h-11 grow flex-row items-center justify-center gap-0.5 rounded-sm px-1.5 active:opacity-60',
                isDone ? 'bg-accent-soft' : 'bg-surface-raised',
              )}
            >
              {isDone && <Icon name="checkmark" size={14} tone="accent" />}
              <Text variant="figureSmall" tone={isDone ? 'accent' : 'default'}>
                {set.kg}×{set.reps}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
