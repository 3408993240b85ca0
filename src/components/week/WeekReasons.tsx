import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ReasonLine } from '@/components/ui/ReasonLine';
import type { WeekPlan } from '@/domain/planning/types';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';

const RULE_ICONS: Record<string, IconName> = {
  'planning.bigGame': 'star',
  'planning.twoGameWeek': 'american-football',
  'planning.break': 'home',
  'planning.ramp': 'trending-up',
};

export function WeekReasons({ week }: { week: WeekPlan }): ReactElement | null {
  const { t } = useTranslation('week');
  const { overrideWeek } = useUndoablePlanActions();
  const { resetWeekOverrides } = usePlanActions();
  if (week.reasons.length === 0 && week.overrides.length === 0) return null;

  return (
    <View>
      {week.reasons.map((reason, index) => (
        <ReasonLine
          key={index}
          reason={reason}
          variant="plain"
          icon={RULE_ICONS[reason.ruleId] ?? 'information-circle'}
          onOverride={(overrideKey) => overrideWeek(week.weekStart, overrideKey)}
        />
      ))}
      {week.overrides.length > 0 && (
        <Notice
          message={t('overrides.message')}
          action={{
            label: t('overrides.restore'),
            onPress: () => resetWeekOverrides(week.weekStart),
          }}
        />
      )}
    </View>
  );
}
