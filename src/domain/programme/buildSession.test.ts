import {
  buildTestSession,
  findSlot,
  listExerciseIds,
  listReasonCodes,
} from '@test/support/builtSessions';

import { estimateSessionMinutes } from './sessionDuration';

describe('time fit', () => {
  test('a 60-minute strength session has lifts, accessories, position work and the protected circuit', () => {
    expect(listExerciseIds({})).toEqual([
      'backSquat',
      'benchPress',
      'barbellRow',
      'romanianDeadlift',
      'farmerCarry',
      'benchNeckHold',
      'rollout',
      'nordicCurl',
      'bandNeckIsometric',
      'cableExternalRotation',
      'pallofPress',
      'sledScrumHold',
    ]);
  });

  test('45 minutes trims the accessories', () => {
    expect(listExerciseIds({ minutes: 45 }, 'accessory')).toEqual(['benchPress', 'barbellRow']);
  });

  test('a trim gives its count as an overridable reason', () => {
    expect(buildTestSession({ minutes: 45 }).reasons).toEqual([
      {
        code: 'programme.timeFit',
        ruleId: 'programme.timeFit',
        values: { count: 2, minutes: 45 },
        overrideKey: 'timeFit',
      },
    ]);
  });

  test('overriding the trim restores the 60-minute session', () => {
    expect(buildTestSession({ minutes: 45, overrides: ['timeFit'] })).toEqual(
      buildTestSession({ minutes: 60 }),
    );
  });

  test('75 minutes adds a second superset and an accessory', () => {
    expect(listExerciseIds({ minutes: 75 }, 'accessory').slice(4)).toEqual([
      'overheadPress',
      'latPulldown',
      'hipThrust',
    ]);
  });

  test.each([
    ['powerPrimer', 28],
    ['recovery', 25],
    ['prehab', 29],
  ] as const)('%s takes %i minutes even when 75 are available', (template, expected) => {
    const { slots } = buildTestSession({ template, minutes: 75 });

    expect(estimateSessionMinutes(template, slots)).toBe(expected);
  });
});

describe('phases', () => {
  test.each([
    ['earlyPreseason', 3, 8, 67],
    ['laterPreseason', 4, 5, 78],
    ['finalPreseason', 3, 3, 85],
    ['firstHalf', 3, 5, 80],
    ['thirdQuarter', 3, 4, 82],
    ['lastQuarter', 2, 3, 85],
  ] as const)(
    'the main lift in %s is %i × %i at %i%%',
    (phase, targetSets, targetReps, percentOneRm) => {
      expect(findSlot('main', { phase })).toMatchObject({ targetSets, targetReps, percentOneRm });
    },
  );

  test.each([
    [0, 1, 3],
    [2, 2, 4],
    [6, 2, 5],
  ])(
    'Nordic curls in pre-season week index %i are %i × %i',
    (phaseWeekIndex, targetSets, targetReps) => {
      expect(findSlot('hamstring', { phase: 'earlyPreseason', phaseWeekIndex })).toMatchObject({
        targetSets,
        targetReps,
      });
    },
  );

  test('the last fortnight of pre-season halves the intervals', () => {
    expect(
      findSlot('intervals', { template: 'conditioning', phase: 'finalPreseason' })?.targetSets,
    ).toBe(1);
  });

  test('the third quarter adds starts to the primer', () => {
    expect(findSlot('starts', { template: 'powerPrimer', phase: 'thirdQuarter' })?.targetSets).toBe(
      3,
    );
  });

  test('a single-leg main lift never drops to triples', () => {
    const slot = findSlot('main', {
      phase: 'lastQuarter',
      profile: { positionGroup: 'halfBacks' },
    });

    expect(slot).toMatchObject({ targetReps: 5, percentOneRm: null });
  });
});

describe('within two days of a match', () => {
  test.each(['strengthA', 'lightCombined'] as const)(
    '%s keeps one assisted Nordic set',
    (template) => {
      expect(findSlot('hamstring', { template, daysToNextMatch: 2 })).toMatchObject({
        exerciseId: 'assistedNordicCurl',
        targetSets: 1,
      });
    },
  );

  test.each(['power', 'prehab'] as const)('%s has an isometric hamstring hold', (template) => {
    expect(findSlot('hamstring', { template, daysToNextMatch: 2 })?.exerciseId).toBe(
      'benchIsometricBridge',
    );
  });

  test('the position block is halved and loses its shuttles', () => {
    const { slots } = buildTestSession({
      template: 'power',
      daysToNextMatch: 2,
      profile: { positionGroup: 'backRow' },
    });

    expect(slots.filter((slot) => slot.block === 'position')).toMatchObject([
      { exerciseId: 'bearCrawl', targetSets: 1 },
    ]);
  });

  test('an override restores full Nordic curls', () => {
    expect(
      findSlot('hamstring', { daysToNextMatch: 2, overrides: ['nearMatch'] })?.exerciseId,
    ).toBe('nordicCurl');
  });
});

describe('a run of two-game weeks', () => {
  const request = { template: 'lightCombined', includesHeavyLift: true } as const;

  test('gives an adult a heavy double', () => {
    expect(findSlot('main', request)).toMatchObject({
      targetSets: 2,
      targetReps: 2,
      percentOneRm: 85,
      rpeCap: 7,
    });
  });

  test.each([{ age: 17 }, { equipment: 'home' as const }, { overrides: ['heavyLift'] }])(
    'gives no heavy lift with %j',
    (options) => {
      expect(listReasonCodes({ ...request, ...options })).not.toContain('programme.heavyLift');
    },
  );
});
