import { useTranslation } from 'react-i18next';

import type { Exercise } from '@/domain/programme/types';
import { createExerciseSwap } from '@/domain/progression/applyExerciseSwaps';
import * as edits from '@/domain/session/sessionEdits';
import { showToast } from '@/store/toastStore';
import type { ExerciseSlot, Session, TrainingLocation } from '@/types/records';
import { getExerciseName } from '@/utils/exerciseText';

import { useRecordActions, useRecords } from '@/hooks/store/useRecords';
import type { SessionPlayer } from './useSessionPlayer';

interface SessionEdits {
  addSet(slot: ExerciseSlot): void;
  overrideLoad(slot: ExerciseSlot, overrideKey: string): void;
  swapExercise(slot: ExerciseSlot, replacement: Exercise, options: { isLasting: boolean }): void;
  changeEquipment(equipment: TrainingLocation): void;
  shortenSession(minutes: number): void;
}

/** Returns the player's ways to change a session in progress. */
export function useSessionEdits({ started, selectSlot }: SessionPlayer): SessionEdits {
  const { t } = useTranslation('session');
  const swaps = useRecords('exerciseSwaps');
  const { saveRecord, deleteRecord } = useRecordActions();

  function saveSession(session: Session, message: string): void {
    saveRecord('sessions', session);
    showToast({ message });
  }

  function saveLastingSwap(shownId: string, replacementId: string): void {
    const swap = createExerciseSwap(swaps, shownId, replacementId);
    if (swap.id === swap.replacementId) deleteRecord('exerciseSwaps', swap);
    else saveRecord('exerciseSwaps', swap);
  }

  return {
    addSet(slot) {
      saveRecord('sessions', edits.addSet(started, slot.id));
      showToast({ message: t('set.added'), onUndo: () => saveRecord('sessions', started.session) });
    },
    overrideLoad: (slot, overrideKey) =>
      saveRecord('sessions', edits.overrideLoadTarget(started, slot.id, overrideKey)),
    swapExercise(slot, replacement, { isLasting }) {
      const session = edits.swapExercise(started, slot.id, replacement);
      const name = getExerciseName(replacement.id);
      saveSession(session, t(isLasting ? 'swap.doneLasting' : 'swap.doneToday', { name }));
      selectSlot(
        session.slots.find((candidate) => candidate.exerciseId === replacement.id)?.id ?? null,
      );
      if (isLasting) saveLastingSwap(slot.exerciseId, replacement.id);
    },
    changeEquipment(equipment) {
      saveSession(edits.changeEquipment(started, equipment), t(`options.switched.${equipment}`));
      selectSlot(null);
    },
    shortenSession(minutes) {
      const session = edits.shortenSession(started, minutes);
      saveSession(session, t('options.shortened', { minutes: session.minutes }));
    },
  };
}
