import { fireEvent, screen } from 'expo-router/testing-library';

import { createProfile, TODAY } from '@test/factories/records';
import { createTraining, toRecords, type Training } from '@test/factories/training';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { renderApp, syncApp } from '@test/support/renderApp';

async function openSummary(training: Training, earlier: Training[] = []) {
  const app = await renderApp({
    url: `/summary/${training.session.id}`,
    records: toRecords([...earlier, training]),
  });
  await screen.findByText('What you did');
  return app;
}

describe('summary', () => {
  test("shows the volume and each lift's next target with its reason", async () => {
    await openSummary(createTraining({ date: TODAY }));

    expect(screen.getByText('1,500')).toBeOnTheScreen();
    expect(screen.getByText('105 kg')).toBeOnTheScreen();
    expect(screen.getByText('Last time felt easy at 100 kg, so +5 kg.')).toBeOnTheScreen();
  });

  test('Override keeps the next target at the load just lifted', async () => {
    await openSummary(createTraining({ date: TODAY }));

    await pressButton('Override');

    expect(await screen.findByText('Your call: 100 kg, the same as last time.')).toBeOnTheScreen();
  });

  test('Undo restores an overridden target', async () => {
    await openSummary(createTraining({ date: TODAY }));
    await pressButton('Override');

    await pressButton('Undo');

    expect(await screen.findByText('105 kg')).toBeOnTheScreen();
  });

  test('announces a record over a set from an earlier season', async () => {
    await openSummary(createTraining(), [
      createTraining({ date: '2025-10-06', slot: { targetKg: 95 } }),
    ]);

    expect(screen.getByText('New record')).toBeOnTheScreen();
  });

  test('a correction changes the next target', async () => {
    await openSummary(createTraining());

    await pressButton(/Set 3/);
    await pressRadio('Effort 10');
    await pressButton('Save');

    expect(await screen.findByText('95 kg')).toBeOnTheScreen();
  });

  test('asks for the effort of a set that is filled in afterwards', async () => {
    await openSummary(createTraining({ sets: [{}, {}] }));

    await pressButton(/Set 3/);
    await pressButton('Save');

    expect(await screen.findByText('Choose how hard it felt.')).toBeOnTheScreen();
  });

  test('deletes the session with its sets', async () => {
    const { api } = await openSummary(createTraining());

    await pressButton('Delete session');
    await pressButton('Delete');
    await syncApp();

    expect([...api.listRecords('sessions'), ...api.listRecords('sets')]).toEqual([]);
  });
});

describe('history', () => {
  test('says what to do when it is empty', async () => {
    await renderApp({ url: '/history' });

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  test('opens a session from a month that start-up does not load', async () => {
    await renderApp({
      url: '/history',
      records: toRecords([createTraining({ date: '2025-10-06' })]),
    });

    await pressButton(/3 sets · 1,500 kg/);

    expect(await screen.findByText('6 Oct 2025')).toBeOnTheScreen();
  });
});

describe('one-rep maxes', () => {
  async function enterSquat(kg: string) {
    await pressButton(/Back squat/);
    await fireEvent.changeText(screen.getByLabelText('Weight'), kg);
  }

  test('shows the estimate from logged sets', async () => {
    await renderApp({ url: '/one-rep-maxes', records: toRecords([createTraining()]) });

    expect(await screen.findByText('117 kg')).toBeOnTheScreen();
  });

  test('works out an estimate from a set', async () => {
    await renderApp({ url: '/one-rep-maxes' });

    await enterSquat('120');
    await fireEvent.changeText(screen.getByLabelText('Reps'), '5');
    await pressButton('Save');

    expect(await screen.findByText('140 kg')).toBeOnTheScreen();
  });

  test('stores a tested figure', async () => {
    const records = { profile: [createProfile({ oneRmMode: 'tested' })] };
    const { api } = await renderApp({ url: '/one-rep-maxes', records });

    await enterSquat('152,5');
    await pressButton('Save');
    await syncApp();

    expect(api.listRecords('oneRms')).toMatchObject([
      { exerciseId: 'backSquat', kg: 152.5, source: 'tested' },
    ]);
  });

  test('refuses an impossible figure at its field', async () => {
    await renderApp({ url: '/one-rep-maxes' });

    await enterSquat('1050');
    await pressButton('Save');

    expect(await screen.findByText(/from 10 to 500/)).toBeOnTheScreen();
  });

  test('offers no tested mode under 18', async () => {
    await renderApp({ url: '/one-rep-maxes', account: { dateOfBirth: '2009-12-01' } });

    expect(screen.queryByRole('radio', { name: 'Tested' })).toBeNull();
  });
});

describe('a session with an exercise from a newer app version', () => {
  const { session, sets } = createTraining({ date: TODAY, slot: { exerciseId: 'newLift' } });

  test('asks for an update in place of the session player', async () => {
    await renderApp({
      url: `/session/${session.id}`,
      records: { sessions: [{ ...session, finishedAt: null }], sets },
    });

    expect(await screen.findByText(/Update Eighty to carry on/)).toBeOnTheScreen();
  });

  test('lists its sets without offering a correction', async () => {
    await renderApp({ url: `/summary/${session.id}`, records: { sessions: [session], sets } });

    expect((await screen.findAllByRole('button', { name: /100 kg/ }))[0]).toBeDisabled();
  });
});
