import { createFakeMotionSensor } from '@dev/motionSensor.fake';
import { createOscillationWaveform, recordWaveform } from '@dev/motionTraces';
import { measureJump } from './measureJump';
import type { MotionSensor } from './motionSensor';

function startMeasurement(sensor: MotionSensor) {
  const callbacks = { onReady: jest.fn(), onResult: jest.fn() };
  return { ...callbacks, cancel: measureJump(sensor, callbacks) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the height of a jump once', () => {
  const { onResult } = startMeasurement(createFakeMotionSensor({ jumpsCm: [35] }));

  jest.advanceTimersByTime(20_000);

  expect(onResult.mock.calls).toEqual([
    [expect.objectContaining({ kind: 'jump', heightCm: expect.closeTo(35, -0.4) })],
  ]);
});

test('does not signal ready before a second of stillness', () => {
  const { onReady } = startMeasurement(createFakeMotionSensor());

  jest.advanceTimersByTime(900);

  expect(onReady).not.toHaveBeenCalled();
});

test('signals ready after a second of stillness', () => {
  const { onReady } = startMeasurement(createFakeMotionSensor());

  jest.advanceTimersByTime(1300);

  expect(onReady).toHaveBeenCalledTimes(1);
});

test.each([5, 45])('reports a sensor that delivers %i Hz as too slow', (rateHz) => {
  const { onResult } = startMeasurement(createFakeMotionSensor({ rateHz }));

  jest.advanceTimersByTime(2000);

  expect(onResult).toHaveBeenCalledWith({ kind: 'tooSlow' });
});

test('measures a jump at exactly 50 Hz', () => {
  const { onResult } = startMeasurement(createFakeMotionSensor({ rateHz: 50 }));

  jest.advanceTimersByTime(10_000);

  expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ kind: 'jump' }));
});

test('reports no jump when the player stays still until the timeout', () => {
  const { onResult } = startMeasurement(createFakeMotionSensor({ jumpsCm: [null] }));

  jest.advanceTimersByTime(10_000);

  expect(onResult).toHaveBeenCalledWith({ kind: 'noJump' });
});

test('reports a player who keeps walking as not still', () => {
  const walk = recordWaveform(createOscillationWaveform(2, 0.4), { restSeconds: 0 });
  const { onResult } = startMeasurement({
    ...createFakeMotionSensor(),
    subscribe: (listener) => {
      walk.forEach(listener);
      return jest.fn();
    },
  });

  jest.advanceTimersByTime(10_000);

  expect(onResult).toHaveBeenCalledWith({ kind: 'notStill' });
});

test('reports a sensor that delivers no samples as unavailable', () => {
  const { onResult } = startMeasurement({
    ...createFakeMotionSensor(),
    subscribe: () => jest.fn(),
  });

  jest.advanceTimersByTime(3000);

  expect(onResult).toHaveBeenCalledWith({ kind: 'unavailable' });
});

test('leaves no timer running after it is cancelled', () => {
  const { cancel } = startMeasurement(createFakeMotionSensor());

  cancel();

  expect(jest.getTimerCount()).toBe(0);
});
