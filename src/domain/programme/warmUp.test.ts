import { getSessionWarmUp, getWarmUpProgress, sumStepSeconds } from './warmUp';

const STEPS = getSessionWarmUp('strengthA');

test('a session warm-up takes eight minutes', () => {
  expect(sumStepSeconds(STEPS)).toBe(480);
});

test('recovery has no warm-up', () => {
  expect(getSessionWarmUp('recovery')).toEqual([]);
});

test('leaves out the steps that load a painful area', () => {
  const stepIds = getSessionWarmUp('strengthA', ['knee']).map((step) => step.id);

  expect(stepIds).toEqual(['neckActivation', 'shoulderActivation']);
});

test.each([
  [0, { stepIndex: 0, remainingSeconds: 60 }],
  [60, { stepIndex: 1, remainingSeconds: 60 }],
  [479, { stepIndex: 7, remainingSeconds: 1 }],
  [480, null],
])('progress after %i seconds is %j', (elapsedSeconds, expected) => {
  expect(getWarmUpProgress(STEPS, elapsedSeconds)).toEqual(expected);
});
