import type { CheckIn, ReadinessColour, ReadinessSignal } from '@/types/records';

import { calculateNormal, getSignalValue, NORMAL_Z_SCORE, READINESS_SIGNALS } from './baseline';
import { calculateMean } from './statistics';
import type { CheckInAnswers } from './types';

const MIN_GREEN_SCORE = -NORMAL_Z_SCORE;
const MIN_AMBER_SCORE = -1.5;

// A phone's jump reading is noisy, so one high reading must not hide poor ratings.
const MIN_JUMP_Z_SCORE = -3;
const MAX_JUMP_Z_SCORE = 1;

type ReadinessAssessment = Pick<CheckIn, 'score' | 'colour' | 'lowSignals'>;

interface SignalScore {
  signal: ReadinessSignal;
  zScore: number;
}

export function getReadinessColour(score: number): ReadinessColour {
  if (score >= MIN_GREEN_SCORE) {
    return 'green';
  }
  return score >= MIN_AMBER_SCORE ? 'amber' : 'red';
}

/** Scores each signal that has both a value in `answers` and a normal in `baseline`. */
function scoreSignals(answers: CheckInAnswers, baseline: CheckIn[]): SignalScore[] {
  return READINESS_SIGNALS.flatMap((signal) => {
    const value = getSignalValue(answers, signal);
    const normal = calculateNormal(baseline, signal);
    if (value === null || normal === null) {
      return [];
    }
    const zScore = (value - normal.mean) / normal.deviation;
    const clampedZScore = Math.min(MAX_JUMP_Z_SCORE, Math.max(MIN_JUMP_Z_SCORE, zScore));
    return [{ signal, zScore: signal === 'jump' ? clampedZScore : zScore }];
  });
}

/** Rounds to six decimals, so that floating-point error cannot move a score across a cut-off. */
function calculateScore(signalScores: SignalScore[]): number {
  return Math.round(calculateMean(signalScores.map(({ zScore }) => zScore)) * 1e6) / 1e6;
}

/** Compares `answers` with `baseline`, the check-ins that `selectBaseline` returns for that day. */
export function assessReadiness(answers: CheckInAnswers, baseline: CheckIn[]): ReadinessAssessment {
  const signalScores = scoreSignals(answers, baseline);
  if (signalScores.length === 0) {
    return { score: null, colour: 'green', lowSignals: [] };
  }

  // A good jump cannot lift a morning that the ratings alone call red.
  const ratingsScore = calculateScore(signalScores.filter(({ signal }) => signal !== 'jump'));
  const combinedScore = calculateScore(signalScores);
  const score =
    getReadinessColour(ratingsScore) === 'red'
      ? Math.min(ratingsScore, combinedScore)
      : combinedScore;

  return {
    score,
    colour: getReadinessColour(score),
    lowSignals: signalScores
      .filter(({ zScore }) => zScore < MIN_GREEN_SCORE)
      .sort((first, second) => first.zScore - second.zScore)
      .map(({ signal }) => signal),
  };
}
