import { fireEvent, screen } from 'expo-router/testing-library';

import { createProgressRecords } from '@test/factories/progress';
import { createCheckInHistory } from '@test/factories/readiness';
import { createCheckIn, createFixture } from '@test/factories/records';
import { createTraining, toRecords } from '@test/factories/training';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { type AppOptions, renderApp } from '@test/support/renderApp';

const TRAININGS = [
  createTraining({ date: '2026-03-02', sets: [{ kg: 90, reps: 1 }] }),
  createTraining({ date: '2026-08-31', sets: [{ kg: 100, reps: 1 }] }),
  createTraining({ date: '2026-10-05', sets: [{ kg: 110, reps: 1 }] }),
];
const SQUAT_RECORDS = toRecords(TRAININGS);

function openProgress(records: AppOptions['records'] = {}, options: AppOptions = {}) {
  return renderApp({ url: '/progress', records, ...options });
}

test('a new player is led to enter their maxes', async () => {
  const app = await openProgress();

  await pressButton('Enter your maxes');

  expect(app.getPathname()).toBe('/one-rep-maxes');
});

test('the one-rep max chart summarises months that were not loaded at launch', async () => {
  await openProgress(SQUAT_RECORDS);

  expect(
    await screen.findByRole('adjustable', {
      name: 'Back squat one-rep max: from 90 kg on 2 Mar 2026 to 110 kg on 5 Oct 2026',
    }),
  ).toBeOnTheScreen();
});

test('a screen reader steps back through the points of a chart', async () => {
  await openProgress(SQUAT_RECORDS);
  const chart = await screen.findByRole('adjustable', { name: /Back squat/ });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '31 Aug 2026, 100 kg' });
});

test('a lift is compared with the start of the season', async () => {
  await openProgress(SQUAT_RECORDS);

  expect(await screen.findByText('100 kg → 110 kg')).toBeOnTheScreen();
});

test('a record opens the session that set it', async () => {
  const app = await openProgress(SQUAT_RECORDS);

  await fireEvent.press(await screen.findByText('110 kg × 1'));

  expect(app.getPathname()).toBe(`/summary/${TRAININGS[2]?.session.id}`);
});

test('the recent sessions lead to the whole history', async () => {
  const app = await openProgress(SQUAT_RECORDS);

  await pressButton('All sessions');

  expect(app.getPathname()).toBe('/history');
});

test('another lift can be charted', async () => {
  await openProgress(createProgressRecords(2));

  await pressRadio('Bench press');

  expect(screen.getByRole('adjustable', { name: /^Bench press one-rep max/ })).toBeOnTheScreen();
});

test('readiness counts the check-ins while the normal is building', async () => {
  await openProgress({ checkIns: createCheckInHistory(3, { score: null }) });

  expect(await screen.findByText(/Building your normal: 3 of 7/)).toBeOnTheScreen();
});

test('a rating chart counts the days below the normal', async () => {
  await openProgress({ checkIns: [...createCheckInHistory(7), createCheckIn({ sleep: 1 })] });

  await pressRadio('Sleep');

  expect(
    screen.getByRole('adjustable', { name: 'Sleep: 8 check-ins, 1 below your normal' }),
  ).toBeOnTheScreen();
});

test('a jump on a match day is given with the match and its change from the normal', async () => {
  await openProgress({
    checkIns: [...createCheckInHistory(7, { jumpsCm: [36] }), createCheckIn({ jumpsCm: [33] })],
    extraFixtures: [createFixture({ date: '2026-10-12' })],
  });

  await pressRadio('Jump');

  expect(screen.getByRole('adjustable', { name: /^Jump/ })).toHaveAccessibilityValue({
    text: 'Mon 12 Oct · match, 33 cm (−3)',
  });
});

test('past records stay open to an unpaid player', async () => {
  await openProgress(SQUAT_RECORDS, { account: { entitlement: null } });

  expect(await screen.findByText('Records')).toBeOnTheScreen();
});
