import * as fc from 'fast-check';

import {
  createJumpWaveform,
  createOscillationWaveform,
  interpolateKeyframes,
  recordWaveform,
} from '@dev/motionTraces';
import { detectJump } from './detectJump';
import type { MotionSample } from './types';

const PROPERTY_OPTIONS = { seed: 80_417, numRuns: 50 };

/** Returns numbers spread evenly over the range, which `fc.double` does not. */
function createRange(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
}

const recordings = fc.record({
  seed: fc.nat(),
  noiseG: createRange(0, 0.05),
  tiltDegrees: createRange(0, 90),
  gravitySign: fc.constantFrom<1 | -1>(1, -1),
  restSeconds: createRange(1.1, 2),
});
const sampleRates = fc.constantFrom(50, 100, 200);
const flightTimes = createRange(0.3, 0.8);
const jumpShapes = fc.record({
  flightSeconds: flightTimes,
  pushOffG: createRange(2.5, 5),
  takeOffDelaySeconds: createRange(0.12, 0.2),
  troughG: createRange(-3.2, -1.5),
  armG: createRange(0.3, 1.3),
  landingG: createRange(3, 6),
  landingRiseSeconds: createRange(0.03, 0.07),
});

/** Returns Infinity where no jump is found. */
function measureErrorMs(samples: MotionSample[], expectedFlightSeconds: number): number {
  const detection = detectJump(samples);
  return detection.kind === 'jump'
    ? Math.abs(detection.flightSeconds - expectedFlightSeconds) * 1000
    : Infinity;
}

describe.each([
  { rateHz: 200, toleranceMs: 15 },
  { rateHz: 100, toleranceMs: 15 },
  { rateHz: 50, toleranceMs: 25 },
])('at $rateHz Hz the flight time is within $toleranceMs ms', ({ rateHz, toleranceMs }) => {
  test('for a chest-held phone', async () => {
    await fc.assert(
      fc.property(jumpShapes, recordings, (shape, recording) => {
        const samples = recordWaveform(createJumpWaveform(shape), { ...recording, rateHz });

        expect(measureErrorMs(samples, shape.flightSeconds)).toBeLessThanOrEqual(toleranceMs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for a rigidly held phone, whose trace has no trough', async () => {
    await fc.assert(
      fc.property(flightTimes, recordings, (flightSeconds, recording) => {
        const waveform = interpolateKeyframes([
          [0, 1],
          [0.3, 0.2],
          [0.6, 2.5],
          [0.76, 2.3],
          [0.8, 0],
          [0.8 + flightSeconds, 0],
          [0.84 + flightSeconds, 4.5],
          [1.2 + flightSeconds, 1],
        ]);
        const samples = recordWaveform(waveform, { ...recording, rateHz });

        expect(measureErrorMs(samples, flightSeconds)).toBeLessThanOrEqual(toleranceMs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for a two-peak push-off and a toe-then-heel landing', async () => {
    await fc.assert(
      fc.property(flightTimes, recordings, (flightSeconds, recording) => {
        const waveform = interpolateKeyframes([
          [0, 1],
          [0.2, -0.1],
          [0.45, 2.4],
          [0.55, 1.7],
          [0.68, 3.2],
          [0.8, -2],
          [0.88, 0.8],
          [0.97, -0.2],
          [0.8 + flightSeconds, 0],
          [0.83 + flightSeconds, 1.6],
          [0.85 + flightSeconds, 1.2],
          [0.89 + flightSeconds, 5],
          [1.1 + flightSeconds, 0.1],
          [1.5 + flightSeconds, 1],
        ]);
        const samples = recordWaveform(waveform, { ...recording, rateHz });

        expect(measureErrorMs(samples, flightSeconds)).toBeLessThanOrEqual(toleranceMs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for a phone that pitches forward by up to 40 degrees during the jump', async () => {
    await fc.assert(
      fc.property(
        flightTimes,
        createRange(0, 0.7),
        recordings,
        (flightSeconds, pitch, recording) => {
          const waveform = createJumpWaveform({ flightSeconds });
          const samples = recordWaveform(waveform, { ...recording, rateHz }).map((sample) => {
            const angle = pitch * Math.min(1, Math.max(0, sample.seconds - recording.restSeconds));
            return {
              ...sample,
              y: sample.y * Math.cos(angle) - sample.z * Math.sin(angle),
              z: sample.y * Math.sin(angle) + sample.z * Math.cos(angle),
            };
          });

          expect(measureErrorMs(samples, flightSeconds)).toBeLessThanOrEqual(toleranceMs);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('reads a 0.453 s flight as 25 cm', () => {
  const samples = recordWaveform(createJumpWaveform({ flightSeconds: 0.453 }), { rateHz: 200 });

  expect(detectJump(samples)).toMatchObject({ heightCm: expect.closeTo(25.3, 0) });
});

test.each([
  { flightSeconds: 0.23, limit: 'under 8 cm' },
  { flightSeconds: 0.9, limit: 'over 90 cm' },
])('rejects a height $limit', ({ flightSeconds }) => {
  const samples = recordWaveform(createJumpWaveform({ flightSeconds }));

  expect(detectJump(samples)).toEqual({ kind: 'outOfRange' });
});

test('finds no jump until the player has settled after landing', () => {
  const samples = recordWaveform(createJumpWaveform()).filter(({ seconds }) => seconds < 3.2);

  expect(detectJump(samples)).toEqual({ kind: 'noJump' });
});

test('finds no jump in an empty recording', () => {
  expect(detectJump([])).toEqual({ kind: 'noJump' });
});

test.each([
  { movement: 'walking', frequencies: createRange(1.4, 2.4), amplitudes: createRange(0.2, 0.8) },
  { movement: 'a shaken phone', frequencies: createRange(2, 8), amplitudes: createRange(0.8, 5) },
])('finds no jump in $movement', async ({ frequencies, amplitudes }) => {
  await fc.assert(
    fc.property(
      frequencies,
      amplitudes,
      recordings,
      sampleRates,
      (frequencyHz, amplitudeG, recording, rateHz) => {
        const waveform = createOscillationWaveform(frequencyHz, amplitudeG);

        expect(detectJump(recordWaveform(waveform, { ...recording, rateHz })).kind).toBe('noJump');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('finds no jump in a squat', async () => {
  await fc.assert(
    fc.property(
      createRange(0.1, 0.7),
      createRange(1.3, 2.4),
      recordings,
      sampleRates,
      (dipG, driveG, recording, rateHz) => {
        const waveform = interpolateKeyframes([
          [0, 1],
          [0.3, dipG],
          [0.7, driveG],
          [1.1, dipG],
          [1.4, 1.2],
          [1.6, 1],
        ]);

        expect(detectJump(recordWaveform(waveform, { ...recording, rateHz })).kind).toBe('noJump');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('finds no jump in a dropped phone, which has no push-off', () => {
  const waveform = interpolateKeyframes([
    [0, 1],
    [0.02, 0],
    [0.5, 0],
    [0.52, 6],
    [0.6, 1],
  ]);

  expect(detectJump(recordWaveform(waveform))).toEqual({ kind: 'noJump' });
});
