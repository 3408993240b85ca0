import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getStepStart, type MatchWarmUpStep } from '@/domain/programme/matchWarmUp';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { CountdownRing } from './CountdownRing';

interface CurrentStepCardProps {
  step: MatchWarmUpStep;
  steps: MatchWarmUpStep[];
  kickoff: Date;
}

export function CurrentStepCard({ step, steps, kickoff }: CurrentStepCardProps): ReactElement {
  const { t } = useTranslation('matchWarmUp');
  const title = t(`steps.${step.id}.title`);
  useAnnouncement(title);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card variant="accent" className="items-center gap-3">
      <View className="items-center">
        <Text variant="label" tone="accent">
          {t('running.position', { number: steps.indexOf(step) + 1, total: steps.length })}
        </Text>
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
      </View>
      <CountdownRing
        deadlineMs={getStepStart(step, kickoff).getTime() + step.seconds * 1000}
        totalSeconds={step.seconds}
        label={t('running.timeLeft')}
      />
      <Text className="text-center">{t(`steps.${step.id}.cue`)}</Text>
    </Card>
  );
}
