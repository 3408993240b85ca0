import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

export interface DiscardGuard {
  /** True while the player is being asked. */
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Lifts the guard. Call it after a save and before navigating away. */
  allowLeaving: () => void;
}

/** Holds back any navigation that would remove the screen while `isDirty`. Render `DiscardSheet` with the result. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(isDirty && !isLeaving, setBlockedNavigation);

  return {
    isConfirming: blockedNavigation !== null,
    confirmDiscard: () => {
      setIsLeaving(true);
      setBlockedNavigation(null);
      blockedNavigation?.repeat();
    },
    cancelDiscard: () => setBlockedNavigation(null),
    allowLeaving: () => {
      setIsLeaving(true);
      disablePrevention();
    },
  };
}
