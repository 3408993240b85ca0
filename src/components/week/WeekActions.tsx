import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { NEW_PREHAB } from '@/domain/planning/moves';
import type { WeekPlan } from '@/domain/planning/types';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';

import { DayPickerSheet } from './DayPickerSheet';

interface WeekActionsProps {
  week: WeekPlan;
  canAddPrehab: boolean;
}

export function WeekActions({ week, canAddPrehab }: WeekActionsProps): ReactElement {
  const { t } = useTranslation('week');
  const router = useRouter();
  const { addPrehab } = useUndoablePlanActions();
  const [isAddingPrehab, setIsAddingPrehab] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-2">
      {canAddPrehab && (
        <Button
          label={t('prehab.action')}
          icon="add"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setIsAddingPrehab(true)}
        />
      )}
      <Button
        label={t('seasonView')}
        icon="stats-chart"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => router.push('/season')}
      />
      {isAddingPrehab && (
        <DayPickerSheet
          week={week}
          subject={NEW_PREHAB}
          title={t('prehab.action')}
          label={t('prehab.label')}
          onSelect={(date) => addPrehab(week.weekStart, date)}
          onClose={() => setIsAddingPrehab(false)}
        />
      )}
    </View>
  );
}
