import { createLoadContext, createTraining } from '@test/factories/training';

import { findNewRecords, findPersonalRecords } from './personalRecords';

const earlier = createTraining({ date: '2026-09-28' });

test("a lift's record is its heaviest set with at least one rep", () => {
  const training = createTraining({ sets: [{ kg: 110, reps: 2 }, { kg: 130, reps: 0 }, {}] });

  const records = findPersonalRecords(createLoadContext([training]).history);

  expect(records).toMatchObject([{ exerciseId: 'backSquat', set: { kg: 110, reps: 2 } }]);
});

test.each([
  ['a heavier set is a new record', { kg: 105 }, 1],
  ['more reps at the same load is a new record', { reps: 6 }, 1],
  ['an equal set is not a new record', {}, 0],
])('%s', (_title, set, expectedCount) => {
  const training = createTraining({ sets: [set] });
  const { history } = createLoadContext([earlier, training]);

  expect(findNewRecords(history, training.session.id)).toHaveLength(expectedCount);
});

test("a lift's first session sets no record", () => {
  expect(findNewRecords(createLoadContext([earlier]).history, earlier.session.id)).toEqual([]);
});
