import { useTranslation } from 'react-i18next';

import { NO_SET_VALUES, type SetValues } from '@/domain/session/setEntry';
import type { SetPosition } from '@/domain/session/setOrder';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toastStore';
import type { Session, SetLog } from '@/types/records';
import { createId } from '@/utils/createId';

import { useRecordActions } from '@/hooks/store/useRecords';

export type SetResult = SetValues & { rpe: number };

interface SetLogActions {
  /** Logs the set at `position`, or corrects the log that it has. A null `result` skips the set. */
  saveSet(position: SetPosition, result: SetResult | null): SetLog;
  deleteSet(set: SetLog): void;
}

export function useSetLogs(session: Session): SetLogActions {
  const { t } = useTranslation('session');
  const { clock } = useServices();
  const { saveRecord, deleteRecord } = useRecordActions();

  return {
    saveSet({ slot, setNumber, log }, result) {
      const set: SetLog = {
        id: log?.id ?? createId(),
        sessionId: session.id,
        slotId: slot.id,
        exerciseId: slot.exerciseId,
        date: session.date,
        setNumber,
        skipped: result === null,
        ...(result ?? { ...NO_SET_VALUES, rpe: null }),
        loggedAt: log?.loggedAt ?? session.finishedAt ?? clock.now().toISOString(),
      };
      saveRecord('sets', set);
      return set;
    },
    deleteSet(set) {
      deleteRecord('sets', set);
      showToast({ message: t('set.deleted'), onUndo: () => saveRecord('sets', set) });
    },
  };
}
