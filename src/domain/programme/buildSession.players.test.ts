import {
  buildTestSession,
  findSlot,
  listExerciseIds,
  listReasonCodes,
} from '@test/support/builtSessions';

describe('positions', () => {
  test.each([
    ['frontRow', ['backSquat', 'benchNeckHold', 'bikeIntervals']],
    ['secondRow', ['trapBarDeadlift', 'backExtension', 'tempoRun']],
    ['backRow', ['frontSquat', 'downUpShuttle', 'repeatedEfforts']],
    ['halfBacks', ['rearElevatedSplitSquat', 'rotationalThrow', 'shuttleIntervals']],
    ['centres', ['trapBarDeadlift', 'lateralBound', 'repeatedSprints']],
    ['backThree', ['trapBarDeadlift', 'singleLegBridge', 'longRestSprints']],
  ] as const)(
    'the main lift, position work and intervals of %s are %j',
    (positionGroup, expected) => {
      const profile = { positionGroup };

      const slots = [
        findSlot('main', { profile }),
        findSlot('position', { profile }),
        findSlot('intervals', { profile, template: 'conditioning' }),
      ];

      expect(slots.map((slot) => slot?.exerciseId)).toEqual(expected);
    },
  );

  test('the back three sprint at top speed', () => {
    const slot = findSlot('sprint2', {
      template: 'speed',
      profile: { positionGroup: 'backThree' },
    });

    expect(slot).toMatchObject({ exerciseId: 'flyingSprint', targetMetres: 30 });
  });

  test('backs brace for contact as their scrum work', () => {
    expect(findSlot('scrum', { profile: { positionGroup: 'centres' } })?.exerciseId).toBe(
      'contactBrace',
    );
  });

  test.each([
    ['jumper', 'jumpAndStick'],
    ['lifter', 'landmineSquatToPress'],
    ['neither', 'rollout'],
  ] as const)('lineout role %s gets %s', (lineoutRole, expected) => {
    expect(findSlot('position2', { profile: { lineoutRole } })?.exerciseId).toBe(expected);
  });

  test('a player who jumps and lifts alternates week by week', () => {
    const exerciseIds = ['2026-10-12', '2026-10-19', '2026-10-26'].map(
      (weekStart) =>
        findSlot('position2', { weekStart, profile: { lineoutRole: 'both' } })?.exerciseId,
    );

    expect(exerciseIds).toEqual(['jumpAndStick', 'landmineSquatToPress', 'jumpAndStick']);
  });

  test('a back gets no lineout work from a role left in the profile', () => {
    expect(
      listExerciseIds({ profile: { positionGroup: 'centres', lineoutRole: 'jumper' } }, 'position'),
    ).toEqual(['lateralBound']);
  });
});

describe('35+', () => {
  const veteran = { age: 38, profile: { over35: true } };

  test('a strength session adds straight- and bent-knee calf raises', () => {
    expect(listExerciseIds(veteran).slice(-2)).toEqual(['standingCalfRaise', 'seatedCalfRaise']);
  });

  test('the speed block comes first', () => {
    expect(listExerciseIds({ ...veteran, includesSpeedBlock: true }).slice(0, 3)).toEqual([
      'buildUpRun',
      'flyingSprint',
      'backSquat',
    ]);
  });

  test('the speed block of a light session is strides', () => {
    expect(
      listExerciseIds({ ...veteran, template: 'lightCombined', includesSpeedBlock: true })[0],
    ).toBe('strideRun');
  });

  test.each([
    [45, true],
    [60, false],
  ] as const)(
    'with a speed block in %i minutes, hasDeferredUpperBody is %s',
    (minutes, expected) => {
      expect(
        buildTestSession({ ...veteran, minutes, includesSpeedBlock: true }).hasDeferredUpperBody,
      ).toBe(expected);
    },
  );

  test('the primer takes the deferred upper-body work', () => {
    const request = {
      ...veteran,
      template: 'powerPrimer',
      minutes: 45,
      includesDeferredUpperBody: true,
    } as const;

    expect(listExerciseIds(request, 'accessory')).toEqual(['benchPress', 'barbellRow']);
  });
});

describe('at home', () => {
  test('the squat becomes a backpack squat with more reps and less rest', () => {
    expect(findSlot('main', { equipment: 'home' })).toMatchObject({
      exerciseId: 'backpackSquat',
      targetReps: 12,
      restSeconds: 90,
      percentOneRm: null,
    });
  });

  test('the fast bench press stays a fast exercise', () => {
    expect(findSlot('push', { template: 'power', equipment: 'home' })?.exerciseId).toBe(
      'bandPunch',
    );
  });
});

describe('under 18', () => {
  test('a 17-year-old lifts the adult dose, capped at RPE 8', () => {
    expect(findSlot('main', { age: 17 })).toMatchObject({
      exerciseId: 'backSquat',
      targetReps: 5,
      rpeCap: 8,
    });
  });

  test('a 14-year-old does 2 × 8 goblet squats, capped at RPE 7', () => {
    expect(findSlot('main', { age: 14 })).toMatchObject({
      exerciseId: 'gobletSquat',
      targetSets: 2,
      targetReps: 8,
      rpeCap: 7,
      percentOneRm: null,
    });
  });

  test('a 14-year-old has assisted Nordic curls and unloaded neck work', () => {
    expect(listExerciseIds({ age: 14 }, 'protected').slice(0, 2)).toEqual([
      'assistedNordicCurl',
      'handNeckIsometric',
    ]);
  });

  test.each([
    [15, ['programme.youthDoses']],
    [16, ['programme.underEighteen']],
    [18, []],
  ])('the supervision note at age %i is %j', (age, expected) => {
    expect(listReasonCodes({ age })).toEqual(expected);
  });
});
