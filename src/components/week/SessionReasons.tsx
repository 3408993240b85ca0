import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonLine } from '@/components/ui/ReasonLine';
import type { PlannedSession } from '@/domain/planning/types';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import { useRedDay } from '@/hooks/planning/useRedDay';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useToday } from '@/hooks/time/useToday';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';
import type { Reason } from '@/types/records';

interface SessionReasonsProps {
  session: PlannedSession;
  reasons?: Reason[];
}

/** One line for each change to `session`, each with the tap that reverses it. */
export function SessionReasons({
  session,
  reasons = session.reasons,
}: SessionReasonsProps): ReactElement {
  const { t } = useTranslation(['today', 'ui', 'common']);
  const isToday = session.date === useToday();
  const { recoveryOffer } = useSafetyStatus();
  const { setRecovery } = usePlanActions();
  const { overrideSession } = useUndoablePlanActions();
  const { isRed, restoreSession } = useRedDay();

  const leaveRecovery =
    isRed && isToday
      ? { label: t('ui:reason.override'), onPress: () => restoreSession(session) }
      : { label: t('common:actions.undo'), onPress: () => setRecovery(session, false) };

  return (
    <>
      {recoveryOffer && isToday && session.type !== 'recovery' && (
        <ReasonLine
          reason={recoveryOffer}
          action={{ label: t('session.useRecovery'), onPress: () => setRecovery(session, true) }}
        />
      )}
      {reasons.map((reason, index) => (
        <ReasonLine
          key={index}
          reason={reason}
          action={reason.code === 'planning.recoveryVersion' ? leaveRecovery : undefined}
          onOverride={(overrideKey) => overrideSession(session, overrideKey)}
        />
      ))}
    </>
  );
}
