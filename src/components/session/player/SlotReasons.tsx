import type { ReactElement } from 'react';

import { ReasonLine } from '@/components/ui/ReasonLine';
import { isProgressionReason } from '@/domain/progression/reasons';
import { useSessionEdits } from '@/hooks/session/useSessionEdits';
import type { SessionPlayer } from '@/hooks/session/useSessionPlayer';
import type { ExerciseSlot, Reason } from '@/types/records';

interface SlotReasonsProps {
  player: SessionPlayer;
  slot: ExerciseSlot;
}

/**
 * Why the slot is as it is. A load can be overridden until its first set, and so can a pain swap
 * made since the session started. The plan's other changes were settled when it started.
 */
export function SlotReasons({ player, slot }: SlotReasonsProps): ReactElement {
  const { overrideLoad } = useSessionEdits(player);
  const hasSets = player.started.sets.some((set) => set.slotId === slot.id);

  function getOverrideHandler(reason: Reason): ((overrideKey: string) => void) | undefined {
    if (hasSets) return undefined;
    if (isProgressionReason(reason)) return (overrideKey) => overrideLoad(slot, overrideKey);
    return player.isSlotStored(slot) ? undefined : player.overridePain;
  }

  return (
    <>
      {slot.reasons.map((reason) => (
        <ReasonLine key={reason.code} reason={reason} onOverride={getOverrideHandler(reason)} />
      ))}
    </>
  );
}
