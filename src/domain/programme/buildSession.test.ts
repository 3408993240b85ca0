import type { ExerciseSlot, Profile } from '@/types/records';
import { createSessionRequest } from '@test/factories/programme';
import { createProfile } from '@test/factories/records';

import { buildSession } from './buildSession';
import { estimateSessionMinutes } from './sessionDuration';
import type { SessionRequest } from './types';

type Options = Partial<Omit<SessionRequest, 'profile'>> & { profile?: Partial<Profile> };

function build({ profile, ...request }: Options = {}) {
  return buildSession(createSessionRequest({ ...request, profile: createProfile(profile) }));
}

function findSlot(slotId: string, options?: Options) {
  return build(options).slots.find((slot) => slot.id === slotId);
}

function listExerciseIds(options: Options, block?: ExerciseSlot['block']) {
  const { slots } = build(options);
  return slots.filter((slot) => !block || slot.block === block).map((slot) => slot.exerciseId);
}

function listReasonCodes(options: Options) {
  return build(options).reasons.map((reason) => reason.code);
}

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
    expect(build({ minutes: 45 }).reasons).toEqual([
      {
        code: 'programme.timeFit',
        ruleId: 'programme.timeFit',
        values: { count: 2, minutes: 45 },
        overrideKey: 'timeFit',
      },
    ]);
  });

  test('overriding the trim restores the 60-minute session', () => {
    expect(build({ minutes: 45, overrides: ['timeFit'] })).toEqual(build({ minutes: 60 }));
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
    const { slots } = build({ template, minutes: 75 });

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
    const { slots } = build({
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
      expect(build({ ...veteran, minutes, includesSpeedBlock: true }).hasDeferredUpperBody).toBe(
        expected,
      );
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
