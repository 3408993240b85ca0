import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { playCue } from '@/services/cues';
import type { Fixture } from '@/types/records';
import { createAccount, createFixture, createProfile } from '@test/factories/records';
import { createHeadInjuryEvent, createPainReport } from '@test/factories/safety';
import { pressButton } from '@test/support/pressControls';
import {
  advanceTime,
  type AppOptions,
  confirmPickerValue,
  renderApp,
} from '@test/support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@/services/cues', () => ({ playCue: jest.fn() }));

const EXPIRED_ACCOUNT = createAccount({
  entitlement: { product: 'yearly', status: 'expired', expiresAt: '2026-10-01T08:00:00Z' },
});

/** Opens the warm-up at `time` on the day of a game that kicks off at 15:00. */
function openWarmUp(
  time: string,
  { fixture, ...options }: AppOptions & { fixture?: Partial<Fixture> } = {},
) {
  return renderApp({
    url: '/match-warm-up',
    now: `2026-10-17T${time}`,
    ...options,
    records: { extraFixtures: [createFixture(fixture)], ...options.records },
  });
}

async function chooseKickoff(fieldName: RegExp, time: string) {
  await pressButton(fieldName);
  await confirmPickerValue(time);
}

beforeEach(() => jest.clearAllMocks());

test('counts down to a start 35 minutes before kickoff', async () => {
  await openWarmUp('13:00:00');

  expect(await screen.findByRole('timer')).toHaveTextContent('1:25:00');
});

test('starts by itself', async () => {
  await openWarmUp('14:24:58');

  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Jog and pass' })).toBeOnTheScreen();
});

test('joins at the current step when opened late', async () => {
  await openWarmUp('14:41:30');

  expect(await screen.findByRole('heading', { name: 'Build-up runs' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('2:30');
});

test('tells a late player to warm up before sprinting', async () => {
  await openWarmUp('14:41:30');

  expect(await screen.findByText(/Never sprint or take contact cold/)).toBeOnTheScreen();
});

test('plays no cue on opening', async () => {
  await openWarmUp('14:41:30');

  expect(playCue).not.toHaveBeenCalled();
});

test.each([
  ['14:29:58', 'stepChange'],
  ['14:59:58', 'timerEnd'],
])('from %s, the next step plays the %s cue once', async (time, cue) => {
  await openWarmUp(time);

  await advanceTime(4000);

  expect(jest.mocked(playCue).mock.calls).toEqual([[cue, { isSoundOn: true }]]);
});

test('keeps the screen awake during a step', async () => {
  await openWarmUp('14:41:30');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('a tick re-renders the timer and not its card', async () => {
  await openWarmUp('14:41:30');
  // The card calls `useKeepAwake` once in every render.
  jest.mocked(useKeepAwake).mockClear();

  await advanceTime(3000);

  expect(screen.getByRole('timer')).toHaveTextContent('2:27');
  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('gives a 35+ player strides', async () => {
  await openWarmUp('14:41:30', { records: { profile: [createProfile({ over35: true })] } });

  expect(await screen.findByRole('heading', { name: 'Strides' })).toBeOnTheScreen();
});

test('asks for an unknown kickoff and counts back from the answer', async () => {
  await openWarmUp('13:00:00', { fixture: { kickoffTime: null } });

  await chooseKickoff(/^Kick-off time/, '14:00');

  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});

test('keeps a delayed kickoff after a restart', async () => {
  const app = await openWarmUp('14:41:30');
  await chooseKickoff(/^Running late/, '15:30');

  await app.restart('/match-warm-up');

  expect(await screen.findByText('Kick-off 15:30')).toBeOnTheScreen();
});

test('passes a delayed kickoff on to Today', async () => {
  const app = await openWarmUp('14:41:30');
  await chooseKickoff(/^Running late/, '15:30');

  await app.restart('/');

  expect(await screen.findByText(/15:30/)).toBeOnTheScreen();
});

test('is over after kickoff', async () => {
  await openWarmUp('15:10:00');

  expect(await screen.findByText('Go well')).toBeOnTheScreen();
});

test('names the next game on a day without one', async () => {
  await openWarmUp('09:00:00', { fixture: { date: '2026-10-24' } });

  expect(await screen.findByText(/Your next game is Sat 24 Oct, against Holt/)).toBeOnTheScreen();
});

test('warns about an open pain report', async () => {
  await openWarmUp('14:00:00', { records: { painReports: [createPainReport()] } });

  expect(await screen.findByText(/reported pain: Knee/)).toBeOnTheScreen();
});

test('shows the paywall without a subscription', async () => {
  await openWarmUp('14:41:30', { account: EXPIRED_ACCOUNT });

  expect(await screen.findByText('Unlock your week')).toBeOnTheScreen();
});

test('shows a head-injury lock in place of the warm-up and the paywall', async () => {
  await openWarmUp('14:41:30', {
    account: EXPIRED_ACCOUNT,
    records: { headInjuryEvents: [createHeadInjuryEvent('opened', 0)] },
  });

  expect(await screen.findByText('Training locked')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});
