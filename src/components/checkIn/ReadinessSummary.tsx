import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import { MIN_BASELINE_COUNT } from '@/domain/readiness/baseline';
import { compareSignals } from '@/domain/readiness/compareSignals';
import type { CheckIn } from '@/types/records';

import { READINESS_STYLES } from './readinessStyles';
import { SignalRow } from './SignalRow';

const CARD_VARIANTS = { green: 'default', amber: 'warning', red: 'danger' } as const;

function BaselineProgress({ checkInCount }: { checkInCount: number }): ReactElement {
  const { t } = useTranslation('checkIn');
  const counts = { checkInCount, requiredCount: MIN_BASELINE_COUNT };
  const isComplete = checkInCount >= MIN_BASELINE_COUNT;
  return (
    <View className="gap-2">
      <SegmentedProgress
        label={t('result.building')}
        fractions={Array.from({ length: MIN_BASELINE_COUNT }, (_, index) =>
          index < checkInCount ? 1 : 0,
        )}
      />
      <Text variant="caption" tone="muted">
        {isComplete ? t('result.buildingComplete', counts) : t('result.buildingCount', counts)}
      </Text>
    </View>
  );
}

interface ReadinessSummaryProps {
  checkIn: CheckIn;
  baseline: CheckIn[];
}

/** The day's colour, what caused it, and each signal against the player's normal. */
export function ReadinessSummary({ checkIn, baseline }: ReadinessSummaryProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const { tone, icon } = READINESS_STYLES[checkIn.colour];
  const isBuilding = checkIn.score === null;

  function getExplanation(): string {
    if (isBuilding) return t('result.building');
    const names = checkIn.lowSignals.map((signal) => t(`signals.${signal}`).toLowerCase());
    return names.length > 0 ? t('result.low', { signals: names.join(', ') }) : t('result.normal');
  }

  return (
    <Card variant={CARD_VARIANTS[checkIn.colour]} className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <IconBadge icon={icon} tone={tone} size="large" />
        <View className="flex-1">
          <Text variant="title" tone={tone} role="heading">
            {t(`colours.${checkIn.colour}`)}
          </Text>
          <Text>{getExplanation()}</Text>
        </View>
      </View>
      {isBuilding && <BaselineProgress checkInCount={baseline.length + 1} />}
      <View className="gap-2 border-t border-border pt-3">
        {compareSignals(checkIn, baseline).map((comparison) => (
          <SignalRow key={comparison.signal} {...comparison} />
        ))}
      </View>
    </Card>
  );
}
