import { screen } from 'expo-router/testing-library';

import { createAccount, createSaturdayFixtures } from '@test/factories/records';
import { createCaseEvents, createPainReport } from '@test/factories/safety';
import { createStartedSession } from '@test/factories/training';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { advanceTime, renderApp, renderAppWithGames, syncApp } from '@test/support/renderApp';
import {
  createSessionOf,
  getWeightField,
  LAST_WEEK_TRAINING,
  listNewSets,
  logSet,
  openFirstSet,
  openSession,
} from '@test/support/sessionPlayer';

describe('starting', () => {
  test("opens today's session at its warm-up", async () => {
    await renderAppWithGames();

    await pressButton('Start session');

    expect(await screen.findByText('Warm-up · step 1 of 8')).toBeOnTheScreen();
  });

  test('moves to the next warm-up step after a minute', async () => {
    await openSession();
    await pressButton('Start warm-up');

    await advanceTime(61_000);

    expect(screen.getByText('Side shuffles')).toBeOnTheScreen();
    expect(screen.getByText('6:59 to go')).toBeOnTheScreen();
  });

  test('holds the warm-up while it is paused', async () => {
    await openSession();
    await pressButton('Start warm-up');
    await advanceTime(10_000);

    await pressButton('Pause');
    await advanceTime(30_000);

    expect(screen.getByText('0:50')).toBeOnTheScreen();
  });

  test('opens the first exercise when the warm-up ends', async () => {
    await openSession();
    await pressButton('Start warm-up');

    jest.setSystemTime(Date.now() + 480_000);
    await advanceTime(250);

    expect(screen.getByRole('heading', { name: 'Back squat' })).toBeOnTheScreen();
  });

  test('fills in the target load', async () => {
    await openFirstSet();

    expect(getWeightField()).toHaveDisplayValue('105');
  });

  test("shows last time's result", async () => {
    await openFirstSet();

    expect(screen.getByText('last 100 kg × 5')).toBeOnTheScreen();
  });

  test('shows the plates for each side', async () => {
    await openFirstSet();

    expect(screen.getByText('25 + 15 + 2.5 a side')).toBeOnTheScreen();
  });

  test('lists the ramp-up sets', async () => {
    await openFirstSet();

    expect(screen.getByRole('checkbox', { name: 'Build-up set, 90 kg × 2' })).toBeOnTheScreen();
  });

  test('says so when the session does not exist', async () => {
    await renderApp({ url: '/session/unknown' });

    expect(screen.getByText('Session not found')).toBeOnTheScreen();
  });
});

describe('changing the session', () => {
  test('overrides an increase', async () => {
    await openFirstSet();

    await pressButton('Override');

    expect(getWeightField()).toHaveDisplayValue('100');
  });

  test('swaps an exercise for today only', async () => {
    const { api } = await openFirstSet();

    await pressButton('Swap Back squat');
    await pressButton(/Front squat/);
    await syncApp();

    expect(screen.getByRole('heading', { name: 'Front squat' })).toBeOnTheScreen();
    expect(api.listRecords('exerciseSwaps')).toEqual([]);
  });

  test('swaps an exercise for good', async () => {
    const { api } = await openFirstSet();

    await pressButton('Swap Back squat');
    await pressRadio('For good');
    await pressButton(/Front squat/);
    await syncApp();

    expect(api.listRecords('exerciseSwaps')).toEqual([
      { id: 'backSquat', replacementId: 'frontSquat' },
    ]);
  });

  test('switches what is left to home', async () => {
    await openSession({ loggedSetCount: 1 });

    await pressButton(/All exercises/);
    await pressButton(/Switch to home/);

    expect(screen.getByRole('heading', { name: 'Backpack squat' })).toBeOnTheScreen();
  });

  test('cuts the session to 45 minutes', async () => {
    await openFirstSet();

    await pressButton(/All exercises/);
    await pressButton(/Cut to 45 minutes/);

    expect(screen.getByText('Exercise 1 of 8')).toBeOnTheScreen();
  });
});

describe('safety and access', () => {
  const kneePain = { painReports: [createPainReport({ area: 'knee', score: 7 })] };

  test('a head injury stops the session and keeps its sets', async () => {
    const app = await openSession({ loggedSetCount: 2 });

    for (const event of createCaseEvents(1)) app.api.saveRecord('headInjuryEvents', event);
    await syncApp();

    expect(screen.queryByLabelText('Weight in kg')).toBeNull();
    expect(screen.getByText('The 2 sets you logged are saved.')).toBeOnTheScreen();
  });

  test('pain stops a started exercise that loads the area', async () => {
    await openSession({ loggedSetCount: 1, records: kneePain });

    expect(screen.getByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
  });

  test('an override brings back an exercise stopped for pain', async () => {
    await openSession({ session: createSessionOf({}), loggedSetCount: 1, records: kneePain });

    await pressButton('Changed for your pain');
    await pressButton('Override');

    expect(screen.getByText('1 of 3 sets done')).toBeOnTheScreen();
  });

  test('a started session can be finished without a subscription', async () => {
    const entitlement = { ...createAccount().entitlement, status: 'expired' as const };
    await openSession({
      session: createSessionOf({}),
      loggedSetCount: 2,
      account: { entitlement },
    });
    await logSet();

    await pressButton('Finish session');

    expect(await screen.findByText('Session done')).toBeOnTheScreen();
  });
});

describe('resuming and ending', () => {
  test('is in progress at set 3 after the app is killed with 2 of 5 sets done', async () => {
    const app = await openFirstSet({ session: createSessionOf({ targetSets: 5 }) });
    app.api.isOffline = true;
    await logSet();
    await logSet();

    await app.restart();
    await pressButton('Resume session');

    expect(await screen.findByRole('heading', { name: /set 3/i })).toBeOnTheScreen();
  });

  test('shows on Today after Back', async () => {
    await openSession({ session: createSessionOf({ targetSets: 5 }), loggedSetCount: 2 });

    await pressButton('Leave the session running');

    expect(await screen.findByText('Next: Back squat, set 3')).toBeOnTheScreen();
  });

  test('ends a session left on an earlier day at its last set', async () => {
    const session = createStartedSession([], { date: '2026-10-08' });
    const { api } = await openSession({ session, loggedSetCount: 3, url: '/' });

    await pressButton('Save as done');
    await syncApp();

    expect(api.listRecords('sessions')).toContainEqual({
      ...session,
      finishedAt: '2026-10-08T07:00:00.000Z',
    });
  });

  test.each(['Today', 'a link'])(
    "%s does not resume Monday's strength the day before a game",
    async (origin) => {
      await openSession({
        loggedSetCount: 1,
        now: '2026-10-16T08:00:00',
        records: { extraFixtures: createSaturdayFixtures() },
        ...(origin === 'Today' && { url: '/' }),
      });

      expect(screen.getByText('No heavy legs the day before a game.')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /Resume session|Log set/ })).toBeNull();
    },
  );

  test('asks before finishing with sets to go', async () => {
    await openSession({ session: createSessionOf({}), loggedSetCount: 1 });

    await pressButton(/All exercises/);
    await pressButton('Finish session');

    expect(screen.getByText(/You have 2 sets to go/)).toBeOnTheScreen();
  });

  test('discarding deletes the session with its sets', async () => {
    const app = await openSession({ loggedSetCount: 2 });

    await pressButton(/All exercises/);
    await pressButton(/Discard session/);
    await pressButton('Discard');

    expect(await listNewSets(app)).toEqual([]);
    expect(app.api.listRecords('sessions')).toEqual([LAST_WEEK_TRAINING.session]);
  });
});
