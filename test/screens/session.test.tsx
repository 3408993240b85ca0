import { notificationAsync } from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import type { ExerciseSlot, Session } from '@/types/records';
import {
  createAccount,
  createFixture,
  createSaturdayFixtures,
  createSession,
  createSlot,
  TODAY,
} from '@test/factories/records';
import { createCaseEvents, createPainReport } from '@test/factories/safety';
import {
  createLoggedSets,
  createStartedSession,
  createTraining,
  toRecords,
} from '@test/factories/training';
import { pressButton, pressRadio } from '@test/support/pressControls';
import {
  advanceTime,
  type App,
  type AppOptions,
  renderApp,
  syncApp,
} from '@test/support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const lastWeek = createTraining();

const getWeightField = () => screen.getByLabelText('Weight in kg');

async function logSet(rpe = 7) {
  await pressButton(new RegExp(`^Log set at effort ${rpe === 5 ? '1–5' : rpe}`));
  await advanceTime(0);
}

function createSessionOf(...slots: Partial<ExerciseSlot>[]): Session {
  return createSession({
    slots: slots.map(createSlot),
    finishedAt: null,
    startedAt: `${TODAY}T06:55:00Z`,
  });
}

interface SessionOptions extends AppOptions {
  session?: Session;
  loggedSetCount?: number;
}

/** Opens a started session: by default a full strength session that follows 3 × 5 squats at 100 kg. */
function openSession({
  session = createStartedSession([lastWeek]),
  loggedSetCount = 0,
  records,
  ...options
}: SessionOptions = {}) {
  const sets = createLoggedSets(session, loggedSetCount);
  return renderApp({
    url: `/session/${session.id}`,
    records: { ...toRecords([lastWeek, { session, sets }]), ...records },
    ...options,
  });
}

async function openFirstSet(options?: SessionOptions) {
  const app = await openSession(options);
  await pressButton('Skip warm-up');
  return app;
}

/** Returns the sets on the server that were logged since last week's. */
async function listNewSets({ api }: App) {
  await syncApp();
  return api.listRecords('sets').filter((set) => set.sessionId !== lastWeek.session.id);
}

describe('starting', () => {
  test("opens today's session at its warm-up", async () => {
    await renderApp({ records: { extraFixtures: createSaturdayFixtures() } });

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

  test("shows the target, last time's result, the plates and the ramp-up sets", async () => {
    await openFirstSet();

    expect(getWeightField()).toHaveDisplayValue('105');
    expect(screen.getByText('last 100 kg × 5')).toBeOnTheScreen();
    expect(screen.getByText('25 + 15 + 2.5 a side')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Build-up set, 90 kg × 2' })).toBeOnTheScreen();
  });

  test('says so when the session does not exist', async () => {
    await renderApp({ url: '/session/unknown' });

    expect(screen.getByText('Session not found')).toBeOnTheScreen();
  });
});

describe('logging', () => {
  test('one tap on the effort logs the set, starts the rest and opens the next', async () => {
    const app = await openFirstSet();

    await logSet(8);

    expect(screen.getByText('2:30')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /set 2/i })).toBeOnTheScreen();
    expect(await listNewSets(app)).toMatchObject([{ setNumber: 1, kg: 105, reps: 5, rpe: 8 }]);
  });

  test('stores a weight typed as 65,5 as 65.5 kg', async () => {
    const app = await openFirstSet();

    await fireEvent.changeText(getWeightField(), '65,5');
    await logSet();

    expect(await listNewSets(app)).toMatchObject([{ kg: 65.5 }]);
  });

  test.each(['-5', '1050', 'heavy'])('refuses the weight %j at its field', async (text) => {
    const app = await openFirstSet();

    await fireEvent.changeText(getWeightField(), text);
    await logSet();

    expect(screen.getByText('Enter a weight from 0 to 500 kg.')).toBeOnTheScreen();
    expect(getWeightField()).toHaveDisplayValue(text);
    expect(await listNewSets(app)).toEqual([]);
  });

  test('dismisses the keyboard when a set is logged', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openFirstSet();
    await fireEvent.changeText(screen.getByLabelText('Reps'), '6');
    dismissKeyboard.mockClear();

    await logSet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('steps the weight by 2.5 kg', async () => {
    await openFirstSet();

    await pressButton('More weight');

    expect(getWeightField()).toHaveDisplayValue('107.5');
  });

  test('saves 100 kg × 0', async () => {
    const app = await openFirstSet({ session: createSessionOf({}) });

    await fireEvent.changeText(screen.getByLabelText('Reps'), '0');
    await logSet(10);

    expect(await listNewSets(app)).toMatchObject([{ kg: 100, reps: 0 }]);
  });

  test('saves a Nordic curl with no load', async () => {
    const app = await openFirstSet({
      session: createSessionOf({ exerciseId: 'nordicCurl', targetKg: null }),
    });

    await logSet();

    expect(await listNewSets(app)).toMatchObject([{ kg: null, reps: 5 }]);
  });

  test('dates a set logged at 00:55 BST on 15 September as 15 September', async () => {
    const extraFixtures = [createFixture({ date: '2026-09-13' })];
    const app = await renderApp({ now: '2026-09-15T00:55:00', records: { extraFixtures } });
    await pressButton('Start session');
    await pressButton('Skip warm-up');

    await logSet();

    expect(await listNewSets(app)).toMatchObject([{ date: '2026-09-15' }]);
  });

  test('goes straight to the second exercise of a superset, with no rest', async () => {
    await openSession({ loggedSetCount: 3 });

    await logSet();

    expect(screen.getByRole('heading', { name: 'Barbell row' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Skip rest' })).toBeNull();
  });

  test('adds a heavier set while a first load is still light', async () => {
    await openSession({ session: createStartedSession(), loggedSetCount: 2 });

    await logSet(5);

    expect(screen.getByRole('heading', { name: /set 4/i })).toBeOnTheScreen();
    expect(getWeightField()).toHaveDisplayValue('25');
  });

  test('corrects a logged set', async () => {
    const app = await openSession({ loggedSetCount: 1 });

    await pressButton(/Set 1/);
    await pressRadio('Effort 3');
    await pressButton('Save');

    expect(await listNewSets(app)).toMatchObject([{ setNumber: 1, rpe: 3 }]);
  });

  test('reopens a deleted set', async () => {
    await openSession({ loggedSetCount: 2 });

    await pressButton(/Set 2/);
    await pressButton('Delete set');

    expect(screen.getByRole('heading', { name: /set 2/i })).toBeOnTheScreen();
  });

  test('skips a set without a rest', async () => {
    await openFirstSet();

    await pressButton('Skip set');

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Skip rest' })).toBeNull();
  });

  test('undoes a set added by mistake', async () => {
    await openFirstSet();
    await pressButton('Add set');

    await pressButton('Undo');

    expect(screen.queryByText('Set 4')).toBeNull();
  });

  test('adds a set', async () => {
    await openFirstSet();

    await pressButton('Add set');

    expect(screen.getByText('Set 4')).toBeOnTheScreen();
  });
});

describe('timers', () => {
  const neckHold = {
    exerciseId: 'benchNeckHold',
    targetKg: null,
    targetReps: null,
    targetSeconds: 20,
  };

  async function startRest() {
    const app = await openFirstSet({ session: createSessionOf({ restSeconds: 120 }) });
    await logSet();
    jest.mocked(notificationAsync).mockClear();
    return app;
  }

  test('leaves 30 s of a 120 s rest after the phone was locked for 90 s', async () => {
    await startRest();

    jest.setSystemTime(Date.now() + 90_000);
    await advanceTime(250);

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  test('keeps the rest across a restart', async () => {
    const app = await startRest();
    const url = app.getPathname();

    jest.setSystemTime(Date.now() + 45_000);
    await app.restart(url);

    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });

  test('schedules a notification for the end of the rest', async () => {
    const { services } = await startRest();

    expect(services.notifications.scheduled.restTimer).toMatchObject([
      { title: 'Rest over', body: 'Back squat, set 2', at: new Date(`${TODAY}T08:02:00`) },
    ]);
  });

  test('moves the notification when the rest is extended', async () => {
    const { services } = await startRest();

    await pressButton('Add 30 seconds');

    expect(services.notifications.scheduled.restTimer).toMatchObject([
      { at: new Date(`${TODAY}T08:02:30`) },
    ]);
  });

  test('withdraws the notification when the rest is skipped', async () => {
    const { services } = await startRest();

    await pressButton('Skip rest');

    expect(services.notifications.scheduled.restTimer).toEqual([]);
  });

  test('withdraws the notification when a lock starts away from the session', async () => {
    const { api, services } = await startRest();
    await pressButton('Leave the session running');

    for (const event of createCaseEvents(1)) api.saveRecord('headInjuryEvents', event);
    await syncApp();

    expect(services.notifications.scheduled.restTimer).toEqual([]);
  });

  test('vibrates when the rest ends', async () => {
    await startRest();

    jest.setSystemTime(Date.now() + 119_000);
    await advanceTime(1000);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('does not vibrate for a rest that ended while the phone was locked', async () => {
    await startRest();

    jest.setSystemTime(Date.now() + 600_000);
    await advanceTime(250);

    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('saves a 20 s neck hold', async () => {
    const app = await openFirstSet({ session: createSessionOf(neckHold) });
    await pressButton('Start 0:20 timer');
    await advanceTime(25_000);

    await logSet();

    expect(await listNewSets(app)).toMatchObject([{ kg: null, reps: null, seconds: 20 }]);
  });

  test('enters the time held when a hold is stopped early', async () => {
    await openFirstSet({ session: createSessionOf(neckHold) });
    await pressButton('Start 0:20 timer');
    await advanceTime(17_000);

    await pressButton('Stop');

    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('12');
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
    expect(app.api.listRecords('sessions')).toEqual([lastWeek.session]);
  });
});
