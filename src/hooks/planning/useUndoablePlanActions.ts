import { useTranslation } from 'react-i18next';

import type { PlannedSession } from '@/domain/planning/types';
import { showToast } from '@/store/toastStore';
import type { CalendarDate } from '@/types/records';
import { getSessionTitle } from '@/utils/sessionText';

import { usePlanActions } from './usePlanActions';

interface UndoablePlanActions {
  moveSession(session: PlannedSession, date: CalendarDate): void;
  skipSession(session: PlannedSession): void;
  resetSession(session: PlannedSession): void;
  addPrehab(weekStart: CalendarDate, date: CalendarDate): void;
  removePrehab(session: PlannedSession): void;
  overrideSession(session: PlannedSession, overrideKey: string): void;
  overrideWeek(weekStart: CalendarDate, overrideKey: string): void;
}

/** Returns the plan actions that confirm themselves in a toast with Undo. */
export function useUndoablePlanActions(): UndoablePlanActions {
  const { t } = useTranslation('week');
  const actions = usePlanActions();
  const getName = ({ template }: PlannedSession) => getSessionTitle(template);

  return {
    moveSession: (session, date) =>
      showToast({
        message: t('move.moved', { name: getName(session), date }),
        onUndo: actions.moveSession(session, date),
      }),
    skipSession: (session) =>
      showToast({
        message: t('skip.done', { name: getName(session) }),
        onUndo: actions.skipSession(session),
      }),
    resetSession: (session) =>
      showToast({ message: t('preview.resetDone'), onUndo: actions.resetSession(session) }),
    addPrehab: (weekStart, date) =>
      showToast({
        message: t('prehab.added', { date }),
        onUndo: actions.addPrehab(weekStart, date),
      }),
    removePrehab: (session) =>
      showToast({ message: t('prehab.removed'), onUndo: actions.resetSession(session) }),
    overrideSession: (session, overrideKey) =>
      showToast({
        message: t('overrides.applied'),
        onUndo: actions.overrideSession(session, overrideKey),
      }),
    overrideWeek: (weekStart, overrideKey) =>
      showToast({
        message: t('overrides.applied'),
        onUndo: actions.overrideWeek(weekStart, overrideKey),
      }),
  };
}
