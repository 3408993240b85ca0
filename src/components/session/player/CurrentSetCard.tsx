import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getExercise } from '@/domain/programme/catalogue';
import { findLastTimeSet, findPreviousSet } from '@/domain/session/lastResult';
import type { StartedSession } from '@/domain/session/sessionEdits';
import {
  listEntryFields,
  parseSetEntry,
  suggestSetValues,
  toSetEntry,
  type SetEntry,
} from '@/domain/session/setEntry';
import type { SetPosition } from '@/domain/session/setOrder';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import type { SetResult } from '@/hooks/session/useSetLogs';
import { playHaptic } from '@/services/haptics';
import { formatSetResult, getExerciseName } from '@/utils/exerciseText';

import { EffortButtons } from '../entry/EffortButtons';
import { SetFields, SIDE_BY_SIDE_MIN_WIDTH } from '../entry/SetFields';
import { HoldTimer } from './HoldTimer';

interface CurrentSetCardProps extends Pick<ViewProps, 'onLayout'> {
  started: StartedSession;
  position: SetPosition;
  onLog: (result: SetResult) => void;
}

/** The set to do now, expanded in place. */
export function CurrentSetCard({
  started,
  position,
  onLog,
  onLayout,
}: CurrentSetCardProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'set' });
  const { session, sets, loadContext } = started;
  const { slot, setNumber } = position;
  const exercise = getExercise(slot.exerciseId);
  const fields = listEntryFields(slot, session.template);
  // With its fields stacked, the card fills the screen and pushes the exercise's name out of view.
  const isTall = useIsNarrow(SIDE_BY_SIDE_MIN_WIDTH);
  const lastTimeSet = findLastTimeSet(position, loadContext);
  const suggestedValues = suggestSetValues(slot, session.template, findPreviousSet(position, sets));

  // The suggestion can change under the form, after an override or a correction to the set before.
  const { control, handleSubmit, setValue } = useForm<SetEntry>({
    values: toSetEntry(suggestedValues),
    mode: 'onTouched',
  });
  const typedEntry = useWatch({ control });
  const { seconds } = parseSetEntry({ ...toSetEntry(suggestedValues), ...typedEntry }, fields);

  function enterHeldTime(heldSeconds: number): void {
    const entry = toSetEntry({ ...suggestedValues, seconds: heldSeconds });
    setValue('seconds', entry.seconds);
    setValue('minutes', entry.minutes);
  }

  function logSet(rpe: number): void {
    void handleSubmit(
      (entry) => {
        Keyboard.dismiss();
        onLog({ ...parseSetEntry(entry, fields), rpe });
      },
      () => playHaptic('warning'),
    )();
  }

  return (
    <Card variant="accent" padding="none" className="gap-2.5 p-3" onLayout={onLayout}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-0.5">
        <Text variant="bodyStrong" role="heading" className="shrink">
          {t(isTall ? 'titleWithName' : 'title', {
            name: getExerciseName(exercise.id),
            number: setNumber,
          })}
        </Text>
        {lastTimeSet && (
          <Text variant="figureSmall" tone="muted" className="shrink">
            {t('lastTime', { result: formatSetResult(lastTimeSet) })}
          </Text>
        )}
      </View>
      <SetFields control={control} fields={fields} exercise={exercise} />
      {exercise.measure === 'seconds' && (
        <HoldTimer
          sessionId={session.id}
          slot={slot}
          seconds={seconds}
          onStopEarly={enterHeldTime}
        />
      )}
      <EffortButtons exercise={exercise} onPress={logSet} />
    </Card>
  );
}
