import { useEffect, useEffectEvent, useState } from 'react';

import { measureJump, type JumpMeasurement } from '@/services/measureJump';
import { useServices } from '@/services/ServicesContext';

import { useCue } from '@/hooks/ui/useCue';

export const JUMP_COUNT = 3;
/** Long enough to bring the phone to the chest before "still" is measured. */
const COUNTDOWN_MS = 3000;
const PAUSE_BETWEEN_JUMPS_MS = 1200;

type JumpFailure = 'noJump' | 'notStill' | 'outOfRange';
export type JumpPhase = 'idle' | 'countdown' | 'settling' | 'ready' | 'counted' | JumpFailure;
type JumpSkipReason = 'skipped' | 'denied' | 'unavailable' | 'tooSlow';

export interface JumpOutcome {
  jumpsCm: number[];
  /** Explains an empty `jumpsCm`. */
  skipReason: JumpSkipReason;
}

export interface JumpTest {
  phase: JumpPhase;
  jumpsCm: number[];
  isRunning: boolean;
  startJumps: () => void;
  stopJumps: () => void;
  /** Ends the test with the jumps counted so far. */
  finishJumps: () => void;
}

/** Runs the guided jumps. The phone is at the player's chest, so each phase has its own cue. */
export function useJumpTest(onFinish: (outcome: JumpOutcome) => void): JumpTest {
  const { motionSensor } = useServices();
  const playCue = useCue();
  const [phase, setPhase] = useState<JumpPhase>('idle');
  const [jumpsCm, setJumpsCm] = useState<number[]>([]);
  const isMeasuring = phase === 'settling' || phase === 'ready';
  const isWaiting = phase === 'countdown' || phase === 'counted';

  function finishTest(skipReason: JumpSkipReason): void {
    onFinish({ jumpsCm, skipReason });
  }

  async function startTest(): Promise<void> {
    const access = await motionSensor.requestAccess().catch(() => 'unavailable' as const);
    if (access === 'granted') setPhase('countdown');
    else finishTest(access);
  }

  const handleWaitEnd = useEffectEvent(() => {
    if (jumpsCm.length === JUMP_COUNT) return finishTest('skipped');
    playCue('stepChange');
    setPhase('settling');
  });

  const handleReady = useEffectEvent(() => {
    playCue('timerEnd');
    setPhase('ready');
  });

  const handleResult = useEffectEvent((measurement: JumpMeasurement) => {
    playCue(measurement.kind === 'jump' ? 'accepted' : 'rejected');
    if (measurement.kind === 'jump') {
      setJumpsCm([...jumpsCm, measurement.heightCm]);
      setPhase('counted');
    } else if (measurement.kind === 'tooSlow' || measurement.kind === 'unavailable') {
      finishTest(measurement.kind);
    } else {
      setPhase(measurement.kind);
    }
  });

  useEffect(() => {
    if (!isWaiting) return;
    const delayMs = phase === 'countdown' ? COUNTDOWN_MS : PAUSE_BETWEEN_JUMPS_MS;
    const timer = setTimeout(() => handleWaitEnd(), delayMs);
    return () => clearTimeout(timer);
  }, [isWaiting, phase]);

  useEffect(() => {
    if (!isMeasuring) return;
    return measureJump(motionSensor, {
      onReady: () => handleReady(),
      onResult: (measurement) => handleResult(measurement),
    });
  }, [isMeasuring, motionSensor]);

  return {
    phase,
    jumpsCm,
    isRunning: isWaiting || isMeasuring,
    startJumps: () => void startTest(),
    stopJumps: () => (jumpsCm.length === JUMP_COUNT ? finishTest('skipped') : setPhase('idle')),
    finishJumps: () => finishTest('skipped'),
  };
}
