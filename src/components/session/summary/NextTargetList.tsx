import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { overrideNextTarget } from '@/domain/session/nextTargets';
import { useRecordActions } from '@/hooks/store/useRecords';
import { showToast } from '@/store/toastStore';
import type { ExerciseSlot, Session } from '@/types/records';
import { getExerciseName } from '@/utils/exerciseText';
import { formatKg } from '@/utils/format';

interface NextTargetListProps {
  session: Session;
  targets: ExerciseSlot[];
}

/** Each lift's next load, with its reason and Override. */
export function NextTargetList({ session, targets }: NextTargetListProps): ReactElement | null {
  const { t } = useTranslation(['session', 'week']);
  const { saveRecord } = useRecordActions();

  function overrideTarget(slotId: string, overrideKey: string): void {
    saveRecord('sessions', overrideNextTarget(session, slotId, overrideKey));
    showToast({
      message: t('week:overrides.applied'),
      onUndo: () => saveRecord('sessions', session),
    });
  }

  if (targets.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('summary.nextTime')}</SectionLabel>
      <ListGroup>
        {targets.map(({ id, exerciseId, targetKg, reasons }) => (
          <View key={id} className="pt-3">
            <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
              <Text variant="bodyStrong" className="shrink">
                {getExerciseName(exerciseId)}
              </Text>
              <Text variant="figureMedium">{formatKg(targetKg ?? 0)}</Text>
            </View>
            {reasons.map((reason) => (
              <ReasonLine
                key={reason.code}
                reason={reason}
                variant="plain"
                onOverride={(overrideKey) => overrideTarget(id, overrideKey)}
              />
            ))}
          </View>
        ))}
      </ListGroup>
    </>
  );
}
