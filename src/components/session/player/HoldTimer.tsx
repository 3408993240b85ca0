import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useCountdown } from '@/hooks/time/useCountdown';
import { useCue } from '@/hooks/ui/useCue';
import { useSessionTimer, type SessionTimer } from '@/hooks/session/useSessionTimer';
import type { ExerciseSlot } from '@/types/records';
import { getExerciseName } from '@/utils/exerciseText';
import { formatDuration } from '@/utils/format';

/** Time to put the phone down and get into position. */
const LEAD_IN_SECONDS = 5;

interface RunningHoldProps {
  timer: SessionTimer;
  onStopEarly: (heldSeconds: number) => void;
}

function RunningHold({ timer, onStopEarly }: RunningHoldProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'timer' });
  const { stopTimer } = useSessionTimer();
  const playCue = useCue();
  const remainingSeconds = useCountdown(timer.deadlineMs, ({ isLate }) => {
    stopTimer();
    if (!isLate) playCue('timerEnd');
  });
  const holdSeconds = timer.totalSeconds - LEAD_IN_SECONDS;
  const heldSeconds = holdSeconds - remainingSeconds;
  const isLeadIn = heldSeconds < 0;

  const isStarting = heldSeconds === 0;
  const instruction = t(isLeadIn ? 'getSet' : 'go');
  useAnnouncement(instruction);
  useEffect(() => {
    if (isStarting) playCue('stepChange');
  }, [isStarting, playCue]);

  function handleStop(): void {
    stopTimer();
    if (heldSeconds > 0) onStopEarly(heldSeconds);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-md bg-background p-3">
      <ProgressRing
        progress={remainingSeconds / holdSeconds}
        label={t('holdProgress')}
        size={56}
        strokeWidth={6}
        tone={isLeadIn ? 'warning' : 'accent'}
      />
      <View role="timer" className="grow">
        <Text variant="figureLarge">
          {isLeadIn ? -heldSeconds : formatDuration(remainingSeconds)}
        </Text>
        <Text variant="label" tone={isLeadIn ? 'warning' : 'accent'}>
          {instruction}
        </Text>
      </View>
      <Button label={t('stop')} icon="stop" variant="secondary" size="small" onPress={handleStop} />
    </View>
  );
}

interface HoldTimerProps {
  sessionId: string;
  slot: ExerciseSlot;
  /** Null while the seconds field holds no usable figure. */
  seconds: number | null;
  onStopEarly: (heldSeconds: number) => void;
}

/** Times a hold or an interval. For a two-sided hold the player starts it once for each side. */
export function HoldTimer({ sessionId, slot, seconds, onStopEarly }: HoldTimerProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'timer' });
  const { timer, startTimer } = useSessionTimer();

  if (timer?.kind === 'hold' && timer.sessionId === sessionId && timer.slotId === slot.id) {
    return <RunningHold timer={timer} onStopEarly={onStopEarly} />;
  }
  return (
    <Button
      label={t('startHold', { duration: formatDuration(seconds ?? 0) })}
      icon="play"
      size="small"
      disabled={!seconds}
      onPress={() =>
        startTimer({
          sessionId,
          kind: 'hold',
          slotId: slot.id,
          totalSeconds: (seconds ?? 0) + LEAD_IN_SECONDS,
          notificationBody: getExerciseName(slot.exerciseId),
        })
      }
    />
  );
}
