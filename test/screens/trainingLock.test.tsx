import { act, screen } from 'expo-router/testing-library';

import { signIn, signOut } from '@/services/authentication';
import { IN_MEMORY_TOKEN } from '@dev/inMemoryApi/addAccountRoutes';
import { createCheckIn, createDecision, createSession, createSlot } from '@test/factories/records';
import {
  createCaseEvents,
  createHeadInjuryEvent,
  createIllnessReport,
  createPainReport,
} from '@test/factories/safety';
import { pressButton } from '@test/support/pressControls';
import { advanceTime, type AppOptions, renderAppWithGames, syncApp } from '@test/support/renderApp';

const PREVIEW_URL = '/plan/2026-10-12:strength:0';
const SATURDAY = '2026-10-17T14:00:00';
const STARTED_SESSION = createSession({ id: 'started', finishedAt: null });
const TRAINING_CONTROLS =
  /Start|Resume|Open session|Do it today|Log set|warm-up|Override|Add prehab|^Move /i;

function renderOpenCase({ records, ...options }: AppOptions = {}) {
  return renderAppWithGames({
    ...options,
    records: { headInjuryEvents: createCaseEvents(1), ...records },
  });
}

async function expectLock(title = 'Training locked') {
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: TRAINING_CONTROLS })).toHaveLength(0);
}

const TRAINING_PATHS: [string, AppOptions][] = [
  ['Today', { url: '/' }],
  ['Today on a match day', { url: '/', now: SATURDAY }],
  ['Today with a session in progress', { url: '/', records: { sessions: [STARTED_SESSION] } }],
  ['Week', { url: '/week' }],
  ['a link to a planned session', { url: PREVIEW_URL }],
  [
    'a link to a session in progress',
    { url: '/session/started', records: { sessions: [STARTED_SESSION] } },
  ],
  ['a link to the match warm-up', { url: '/match-warm-up', now: SATURDAY }],
];

describe.each(TRAINING_PATHS)('%s', (_path, options) => {
  test('offers training without a lock', async () => {
    await renderAppWithGames(options);

    expect(await screen.findAllByRole('button', { name: TRAINING_CONTROLS })).not.toHaveLength(0);
  });

  test('is locked by a head injury', async () => {
    const app = await renderOpenCase(options);

    await expectLock();
    expect(app.getPathname()).toBe(options.url);
  });

  test.each([
    [
      'an emergency',
      { painReports: [createPainReport({ area: 'neck', redFlags: ['neckImpact'] })] },
    ],
    ['a fever', { illnessReports: [createIllnessReport()] }],
  ])('is paused by %s', async (_cause, records) => {
    await renderAppWithGames({ ...options, records: { ...options.records, ...records } });

    await expectLock('Training paused');
  });
});

test.each(['/', '/week', PREVIEW_URL, '/match-warm-up'])(
  '%s shows an unpaid player the lock ahead of the paywall',
  async (url) => {
    await renderOpenCase({ url, account: { entitlement: null } });

    await expectLock();
  },
);

test('no stored override lifts the lock', async () => {
  await renderOpenCase({
    url: PREVIEW_URL,
    records: {
      decisions: [
        createDecision({ useRecovery: true, overrides: ['safety.headInjuryLock', 'timeFit'] }),
      ],
      checkIns: [createCheckIn({ overridden: true })],
    },
  });

  await expectLock();
});

test('a notification from before the injury opens the lock', async () => {
  const { services } = await renderOpenCase({
    url: '/safety',
    records: { sessions: [STARTED_SESSION] },
  });

  await act(() => services.notifications.emitTap('/session/started'));

  expect(await screen.findByText('Session stopped')).toBeOnTheScreen();
});

test('a case from a second phone stops the session in progress', async () => {
  const { api } = await renderAppWithGames({
    url: '/session/started',
    records: { sessions: [STARTED_SESSION] },
  });

  api.saveRecord('headInjuryEvents', createHeadInjuryEvent('opened', 0));
  await syncApp();

  await expectLock();
});

test('the check-in skips its jumps', async () => {
  await renderOpenCase({ url: '/check-in' });

  expect(await screen.findByText(/No jumping while training is locked/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /jumps/i })).toBeNull();
});

test.each(['/week', '/fixtures'])('%s marks rugby as not cleared', async (url) => {
  await renderOpenCase({ url });

  expect(await screen.findAllByText('Not cleared')).not.toHaveLength(0);
});

test('a case opened offline survives a restart', async () => {
  const app = await renderAppWithGames({ url: '/head-injury/report' });
  app.api.isOffline = true;

  await pressButton('Confirm and lock training');
  await app.restart('/');

  await expectLock();
});

test('a case opened offline survives signing out and in', async () => {
  const app = await renderAppWithGames({ url: '/head-injury/report' });
  app.api.isOffline = true;
  await pressButton('Confirm and lock training');
  await advanceTime(0);

  await act(() => signOut(app.services));
  await act(() => signIn(app.services, IN_MEMORY_TOKEN, app.api.account));

  await expectLock();
});

test('symptoms from a second phone lock a closed case again', async () => {
  const headInjuryEvents = [...createCaseEvents(6), createHeadInjuryEvent('doctorCleared', 21)];
  const { api } = await renderAppWithGames({
    now: '2026-11-02T09:00:00',
    account: {
      entitlement: { product: 'yearly', status: 'active', expiresAt: '2027-10-12T08:00:00Z' },
    },
    records: { headInjuryEvents },
  });
  await screen.findByRole('button', { name: 'Start session' });

  api.saveRecord('headInjuryEvents', createHeadInjuryEvent('symptoms', 19));
  await syncApp();

  await expectLock();
});

test('an illness pause lifts by itself when its time is up', async () => {
  const illnessReports = [
    createIllnessReport({ reportedAt: '2026-10-10T07:00:00Z', endedAt: '2026-10-11T07:01:00Z' }),
  ];
  await renderAppWithGames({ records: { illnessReports } });
  await screen.findByText('Training resumes Mon 12 Oct at 08:01');

  await advanceTime(90_000);

  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

test('a red flag removes its exercises from the session in progress', async () => {
  const slots = [createSlot(), createSlot({ id: 'push', exerciseId: 'benchPress' })];
  const painReports = [createPainReport({ redFlags: ['deformity'] })];

  await renderAppWithGames({
    url: '/session/started',
    records: { sessions: [{ ...STARTED_SESSION, slots }], painReports },
  });
  await pressButton(/^Skip/);

  expect(await screen.findByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
});

test('a red flag replaces the match warm-up', async () => {
  const painReports = [createPainReport({ redFlags: ['deformity'] })];

  await renderAppWithGames({ url: '/match-warm-up', now: SATURDAY, records: { painReports } });

  await expectLock("Don't play on it");
});
