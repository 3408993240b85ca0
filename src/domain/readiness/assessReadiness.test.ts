import * as fc from 'fast-check';

import { createAnswers, createCheckInHistory } from '@test/factories/readiness';
import { createCheckIn } from '@test/factories/records';

import { assessReadiness, getReadinessColour } from './assessReadiness';
import { RATING_NAMES } from './baseline';

const PROPERTY_OPTIONS = { seed: 28, numRuns: 1000 };
const WORST_RATINGS = { sleep: 1, soreness: 1, energy: 1, mood: 1 };

test.each([
  [-0.5, 'green'],
  [-0.51, 'amber'],
  [-1.5, 'amber'],
  [-1.51, 'red'],
])('a score of %d is %s', (score, expectedColour) => {
  expect(getReadinessColour(score)).toBe(expectedColour);
});

test('is green with no score after six check-ins, whatever the ratings', () => {
  const assessment = assessReadiness(createAnswers(WORST_RATINGS), createCheckInHistory(6));

  expect(assessment).toEqual({ score: null, colour: 'green', lowSignals: [] });
});

test('is red when every rating is 1 after seven average check-ins', () => {
  expect(assessReadiness(createAnswers(WORST_RATINGS), createCheckInHistory(7)).colour).toBe('red');
});

test('stays green when one constant rating drops one step', () => {
  const assessment = assessReadiness(createAnswers({ sleep: 2 }), createCheckInHistory(7));

  expect(assessment).toEqual({ score: -0.333333, colour: 'green', lowSignals: ['sleep'] });
});

test('is amber when two constant ratings drop one step', () => {
  const answers = createAnswers({ sleep: 2, energy: 2 });

  expect(assessReadiness(answers, createCheckInHistory(7)).colour).toBe('amber');
});

test('is green for low ratings that are normal for the player', () => {
  const baseline = createCheckInHistory(7, WORST_RATINGS);

  expect(assessReadiness(createAnswers(WORST_RATINGS), baseline).colour).toBe('green');
});

test('uses the standard deviation of a rating when it is above the floor', () => {
  const baseline = [2, 2, 2, 3, 4, 4, 4].map((sleep) => createCheckIn({ sleep }));

  expect(assessReadiness(createAnswers({ sleep: 1 }), baseline).score).toBe(-0.5);
});

test('lists low signals lowest first', () => {
  const answers = createAnswers({ sleep: 2, mood: 1 });

  expect(assessReadiness(answers, createCheckInHistory(7)).lowSignals).toEqual(['mood', 'sleep']);
});

describe('jumps', () => {
  const baseline = createCheckInHistory(7, { jumpsCm: [40] });

  test('are ignored until they have seven entries of their own', () => {
    const sixJumpBaseline = [...createCheckInHistory(6, { jumpsCm: [40] }), createCheckIn()];

    expect(assessReadiness(createAnswers({ jumpsCm: [20] }), sixJumpBaseline).score).toBe(0);
  });

  test('are scored by their median, with a deviation floor of 5% of the mean', () => {
    expect(assessReadiness(createAnswers({ jumpsCm: [60, 10, 38] }), baseline).score).toBe(-0.2);
  });

  test('have a deviation floor of 1.5 cm when they are small', () => {
    const smallJumpBaseline = createCheckInHistory(7, { jumpsCm: [20] });

    expect(assessReadiness(createAnswers({ jumpsCm: [18.5] }), smallJumpBaseline).score).toBe(-0.2);
  });

  test('have a z-score of at least -3', () => {
    expect(assessReadiness(createAnswers({ jumpsCm: [10] }), baseline).score).toBe(-0.6);
  });

  test('have a z-score of at most 1', () => {
    expect(assessReadiness(createAnswers({ jumpsCm: [80] }), baseline).score).toBe(0.2);
  });

  test('cannot lift ratings that are red on their own', () => {
    const answers = createAnswers({ sleep: 1, soreness: 2, energy: 2, mood: 2, jumpsCm: [50] });

    expect(assessReadiness(answers, baseline).colour).toBe('red');
  });
});

describe('for any history', () => {
  const rating = fc.integer({ min: 1, max: 5 });
  const anyAnswers = fc.record({
    sleep: rating,
    soreness: rating,
    energy: rating,
    mood: rating,
    jumpsCm: fc.array(fc.double({ min: 8, max: 90, noNaN: true }), { maxLength: 3 }),
  });
  const anyBaseline = fc.oneof(
    fc.array(anyAnswers.map(createCheckIn), { minLength: 7, maxLength: 28 }),
    fc
      .tuple(fc.integer({ min: 7, max: 28 }), anyAnswers)
      .map(([dayCount, answers]) => createCheckInHistory(dayCount, answers)),
  );

  test('the score is finite', async () => {
    await fc.assert(
      fc.property(anyAnswers, anyBaseline, (answers, baseline) => {
        expect(Number.isFinite(assessReadiness(answers, baseline).score)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a worse rating never gives a better colour', async () => {
    const colourRanks = { red: 0, amber: 1, green: 2 };
    await fc.assert(
      fc.property(
        anyAnswers,
        anyBaseline,
        fc.constantFrom(...RATING_NAMES),
        rating,
        (answers, baseline, name, value) => {
          const worseAnswers = { ...answers, [name]: Math.min(value, answers[name]) };

          expect(colourRanks[assessReadiness(worseAnswers, baseline).colour]).toBeLessThanOrEqual(
            colourRanks[assessReadiness(answers, baseline).colour],
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
