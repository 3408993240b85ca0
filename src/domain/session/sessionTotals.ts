import { toCalendarDate } from '@/domain/calendar';
import { findExercise } from '@/domain/programme/catalogue';
import type { Session, SetLog } from '@/types/records';

/** A longer gap between two sets means that the session was left and resumed. */
const MAX_GAP_SECONDS = 30 * 60;

export interface SessionTotals {
  durationSeconds: number;
  setCount: number;
  volumeKg: number;
}

/** Returns the time trained up to `end`, without the gaps in which the session was left. */
export function calculateActiveSeconds(session: Session, sets: SetLog[], end: Date): number {
  const endMs = end.getTime();
  const setTimes = sets.map((set) => Date.parse(set.loggedAt)).filter((time) => time <= endMs);

  let activeSeconds = 0;
  let previousMs = Date.parse(session.startedAt);
  for (const timeMs of [...setTimes.sort((first, second) => first - second), endMs]) {
    const gapSeconds = (timeMs - previousMs) / 1000;
    if (gapSeconds > 0 && gapSeconds <= MAX_GAP_SECONDS) activeSeconds += gapSeconds;
    previousMs = timeMs;
  }
  return Math.floor(activeSeconds);
}

/** Returns the instant of the last logged set, or the start of a session that has none. */
export function findLastActivity(session: Session, sets: SetLog[]): Date {
  const times = [session.startedAt, ...sets.map((set) => set.loggedAt)].map(Date.parse);
  return new Date(Math.max(...times));
}

/** Returns true for a session left on an earlier day, but not for one that is running through midnight. */
export function isAbandoned(session: Session, sets: SetLog[], now: Date): boolean {
  const idleSeconds = (now.getTime() - findLastActivity(session, sets).getTime()) / 1000;
  return session.date < toCalendarDate(now) && idleSeconds > MAX_GAP_SECONDS;
}

function calculateSetVolume({ kg, reps, exerciseId }: SetLog): number {
  const sideCount = findExercise(exerciseId)?.isPerSide ? 2 : 1;
  return (kg ?? 0) * (reps ?? 0) * sideCount;
}

export function calculateSessionTotals(session: Session, sets: SetLog[]): SessionTotals {
  const doneSets = sets.filter((set) => !set.skipped);
  const end = session.finishedAt ? new Date(session.finishedAt) : findLastActivity(session, sets);
  return {
    durationSeconds: calculateActiveSeconds(session, sets, end),
    setCount: doneSets.length,
    volumeKg: Math.round(doneSets.reduce((total, set) => total + calculateSetVolume(set), 0)),
  };
}

/** Rounds to at least 1, for a session whose sets were all logged afterwards. */
export function toWholeMinutes(durationSeconds: number): number {
  return Math.max(1, Math.round(durationSeconds / 60));
}
