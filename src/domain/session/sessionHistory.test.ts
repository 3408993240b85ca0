import { createSession, createSetLog } from '@test/factories/records';

import { groupHistoryByMonth } from './sessionHistory';

test('groups sessions by month, newest first', () => {
  const sessions = ['2026-09-28', '2026-10-12', '2026-10-05'].map((date) =>
    createSession({ date }),
  );

  const months = groupHistoryByMonth(sessions, []);

  expect(months.map((month) => month.sessions.map(({ session }) => session.date))).toEqual([
    ['2026-10-12', '2026-10-05'],
    ['2026-09-28'],
  ]);
});

test('lists an unfinished session only if it holds a set', () => {
  const withSet = createSession({ finishedAt: null });
  const set = createSetLog({ sessionId: withSet.id });

  expect(groupHistoryByMonth([withSet, createSession({ finishedAt: null })], [set])).toEqual([
    { month: '2026-10', sessions: [{ session: withSet, sets: [set] }] },
  ]);
});
