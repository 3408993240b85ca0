import { createPlanInput } from '@test/factories/planning';
import { createProfile, createSeason, createSession, createSetLog } from '@test/factories/records';
import { createPhone } from '@test/support/createPhone';

import { selectPlanner } from './planSelectors';

const { today, dateOfBirth, safety } = createPlanInput();

/** Opens a phone with an unfinished session on `date`. */
async function openSession(date: string) {
  const { store } = await createPhone();
  const session = createSession({ date, finishedAt: null });
  await store.records.saveRecord('profile', createProfile());
  await store.records.saveRecord('seasons', createSeason());
  await store.records.saveRecord('sessions', session);
  return {
    getPlanner: () => selectPlanner(store, { today, dateOfBirth, safety }),
    logSet: () => store.records.saveRecord('sets', createSetLog({ sessionId: session.id, date })),
    finishSession: () =>
      store.records.saveRecord('sessions', { ...session, finishedAt: `${date}T08:00:00Z` }),
  };
}

test("keeps the planner when a set of today's running session is logged", async () => {
  const { getPlanner, logSet } = await openSession(today);
  const planner = getPlanner();

  await logSet();

  expect(getPlanner()).toBe(planner);
});

test("counts a session's sets once it is finished", async () => {
  const { getPlanner, logSet, finishSession } = await openSession(today);
  await logSet();

  await finishSession();

  expect(getPlanner().input.liftHistory.results.get('backSquat')).toHaveLength(1);
});

test('counts the sets of a session left unfinished on an earlier day', async () => {
  const { getPlanner, logSet } = await openSession('2026-10-09');

  await logSet();

  expect(getPlanner().input.liftHistory.results.get('backSquat')).toHaveLength(1);
});
