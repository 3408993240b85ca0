import { buildSession } from '@/domain/programme/buildSession';
import { getExercise } from '@/domain/programme/catalogue';
import type { Session } from '@/types/records';
import { createSessionRequest } from '@test/factories/programme';
import { createSession, createSlot } from '@test/factories/records';
import { createPainRestriction } from '@test/factories/safety';
import {
  createLoadContext,
  createLoggedSets,
  createStartedSession,
  createTraining,
} from '@test/factories/training';

import { findNextTargets } from './nextTargets';
import {
  changeEquipment,
  listShorterLengths,
  overrideLoadTarget,
  restrictSession,
  shortenSession,
  swapExercise,
  type StartedSession,
} from './sessionEdits';

const KNEE_REMOVAL = createPainRestriction({ area: 'knee', score: 8, action: 'remove' });

/** A 60-minute strength session whose squat target is 105 kg. */
function startSession(loggedSetCount: number): StartedSession {
  const trainings = [
    createTraining(),
    createTraining({ slot: { exerciseId: 'frontSquat', targetKg: 80 } }),
  ];
  const session = createStartedSession(trainings);
  return {
    session,
    sets: createLoggedSets(session, loggedSetCount),
    loadContext: createLoadContext(trainings),
  };
}

const listExerciseIds = (session: Session) => session.slots.map((slot) => slot.exerciseId);
const listProtectedSlots = (session: Session) =>
  session.slots.filter((slot) => slot.protectedCategory !== null);

describe('swapExercise', () => {
  test("gives the replacement its own history's load", () => {
    const session = swapExercise(startSession(0), 'main', getExercise('frontSquat'));

    expect(session.slots[0]).toMatchObject({ id: 'main', exerciseId: 'frontSquat', targetKg: 85 });
  });

  test('leaves logged sets with the old exercise and moves the rest', () => {
    const session = swapExercise(startSession(1), 'main', getExercise('frontSquat'));

    expect(session.slots.slice(0, 2)).toMatchObject([
      { id: 'main', exerciseId: 'backSquat', targetSets: 1 },
      { id: 'main-2', exerciseId: 'frontSquat', targetSets: 2 },
    ]);
  });

  test('changes no other slot', () => {
    const started = startSession(0);

    const session = swapExercise(started, 'main', getExercise('frontSquat'));

    expect(session.slots.slice(1)).toEqual(started.session.slots.slice(1));
  });
});

describe('changeEquipment', () => {
  test('leaves no gym-only exercise to do at home', () => {
    const session = changeEquipment(startSession(0), 'home');

    expect(
      listExerciseIds(session).filter((id) => !getExercise(id).locations.includes('home')),
    ).toEqual([]);
  });

  test('keeps a finished exercise', () => {
    const session = changeEquipment(startSession(3), 'home');

    expect(listExerciseIds(session).slice(0, 2)).toEqual(['backSquat', 'backpackPushUp']);
  });
});

describe('shortenSession', () => {
  test('fits the session into 45 minutes', () => {
    expect(shortenSession(startSession(0), 45).minutes).toBeLessThanOrEqual(45);
  });

  test('keeps all protected work', () => {
    const started = startSession(0);

    expect(listProtectedSlots(shortenSession(started, 45))).toEqual(
      listProtectedSlots(started.session),
    );
  });

  test('keeps an exercise that has been started', () => {
    expect(listExerciseIds(shortenSession(startSession(10), 45))).toContain('romanianDeadlift');
  });

  test('is offered only at a length that drops something', () => {
    expect(listShorterLengths(startSession(0)).map(({ minutes }) => minutes)).toEqual([45]);
  });
});

test('overriding an increase returns to the last load', () => {
  expect(overrideLoadTarget(startSession(0), 'main', 'load:backSquat').slots[0]?.targetKg).toBe(
    100,
  );
});

describe('restrictSession', () => {
  test('leaves a session with an exercise from a newer app version as it is', () => {
    const session = createSession({ slots: [createSlot({ exerciseId: 'newLift' })] });
    const started = { session, sets: [], loadContext: createLoadContext() };

    expect(restrictSession(started, [KNEE_REMOVAL]).session).toBe(session);
  });

  test('removes an exercise that loads the painful area, with a reason', () => {
    const { session, reasons } = restrictSession(startSession(0), [KNEE_REMOVAL]);

    expect(listExerciseIds(session)).not.toContain('backSquat');
    expect(reasons[0]).toMatchObject({ values: { exerciseId: 'backSquat' } });
  });

  test('does not raise the load of an exercise that it stopped', () => {
    const started = startSession(2);

    const { session } = restrictSession(started, [KNEE_REMOVAL]);

    const [nextSquat] = findNextTargets(
      session,
      createLoadContext([{ session, sets: started.sets }]),
    );
    expect(nextSquat?.targetKg).toBe(105);
  });

  test('stops a part-done exercise at its last logged set', () => {
    const { session } = restrictSession(startSession(2), [KNEE_REMOVAL]);

    expect(session.slots[0]).toMatchObject({ exerciseId: 'backSquat', targetSets: 2 });
  });
});

test('a switch to the gym gives a player under 16 no barbell lift', () => {
  const { slots } = buildSession(
    createSessionRequest({ template: 'maintenance', age: 14, equipment: 'home' }),
  );
  const started = {
    session: createSession({ slots, equipment: 'home' }),
    sets: [],
    loadContext: createLoadContext([], { age: 14 }),
  };

  const session = changeEquipment(started, 'gym');

  expect(listExerciseIds(session).filter((id) => getExercise(id).implement === 'barbell')).toEqual(
    [],
  );
});
