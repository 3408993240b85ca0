import { createCheckInHistory } from '@test/factories/readiness';
import { createCheckIn } from '@test/factories/records';

import { compareSignals } from './compareSignals';

test('rates each signal against its normal', () => {
  const comparisons = compareSignals(createCheckIn({ sleep: 2, mood: 4 }), createCheckInHistory(7));

  expect(comparisons.map(({ change }) => change?.level)).toEqual([
    'below',
    'normal',
    'normal',
    'above',
  ]);
});

test('gives the jump as a change from its normal', () => {
  const baseline = createCheckInHistory(7, { jumpsCm: [35] });

  expect(compareSignals(createCheckIn({ jumpsCm: [31, 32, 34] }), baseline).at(-1)).toEqual({
    signal: 'jump',
    value: 32,
    change: { amount: -3, level: 'below' },
  });
});

test('gives no change while the normal is building', () => {
  expect(compareSignals(createCheckIn(), createCheckInHistory(6))[0]?.change).toBeNull();
});
