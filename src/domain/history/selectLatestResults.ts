import type { Session, SetLog } from '@/types/records';

export interface TrainingHistory {
  sessions: Session[];
  sets: SetLog[];
}

/**
 * Returns the part of `history` that later targets depend on: for each exercise and session
 * template, the latest session in which it was performed, with that exercise's sets.
 */
export function selectLatestResults(history: TrainingHistory): TrainingHistory {
  const sessionsById = new Map(history.sessions.map((session) => [session.id, session]));
  const latestResults = new Map<string, { session: Session; sets: SetLog[] }>();

  for (const set of history.sets) {
    const session = sessionsById.get(set.sessionId);
    if (session === undefined || set.skipped) continue;
    const key = `${set.exerciseId}:${session.template}`;
    const latest = latestResults.get(key);
    if (latest?.session === session) {
      latest.sets.push(set);
    } else if (latest === undefined || session.startedAt > latest.session.startedAt) {
      latestResults.set(key, { session, sets: [set] });
    }
  }

  const results = [...latestResults.values()];
  return {
    sessions: [...new Set(results.map((result) => result.session))],
    sets: results.flatMap((result) => result.sets),
  };
}
