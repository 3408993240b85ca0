import type { WarmUpStep } from '@/domain/programme/types';
import { getSessionWarmUp, sumStepSeconds } from '@/domain/programme/warmUp';
import { calculateRemainingSeconds } from '@/domain/session/countdown';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { useServices } from '@/services/ServicesContext';

import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useSessionValue } from './useSessionValue';

type WarmUpState =
  | { status: 'running'; deadlineMs: number }
  | { status: 'paused'; remainingSeconds: number }
  | { status: 'done' };

export interface WarmUpTimer {
  steps: WarmUpStep[];
  state: WarmUpState;
  /** True until the warm-up is finished or skipped, or a set is logged on any phone. */
  isPending: boolean;
  hasStarted: boolean;
  resumeWarmUp(): void;
  pauseWarmUp(): void;
  /** Jumps to the point with `remainingSeconds` to go, running or paused as before. */
  seekWarmUp(remainingSeconds: number): void;
  finishWarmUp(): void;
}

/** Returns the timer of a session's warm-up, which starts paused and leaves out painful areas. */
export function useWarmUpTimer({ session, sets }: SessionWithSets): WarmUpTimer {
  const { clock } = useServices();
  const [storedState, setState] = useSessionValue<WarmUpState>(session.id, 'warmUp');
  const avoidedAreas = useSafetyStatus().painRestrictions.map(({ area }) => area);
  const steps = getSessionWarmUp(session.template, avoidedAreas);
  const state = storedState ?? { status: 'paused', remainingSeconds: sumStepSeconds(steps) };

  function startCountdown(remainingSeconds: number): void {
    setState({ status: 'running', deadlineMs: clock.now().getTime() + remainingSeconds * 1000 });
  }

  return {
    steps,
    state,
    isPending: state.status !== 'done' && steps.length > 0 && sets.length === 0,
    hasStarted: storedState !== null,
    resumeWarmUp() {
      if (state.status === 'paused') startCountdown(state.remainingSeconds);
    },
    pauseWarmUp() {
      if (state.status !== 'running') return;
      const remainingSeconds = calculateRemainingSeconds(state.deadlineMs, clock.now());
      setState(remainingSeconds > 0 ? { status: 'paused', remainingSeconds } : { status: 'done' });
    },
    seekWarmUp(remainingSeconds) {
      if (remainingSeconds <= 0) setState({ status: 'done' });
      else if (state.status === 'running') startCountdown(remainingSeconds);
      else setState({ status: 'paused', remainingSeconds });
    },
    finishWarmUp: () => setState({ status: 'done' }),
  };
}
