import { getMonth } from '@/domain/calendar';
import type { Session, SetLog } from '@/types/records';

export interface SessionWithSets {
  session: Session;
  sets: SetLog[];
}

export interface HistoryMonth {
  /** `YYYY-MM`. */
  month: string;
  sessions: SessionWithSets[];
}

function compareNewestFirst(first: Session, second: Session): number {
  return Date.parse(second.startedAt) - Date.parse(first.startedAt);
}

/** Returns the unfinished sessions, newest first. Two phones can each have started one. */
export function listUnfinishedSessions(sessions: Session[]): Session[] {
  return sessions.filter((session) => session.finishedAt === null).sort(compareNewestFirst);
}

/** Pairs each of `sessions` with its own among `sets`, in one pass over them. */
export function attachSets(sessions: Session[], sets: SetLog[]): SessionWithSets[] {
  const setsBySession = new Map<string, SetLog[]>(sessions.map(({ id }) => [id, []]));
  for (const set of sets) setsBySession.get(set.sessionId)?.push(set);
  return sessions.map((session) => ({ session, sets: setsBySession.get(session.id) ?? [] }));
}

/** Returns the sessions that are finished or hold a set, by month, newest first. */
export function groupHistoryByMonth(sessions: Session[], sets: SetLog[]): HistoryMonth[] {
  const months = new Map<string, HistoryMonth>();
  const newestFirst = [...sessions].sort(compareNewestFirst);
  for (const { session, sets: sessionSets } of attachSets(newestFirst, sets)) {
    if (session.finishedAt === null && sessionSets.length === 0) continue;

    const month = getMonth(session.date);
    const group = months.get(month) ?? { month, sessions: [] };
    group.sessions.push({ session, sets: sessionSets });
    months.set(month, group);
  }
  return [...months.values()];
}
