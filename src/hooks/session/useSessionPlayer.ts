import { useTranslation } from 'react-i18next';

import { needsSearchSet } from '@/domain/progression/firstLoad';
import { addSet } from '@/domain/session/sessionEdits';
import {
  findNextPosition,
  getRestSeconds,
  isSetOpen,
  listPositions,
  type SetPosition,
} from '@/domain/session/setOrder';
import { playHaptic } from '@/services/haptics';
import type { ExerciseSlot, Session } from '@/types/records';
import { getExerciseName } from '@/utils/exerciseText';

import { useRecordActions } from '@/hooks/store/useRecords';
import { useSessionTimer } from './useSessionTimer';
import { useSessionValue } from './useSessionValue';
import { useSetLogs, type SetResult } from './useSetLogs';
import { useStartedSession, type RestrictedSession } from './useStartedSession';

export interface SessionPlayer extends RestrictedSession {
  /** The exercise on screen. Null when no set is left and the player has chosen none. */
  slot: ExerciseSlot | null;
  /** The first open set of `slot`. */
  currentPosition: SetPosition | null;
  /** The first open set of the session. */
  firstOpenPosition: SetPosition | null;
  /** False for a slot that only a pain restriction has put in the session so far. */
  isSlotStored(slot: ExerciseSlot): boolean;
  selectSlot(slotId: string | null): void;
  /** Logs the set, starts the rest and opens the next set. A null `result` skips it. */
  completeSet(position: SetPosition, result: SetResult | null): void;
}

export function useSessionPlayer(storedSession: Session): SessionPlayer {
  const { t } = useTranslation('session');
  const restricted = useStartedSession(storedSession);
  const { session, sets } = restricted.started;
  const { saveRecord } = useRecordActions();
  const { saveSet } = useSetLogs(session);
  const { startTimer, stopTimer } = useSessionTimer();
  const [selectedSlotId, selectSlot] = useSessionValue<string>(session.id, 'selectedSlotId');

  const openPositions = listPositions(session.slots, sets).filter(isSetOpen);
  const firstOpenPosition = openPositions[0] ?? null;
  const slot =
    session.slots.find(({ id }) => id === selectedSlotId) ?? firstOpenPosition?.slot ?? null;

  function isSlotStored({ id, exerciseId }: ExerciseSlot): boolean {
    return storedSession.slots.some(
      (stored) => stored.id === id && stored.exerciseId === exerciseId,
    );
  }

  function startRest(totalSeconds: number, next: SetPosition): void {
    const notificationBody = t('timer.nextSet', {
      name: getExerciseName(next.slot.exerciseId),
      setNumber: next.setNumber,
    });
    startTimer({
      sessionId: session.id,
      kind: 'rest',
      totalSeconds,
      slotId: next.slot.id,
      notificationBody,
    });
  }

  function completeSet(position: SetPosition, result: SetResult | null): void {
    const set = saveSet(position, result);
    const nextSession = needsSearchSet(position.slot, set)
      ? addSet(restricted.started, position.slot.id)
      : session;
    if (nextSession !== session || !isSlotStored(position.slot))
      saveRecord('sessions', nextSession);

    const next = findNextPosition(nextSession.slots, [...sets, set], position);
    selectSlot(next?.slot.id ?? null);

    const restSeconds = result ? getRestSeconds(position, next) : 0;
    if (next && restSeconds > 0) startRest(restSeconds, next);
    else stopTimer();
    playHaptic(result ? 'success' : 'tap');
  }

  return {
    ...restricted,
    slot,
    currentPosition: openPositions.find((position) => position.slot === slot) ?? null,
    firstOpenPosition,
    isSlotStored,
    selectSlot,
    completeSet,
  };
}
