import { addDays, getWeekday, getWeekStart } from '@/domain/calendar';
import { completeCheckIn } from '@/domain/readiness/completeCheckIn';
import type { CalendarDate, CheckIn, Session, SetLog, WeekSummary } from '@/types/records';

import { createSession, createSetLog, createSlot, TODAY } from './records';

const STARTING_LOADS = {
  backSquat: 90,
  benchPress: 70,
  trapBarDeadlift: 120,
  barbellRow: 60,
  overheadPress: 40,
};
const RATING_CYCLE = [4, 3, 4, 4, 3, 3, 4, 5, 3, 4, 3];

/** Returns a scored check-in for each of the `dayCount` days before `TODAY`, lower after each Saturday. */
function createVariedCheckIns(dayCount: number): CheckIn[] {
  const history: CheckIn[] = [];
  for (let index = 0; index < dayCount; index += 1) {
    const date = addDays(TODAY, index - dayCount);
    const fatigue = getWeekday(date) === 6 ? 1 + (index % 2) : 0;
    const getRating = (offset: number) =>
      RATING_CYCLE[(index * 3 + offset) % RATING_CYCLE.length] - fatigue;
    const answers = {
      sleep: getRating(0),
      soreness: getRating(2),
      energy: getRating(5),
      mood: getRating(7),
      jumpsCm: [31 + getRating(1) - fatigue + (index % 5) / 4],
    };
    history.push(completeCheckIn({ answers, history, date, now: new Date(`${date}T06:30:00Z`) }));
  }
  return history;
}

function createLiftSession(
  date: CalendarDate,
  loadFactor: number,
): { session: Session; sets: SetLog[] } {
  const slots = Object.entries(STARTING_LOADS).map(([exerciseId, kg]) =>
    createSlot({ id: exerciseId, exerciseId, targetKg: Math.round((kg * loadFactor) / 2.5) * 2.5 }),
  );
  const session = createSession({
    date,
    slots,
    planKey: `${getWeekStart(date)}:strength:${getWeekday(date)}`,
  });
  const sets = slots.map(({ id, exerciseId, targetKg }) =>
    createSetLog({ sessionId: session.id, slotId: id, exerciseId, date, kg: targetKg }),
  );
  return { session, sets };
}

/** Returns `weekCount` weeks of records before `TODAY`. Every fifth Thursday's session is missed. */
export function createProgressRecords(weekCount: number) {
  const weekSummaries: WeekSummary[] = Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(TODAY, 7 * (index - weekCount));
    const sessions = [0, 3].map((weekday) => ({
      key: `${weekStart}:strength:${weekday}`,
      type: 'strength' as const,
      date: addDays(weekStart, weekday),
    }));
    return { id: weekStart, weekStart, sessions, matchDates: [], changes: [] };
  });
  const trainings = weekSummaries
    .flatMap(({ sessions }) => sessions)
    .filter((_, index) => index % 10 !== 5)
    .map(({ date }, index, all) =>
      createLiftSession(date, 1 + (0.2 * index) / all.length + 0.015 * Math.sin(index)),
    );

  return {
    weekSummaries,
    sessions: trainings.map(({ session }) => session),
    sets: trainings.flatMap(({ sets }) => sets),
    checkIns: createVariedCheckIns(7 * weekCount),
  };
}
