import {
  calculateNormal,
  getNormalBand,
  getSignalValue,
  NORMAL_Z_SCORE,
  selectBaseline,
  type NormalBand,
} from '@/domain/readiness/baseline';
import type { CalendarDate, CheckIn, ReadinessColour, ReadinessSignal } from '@/types/records';

export type ReadinessMetric = 'score' | ReadinessSignal;

export interface ReadinessPoint {
  date: CalendarDate;
  value: number;
  /** The colour of that day's check-in. */
  colour: ReadinessColour;
}

export interface ReadinessTrend {
  /** Oldest first. */
  points: ReadinessPoint[];
  /** The player's current normal; null while it is building. */
  band: NormalBand | null;
}

function listPoints(checkIns: CheckIn[], metric: ReadinessMetric): ReadinessPoint[] {
  const points: ReadinessPoint[] = [];
  for (const checkIn of checkIns) {
    const value = metric === 'score' ? checkIn.score : getSignalValue(checkIn, metric);
    if (value !== null) points.push({ date: checkIn.date, value, colour: checkIn.colour });
  }
  return points;
}

export function buildReadinessTrends(
  checkIns: CheckIn[],
  today: CalendarDate,
): Record<ReadinessMetric, ReadinessTrend> {
  const sortedCheckIns = checkIns
    .filter(({ date }) => date <= today)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
  const baseline = selectBaseline(sortedCheckIns, today);

  function buildSignalTrend(signal: ReadinessSignal): ReadinessTrend {
    const normal = calculateNormal(baseline, signal);
    return { points: listPoints(sortedCheckIns, signal), band: normal && getNormalBand(normal) };
  }

  return {
    score: {
      points: listPoints(sortedCheckIns, 'score'),
      band: { low: -NORMAL_Z_SCORE, high: NORMAL_Z_SCORE },
    },
    sleep: buildSignalTrend('sleep'),
    soreness: buildSignalTrend('soreness'),
    energy: buildSignalTrend('energy'),
    mood: buildSignalTrend('mood'),
    jump: buildSignalTrend('jump'),
  };
}
