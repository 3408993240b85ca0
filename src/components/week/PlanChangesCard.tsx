import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { isFixtureChange } from '@/domain/planning/weekSummaries';
import { useReasonText } from '@/hooks/ui/useReasonText';
import { useRecord, useRecordActions } from '@/hooks/store/useRecords';
import type { CalendarDate } from '@/types/records';

/** Says what a change of fixtures moved in the week of `weekStart`, until the player dismisses it. */
export function PlanChangesCard({ weekStart }: { weekStart: CalendarDate }): ReactElement | null {
  const { t } = useTranslation('week');
  const summary = useRecord('weekSummaries', weekStart);
  const { saveRecord } = useRecordActions();
  const getReasonText = useReasonText();
  if (!summary || summary.changes.length === 0) return null;

  const sessionChanges = summary.changes.filter((change) => !isFixtureChange(change));
  return (
    <Card padding="none" className="gap-1.5 px-4 pb-3.5">
      <View className="-mb-1.5 flex-row items-center gap-2">
        <Icon name="swap-horizontal" size={16} tone="accent" />
        <Text variant="label" tone="accent" role="heading" className="flex-1">
          {t('changes.title')}
        </Text>
        <TextButton
          label={t('changes.dismiss')}
          size="small"
          onPress={() => saveRecord('weekSummaries', { ...summary, changes: [] })}
        />
      </View>
      {summary.changes.filter(isFixtureChange).map((change) => (
        <ReasonLine key={getReasonText(change)} reason={change} />
      ))}
      <Text variant="caption" tone="muted">
        {sessionChanges.map(getReasonText).join(' ')}
      </Text>
    </Card>
  );
}
