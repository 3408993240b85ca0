import { fireEvent, screen } from 'expo-router/testing-library';

import { playCue } from '@/services/cues';
import { createFakeMotionSensor, type FakeMotionSensorOptions } from '@dev/motionSensor.fake';
import { createCheckInHistory } from '@test/factories/readiness';
import { createCheckIn, createFixture, createSession, TODAY } from '@test/factories/records';
import { createHeadInjuryEvent, createPainReport } from '@test/factories/safety';
import { pressButton } from '@test/support/pressControls';
import { advanceTime, type AppOptions, renderAppWithGames, syncApp } from '@test/support/renderApp';

jest.mock('@/services/cues');

const AMBER_CHECK_IN = createCheckIn({
  sleep: 2,
  energy: 2,
  score: -0.67,
  colour: 'amber',
  lowSignals: ['sleep', 'energy'],
});

function openCheckIn(options: AppOptions = {}) {
  return renderAppWithGames({ url: '/check-in', ...options });
}

function openJumps(sensorOptions: FakeMotionSensorOptions) {
  return openCheckIn({ services: { motionSensor: createFakeMotionSensor(sensorOptions) } });
}

/** Advances in short steps, because each phase of a jump starts in an effect of the one before. */
async function advanceSeconds(seconds: number) {
  for (let step = 0; step < seconds * 2; step += 1) await advanceTime(500);
}

async function lowerRating(name: string, stepCount: number) {
  for (let step = 0; step < stepCount; step += 1) {
    await fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  }
}

beforeEach(() => jest.mocked(playCue).mockClear());

describe('jumps', () => {
  test('are saved with the ratings', async () => {
    const app = await openJumps({ jumpsCm: [30, 40, 35] });

    await pressButton('Start jumps');
    await advanceSeconds(24);
    await pressButton("See today's plan");
    await syncApp();

    expect(app.api.listRecords('checkIns')).toMatchObject([
      { jumpsCm: [30, 40, 35].map((heightCm) => expect.closeTo(heightCm, -0.4)) },
    ]);
  });

  test('cue stillness, then the jump, then that it counted', async () => {
    await openJumps({});

    await pressButton('Start jumps');
    await advanceSeconds(8);

    expect(jest.mocked(playCue).mock.calls.map(([cue]) => cue)).toEqual([
      'stepChange',
      'timerEnd',
      'accepted',
    ]);
  });

  test('offer a retry after a height that is out of range', async () => {
    await openJumps({ jumpsCm: [110] });

    await pressButton('Start jumps');
    await advanceSeconds(9);

    expect(screen.getByText('Odd reading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try that jump again' })).toBeOnTheScreen();
  });

  test('can end early with the ones that counted', async () => {
    await openJumps({ jumpsCm: [34, null] });
    await pressButton('Start jumps');
    await advanceSeconds(18);

    await pressButton('Carry on with 1 jump');

    expect(screen.getByText('34 cm')).toBeOnTheScreen();
  });

  test.each([
    { sensorOptions: { access: 'denied' }, expectedText: /Motion access is off/ },
    { sensorOptions: { access: 'unavailable' }, expectedText: /motion sensor isn't available/ },
    { sensorOptions: { rateHz: 5 }, expectedText: /too slow to time a jump/ },
  ] as const)(
    'are skipped with the reason on a sensor with $sensorOptions',
    async ({ sensorOptions, expectedText }) => {
      await openJumps(sensorOptions);

      await pressButton('Start jumps');
      await advanceSeconds(6);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test.each([
    {
      cause: 'a head injury',
      records: { headInjuryEvents: [createHeadInjuryEvent('opened', -1)] },
      expectedText: /No jumping while training is locked/,
    },
    {
      cause: 'knee pain',
      records: { painReports: [createPainReport({ area: 'knee', score: 5 })] },
      expectedText: /No jumping on the pain/,
    },
  ])('are refused with $cause', async ({ records, expectedText }) => {
    await openCheckIn({ records });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /jumps/i })).toBeNull();
  });
});

describe('ratings', () => {
  test('are read to a screen reader in words, and stop at 1', async () => {
    await openCheckIn();
    await pressButton('Skip jumps');

    await lowerRating('Soreness', 3);

    expect(screen.getByRole('adjustable', { name: 'Soreness' })).toHaveAccessibilityValue({
      text: 'Very sore, 1 of 5',
    });
  });

  test('are not lost to the close button without a question', async () => {
    const app = await openCheckIn();
    await pressButton('Skip jumps');
    await lowerRating('Sleep', 1);

    await pressButton('Close');

    expect(app.getPathname()).toBe('/check-in');
    expect(screen.getByRole('button', { name: /Discard/ })).toBeOnTheScreen();
  });

  test('of 1 for mood offer the support lines while the normal is building', async () => {
    const app = await openCheckIn();
    await pressButton('Skip jumps');
    await lowerRating('Mood', 2);
    await pressButton("See today's plan");

    await pressButton(/Talk to someone/);

    expect(app.getPathname()).toBe('/guidance/support');
  });
});

describe('the result', () => {
  test('counts the check-ins while the normal is building', async () => {
    await openCheckIn({ records: { checkIns: createCheckInHistory(2) } });
    await pressButton('Skip jumps');

    await pressButton("See today's plan");

    expect(await screen.findByText(/^3 of 7 check-ins/)).toBeOnTheScreen();
  });

  test('names what is below the normal, lowest first', async () => {
    await openCheckIn({ records: { checkIns: createCheckInHistory(7) } });
    await pressButton('Skip jumps');
    await lowerRating('Sleep', 1);
    await lowerRating('Energy', 2);

    await pressButton("See today's plan");

    expect(await screen.findByText('Worse than your normal: energy, sleep.')).toBeOnTheScreen();
  });

  test('marks the check-in when its change is overridden', async () => {
    const app = await openCheckIn({ records: { checkIns: [AMBER_CHECK_IN] } });

    await pressButton('Override');
    await syncApp();

    expect(app.api.listRecords('checkIns')).toMatchObject([{ overridden: true }]);
  });

  test('cuts the sets again when the override is undone', async () => {
    await openCheckIn({ records: { checkIns: [{ ...AMBER_CHECK_IN, overridden: true }] } });

    await pressButton('Undo');

    expect(await screen.findByRole('link', { name: /one set fewer/ })).toBeOnTheScreen();
  });

  test('restores the session when the recovery version of a red day is overridden', async () => {
    await openCheckIn({ records: { checkIns: [createCheckIn({ score: -2, colour: 'red' })] } });
    await pressButton('Recovery version');

    await pressButton('Override');

    expect(await screen.findByText(/the session is as first planned/)).toBeOnTheScreen();
  });

  test('leaves a started session alone', async () => {
    await openCheckIn({
      records: { checkIns: [AMBER_CHECK_IN], sessions: [createSession({ finishedAt: null })] },
    });

    expect(await screen.findByText(/so it stays as it is/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Override' })).toBeNull();
  });

  test('gives match advice on a match day', async () => {
    await openCheckIn({
      records: { checkIns: [AMBER_CHECK_IN], extraFixtures: [createFixture({ date: TODAY })] },
    });

    expect(await screen.findByText(/Take longer over your warm-up/)).toBeOnTheScreen();
  });

  test('gives no advice to train under a lock', async () => {
    await openCheckIn({
      records: {
        checkIns: [createCheckIn()],
        headInjuryEvents: [createHeadInjuryEvent('opened', -1)],
      },
    });

    expect(await screen.findByText('Your readiness')).toBeOnTheScreen();
    expect(screen.queryByText(/Train as|Rest day/)).toBeNull();
  });

  test("is replaced when today's check-in is redone", async () => {
    const app = await openCheckIn({ records: { checkIns: [AMBER_CHECK_IN] } });
    await pressButton('Redo check-in');
    await lowerRating('Mood', 1);

    await pressButton("See today's plan");
    await syncApp();

    expect(app.api.listRecords('checkIns')).toMatchObject([{ sleep: 2, energy: 2, mood: 2 }]);
  });

  test("opens to an unpaid player without the session's exercises", async () => {
    await openCheckIn({ account: { entitlement: null }, records: { checkIns: [AMBER_CHECK_IN] } });

    expect(await screen.findByRole('heading', { name: 'Amber' })).toBeOnTheScreen();
    expect(screen.queryByText('Back squat')).toBeNull();
  });
});

test('an unapproved minor cannot check in', async () => {
  await openCheckIn({
    account: { dateOfBirth: '2012-03-01', approval: 'pending', parentEmail: 'parent@example.com' },
  });

  expect(await screen.findByText(/parent@example.com/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start jumps' })).toBeNull();
});
