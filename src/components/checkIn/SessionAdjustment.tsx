import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SlotSummaryLine } from '@/components/programme/SlotSummaryLine';
import { Notice } from '@/components/ui/Notice';
import { SessionReasons } from '@/components/week/SessionReasons';
import type { PlannedSession } from '@/domain/planning/types';
import { READINESS_OVERRIDE_KEY } from '@/domain/readiness/reasons';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useRecordActions } from '@/hooks/store/useRecords';
import type { CheckIn } from '@/types/records';

interface SessionAdjustmentProps {
  session: PlannedSession;
  checkIn: CheckIn;
}

/** What the check-in changed in a session that has not started, with the way to undo it. */
export function SessionAdjustment({ session, checkIn }: SessionAdjustmentProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const { saveRecord } = useRecordActions();
  const isPlanOpen = usePlanAccess() === 'open';
  const reasons = session.reasons.filter(
    ({ code, overrideKey }) =>
      overrideKey === READINESS_OVERRIDE_KEY || code === 'planning.recoveryVersion',
  );
  const adjustableSlots = session.slots.filter(
    ({ protectedCategory }) => protectedCategory === null,
  );

  return (
    <>
      <SessionReasons session={session} reasons={reasons} />
      {isPlanOpen && checkIn.colour === 'amber' && session.type !== 'recovery' && (
        <View className="gap-1.5">
          {adjustableSlots.map((slot) => (
            <SlotSummaryLine key={slot.id} slot={slot} accessible />
          ))}
        </View>
      )}

      {checkIn.overridden && (
        <Notice
          message={t('advice.overridden')}
          action={{
            label: t('advice.undoOverride'),
            onPress: () => saveRecord('checkIns', { ...checkIn, overridden: false }),
          }}
        />
      )}
    </>
  );
}
