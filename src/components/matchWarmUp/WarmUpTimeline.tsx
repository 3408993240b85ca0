import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { toTimeOfDay } from '@/domain/calendar';
import { getStepStart, type MatchWarmUpStep } from '@/domain/programme/matchWarmUp';
import { formatMinutes } from '@/utils/format';

interface TimelineRowProps {
  step: MatchWarmUpStep;
  time: string;
  status: 'past' | 'current' | 'upcoming';
}

function TimelineRow({ step, time, status }: TimelineRowProps): ReactElement {
  const { t } = useTranslation('matchWarmUp');
  const tone = ({ past: 'muted', current: 'accent', upcoming: 'default' } as const)[status];
  return (
    <View accessible className="flex-row gap-3 py-3">
      <Text variant="figure" tone={tone} className="min-w-12">
        {time}
      </Text>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong" tone={tone} className="shrink">
            {t(`steps.${step.id}.title`)}
          </Text>
          <Text variant="figureSmall" tone={status === 'current' ? 'accent' : 'muted'}>
            {status === 'current' ? t('now') : formatMinutes(step.seconds / 60)}
          </Text>
        </View>
        {status === 'upcoming' && (
          <Text variant="caption" tone="muted">
            {t(`steps.${step.id}.cue`)}
          </Text>
        )}
      </View>
    </View>
  );
}

function getStatus(stepIndex: number, currentStepIndex: number): TimelineRowProps['status'] {
  if (stepIndex === currentStepIndex) return 'current';
  return stepIndex < currentStepIndex ? 'past' : 'upcoming';
}

interface WarmUpTimelineProps {
  steps: MatchWarmUpStep[];
  /** Without it, each step shows its minutes before kickoff. */
  kickoff?: Date;
  currentStepIndex?: number;
}

export function WarmUpTimeline({
  steps,
  kickoff,
  currentStepIndex = -1,
}: WarmUpTimelineProps): ReactElement {
  const { t } = useTranslation('matchWarmUp');
  const formatStart = (step: MatchWarmUpStep): string =>
    kickoff
      ? toTimeOfDay(getStepStart(step, kickoff))
      : t('minutesBefore', { minutes: step.leadSeconds / 60 });

  return (
    <>
      <SectionLabel>{t('timeline')}</SectionLabel>
      <ListGroup>
        {steps.map((step, stepIndex) => (
          <TimelineRow
            key={step.id}
            step={step}
            time={formatStart(step)}
            status={getStatus(stepIndex, currentStepIndex)}
          />
        ))}
      </ListGroup>
    </>
  );
}
