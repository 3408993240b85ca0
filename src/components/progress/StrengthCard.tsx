import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartPlaceholder } from '@/components/charts/ChartPlaceholder';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { LiftProgress } from '@/domain/progress/buildProgress';
import type { PeriodName } from '@/domain/progress/periods';
import { getExerciseName } from '@/utils/exerciseText';

import { ChangeChip } from './ChangeChip';
import { ChartLegend } from './ChartLegend';
import { OneRmChart } from './OneRmChart';
import { OptionChips } from './OptionChips';
import { PeriodPicker } from './PeriodPicker';

const PERIOD_NAMES: PeriodName[] = ['threeMonths', 'year', 'all'];

function CurrentOneRm({ lift }: { lift: LiftProgress }): ReactElement | null {
  const { t } = useTranslation('progress');
  const { exerciseId, current, seasonChange } = lift;
  if (!current) return null;
  const labelKey = current.source === 'tested' ? 'strength.tested' : 'strength.estimated';
  return (
    <View accessible className="flex-1">
      <Text variant="label">{t(labelKey, { lift: getExerciseName(exerciseId) })}</Text>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="figureHero">{Math.round(current.kg)}</Text>
          <Text variant="figureSmall" tone="muted">
            {t('strength.unit')}
          </Text>
        </View>
        {seasonChange && <ChangeChip percent={seasonChange.changePercent} />}
      </View>
    </View>
  );
}

export function StrengthCard({ lifts }: { lifts: LiftProgress[] }): ReactElement {
  const { t } = useTranslation('progress');
  const router = useRouter();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [periodName, setPeriodName] = useState<PeriodName>('year');
  const lift = lifts.find(({ exerciseId }) => exerciseId === selectedId) ?? lifts[0];

  function openOneRms(): void {
    router.push('/one-rep-maxes');
  }

  if (!lift) {
    return (
      <Card className="gap-3">
        <ChartLegend title={t('strength.title')} entries={[]} />
        <ChartPlaceholder
          icon="barbell-outline"
          message={t('strength.empty')}
          action={{ label: t('strength.enter'), onPress: openOneRms }}
        />
      </Card>
    );
  }

  return (
    <Card className="gap-3">
      {lifts.length > 1 && (
        <OptionChips
          label={t('strength.lift')}
          options={lifts.map(({ exerciseId }) => ({
            value: exerciseId,
            label: getExerciseName(exerciseId),
          }))}
          value={lift.exerciseId}
          onChange={setSelectedId}
        />
      )}
      <View className="-mb-1 flex-row items-center gap-2">
        <CurrentOneRm lift={lift} />
        <IconButton icon="pencil" label={t('strength.edit')} onPress={openOneRms} />
      </View>
      <OneRmChart key={`${lift.exerciseId}:${periodName}`} series={lift} periodName={periodName} />
      <PeriodPicker names={PERIOD_NAMES} value={periodName} onChange={setPeriodName} />
    </Card>
  );
}
