import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { playHaptic } from '@/services/haptics';

import { useGoBack } from '@/hooks/ui/useGoBack';
import { useSessionLifecycle } from './useSessionLifecycle';

interface SessionExit {
  /** The session's route then redirects to its summary. */
  finishSession(): void;
  discardSession(): void;
}

/** Returns the two ways to end the session that a screen shows. */
export function useSessionExit(started: SessionWithSets): SessionExit {
  const goBack = useGoBack();
  const lifecycle = useSessionLifecycle();
  return {
    finishSession() {
      playHaptic('success');
      lifecycle.finishSession(started);
    },
    discardSession() {
      goBack();
      lifecycle.deleteSession(started);
    },
  };
}
