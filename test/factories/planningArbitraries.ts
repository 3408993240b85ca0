import * as fc from 'fast-check';

import { POSITION_GROUPS, SESSION_LENGTHS } from '@/domain/account/profile';
import { addDays } from '@/domain/calendar';
import type { PlanInput } from '@/domain/planning/types';

import { createClubNights, createMatch, createPlanInput } from './planning';
import { createDecision, createSeason, TODAY } from './records';

/** The generated fixtures and decisions fall in this many weeks from `TODAY`. */
export const GENERATED_WEEK_COUNT = 6;

const weekdays = fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { maxLength: 3 });

const profile = fc.record({
  id: fc.constant('profile'),
  positionGroup: fc.constantFrom(...POSITION_GROUPS),
  lineoutRole: fc.constantFrom('jumper', 'lifter', 'both', 'neither'),
  over35: fc.boolean(),
  equipment: fc.constantFrom('gym', 'home'),
  sessionMinutes: fc.constantFrom(...SESSION_LENGTHS),
  oneRmMode: fc.constant('estimated'),
});

const season = fc
  .record({
    startOffset: fc.integer({ min: -220, max: 70 }),
    preseasonDays: fc.integer({ min: 0, max: 80 }),
    seasonDays: fc.integer({ min: 100, max: 250 }),
    breakOffset: fc.integer({ min: -20, max: 80 }),
    breakDays: fc.integer({ min: 0, max: 20 }),
    clubWeekdays: weekdays,
    unavailableWeekdays: weekdays,
  })
  .map((values) =>
    createSeason({
      preseasonStart: addDays(TODAY, values.startOffset - values.preseasonDays),
      seasonStart: addDays(TODAY, values.startOffset),
      seasonEnd: addDays(TODAY, values.startOffset + values.seasonDays),
      breaks: [
        {
          start: addDays(TODAY, values.breakOffset),
          end: addDays(TODAY, values.breakOffset + values.breakDays),
        },
      ],
      trainingNights: createClubNights(...values.clubWeekdays),
      unavailableWeekdays: values.unavailableWeekdays,
    }),
  );

const matches = fc
  .array(
    fc.tuple(
      fc.integer({ min: -14, max: GENERATED_WEEK_COUNT * 7 + 7 }),
      fc.constantFrom('normal', 'big'),
    ),
    { maxLength: 16, size: 'max' },
  )
  .map((games) =>
    games
      .sort(([first], [second]) => first - second)
      .map(([offset, importance]) => createMatch({ date: addDays(TODAY, offset), importance })),
  );

/** Moves to any day, legal or not, as a later change of fixtures can leave them. */
export const arbitraryMoves = fc.uniqueArray(
  fc
    .tuple(
      fc.integer({ min: 0, max: GENERATED_WEEK_COUNT - 1 }),
      fc.constantFrom(
        'strength:0',
        'strength:1',
        'power:0',
        'speed:0',
        'conditioning:0',
        'prehab:0',
      ),
      fc.integer({ min: 0, max: 6 }),
    )
    .map(([weekIndex, keySuffix, weekday]) => {
      const weekStart = addDays(TODAY, weekIndex * 7);
      return createDecision({
        id: `${weekStart}:${keySuffix}`,
        weekStart,
        movedTo: addDays(weekStart, weekday),
      });
    }),
  { selector: ({ id }) => id, maxLength: 12, size: 'max' },
);

export const arbitraryPlanInput: fc.Arbitrary<PlanInput> = fc
  .record({
    profile,
    season,
    matches,
    dateOfBirth: fc.constantFrom('2012-06-01', '2009-06-01', '2001-05-20'),
  })
  .map(({ season: generatedSeason, dateOfBirth, ...values }) =>
    createPlanInput({
      ...values,
      seasons: [generatedSeason],
      dateOfBirth: values.profile.over35 ? '1988-03-01' : dateOfBirth,
    }),
  );
