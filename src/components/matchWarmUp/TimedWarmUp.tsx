import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { toTimeOfDay } from '@/domain/calendar';
import { getStepStart, type MatchWarmUpStep } from '@/domain/programme/matchWarmUp';
import { useMatchWarmUpStep } from '@/hooks/matchWarmUp/useMatchWarmUpStep';

import { CurrentStepCard } from './CurrentStepCard';
import { WaitingCard } from './WaitingCard';
import { WarmUpTimeline } from './WarmUpTimeline';

interface TimedWarmUpProps {
  steps: MatchWarmUpStep[];
  kickoff: Date;
}

export function TimedWarmUp({ steps, kickoff }: TimedWarmUpProps): ReactElement {
  const { t } = useTranslation('matchWarmUp');
  const router = useRouter();
  const stepIndex = useMatchWarmUpStep(steps, kickoff);
  const [joinedStepIndex] = useState(stepIndex);
  const hasJustJoinedLate = stepIndex > 0 && stepIndex === joinedStepIndex;
  const [firstStep] = steps;
  const currentStep = steps[stepIndex];

  return (
    <>
      {stepIndex < 0 && firstStep && <WaitingCard startsAt={getStepStart(firstStep, kickoff)} />}
      {currentStep && <CurrentStepCard step={currentStep} steps={steps} kickoff={kickoff} />}
      {currentStep && hasJustJoinedLate && <Notice tone="warning" message={t('lateNotice')} />}
      {stepIndex === steps.length && (
        <EmptyState
          icon="american-football"
          tone="accent"
          title={t('finished.title')}
          message={t('finished.message', { time: toTimeOfDay(kickoff) })}
          action={{
            label: t('finished.action'),
            variant: 'secondary',
            onPress: () => router.push('/head-injury/report'),
          }}
        />
      )}
      <WarmUpTimeline steps={steps} kickoff={kickoff} currentStepIndex={stepIndex} />
    </>
  );
}
