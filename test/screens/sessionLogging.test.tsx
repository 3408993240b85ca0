import { notificationAsync } from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { createFixture, TODAY } from '@test/factories/records';
import { createCaseEvents } from '@test/factories/safety';
import { createStartedSession } from '@test/factories/training';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { advanceTime, renderApp, syncApp } from '@test/support/renderApp';
import {
  createSessionOf,
  getWeightField,
  listNewSets,
  logSet,
  openFirstSet,
  openSession,
} from '@test/support/sessionPlayer';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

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
