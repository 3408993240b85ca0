import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getWarmUpProgress, sumStepSeconds } from '@/domain/programme/warmUp';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useCountdown } from '@/hooks/time/useCountdown';
import { useCue } from '@/hooks/ui/useCue';
import type { WarmUpTimer } from '@/hooks/session/useWarmUpTimer';
import { formatDuration } from '@/utils/format';

const LARGE_RING_MIN_HEIGHT = 720;

/** The current step of the timed warm-up. It moves on by itself, with a cue. */
export function WarmUpView({ timer }: { timer: WarmUpTimer }): ReactElement | null {
  const { t } = useTranslation(['session', 'matchWarmUp']);
  const playCue = useCue();
  const isShort = useWindowDimensions().height < LARGE_RING_MIN_HEIGHT;
  const { steps, state } = timer;
  const runningSeconds = useCountdown(
    state.status === 'running' ? state.deadlineMs : null,
    ({ isLate }) => {
      timer.finishWarmUp();
      if (!isLate) playCue('timerEnd');
    },
  );
  const totalSeconds = sumStepSeconds(steps);
  // A pain report can remove steps while the timer runs.
  const remainingSeconds = Math.min(
    totalSeconds,
    state.status === 'paused' ? state.remainingSeconds : runningSeconds,
  );
  const progress = getWarmUpProgress(steps, totalSeconds - remainingSeconds);
  const stepIndex = progress?.stepIndex;

  const previousStepIndex = useRef(stepIndex);
  useEffect(() => {
    if (stepIndex !== undefined && stepIndex !== previousStepIndex.current) playCue('stepChange');
    previousStepIndex.current = stepIndex;
  }, [stepIndex, playCue]);

  const step = progress && steps[progress.stepIndex];
  const title = step ? t(`matchWarmUp:steps.${step.id}.title`) : undefined;
  useAnnouncement(title);
  if (!progress || !step) return null;
  const nextStep = steps[progress.stepIndex + 1];

  return (
    <>
      <View className="px-1">
        <Text variant="label">
          {t('warmUp.label', { number: progress.stepIndex + 1, count: steps.length })}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      <Card variant="accent" className="grow items-center justify-center gap-4">
        <ProgressRing
          progress={progress.remainingSeconds / step.seconds}
          label={t('warmUp.progress')}
          size={isShort ? 148 : 232}
          strokeWidth={isShort ? 8 : 12}
        >
          <Text variant={isShort ? 'figureLarge' : 'figureHero'} role="timer">
            {formatDuration(progress.remainingSeconds)}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {t('warmUp.totalLeft', { duration: formatDuration(remainingSeconds) })}
          </Text>
        </ProgressRing>
        <Text className="text-center">{t(`matchWarmUp:steps.${step.id}.cue`)}</Text>
      </Card>
      <Card padding="compact" className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="label">{t('player.upNext')}</Text>
          <Text variant="bodyStrong">
            {nextStep ? t(`matchWarmUp:steps.${nextStep.id}.title`) : t('warmUp.firstExercise')}
          </Text>
        </View>
        <TextButton
          label={t('warmUp.nextStep')}
          icon="play-skip-forward"
          onPress={() => timer.seekWarmUp(remainingSeconds - progress.remainingSeconds)}
        />
      </Card>
    </>
  );
}
