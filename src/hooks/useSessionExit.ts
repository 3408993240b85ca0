import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { playHaptic } from '@/services/haptics';

import { useGoBack } from './useGoBack';
import { useSessionLifecycle } from './useSessionLifecycle';

/** Returns the two ways out of the session screen. Its route shows the summary once the session is finished. */
export function useSessionExit(started: SessionWithSets): { finish(): void; discard(): void } {
  const goBack = useGoBack();
  const { finishSession, deleteSession } = useSessionLifecycle();
  return {
    finish() {
      playHaptic('success');
      finishSession(started);
    },
    discard() {
      goBack();
      deleteSession(started);
    },
  };
}
