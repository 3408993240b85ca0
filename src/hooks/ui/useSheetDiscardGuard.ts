import { useState } from 'react';

import type { DiscardGuard } from './useDiscardGuard';

interface SheetDiscardGuard {
  /** For `DiscardSheet`. Hide the form's own sheet while it is asking: iOS shows one modal at a time. */
  guard: DiscardGuard;
  requestClose(): void;
}

/** Asks before a sheet with a changed form closes. */
export function useSheetDiscardGuard(isDirty: boolean, onClose: () => void): SheetDiscardGuard {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = (): void => setIsConfirming(false);
  return {
    guard: {
      isConfirming,
      confirmDiscard: onClose,
      cancelDiscard: closeConfirmation,
      allowLeaving: closeConfirmation,
    },
    requestClose: () => (isDirty ? setIsConfirming(true) : onClose()),
  };
}
