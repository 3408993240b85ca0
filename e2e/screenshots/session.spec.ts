import { expect, test, type Page } from '@playwright/test';

import { addDays } from '@/domain/calendar';
import type { Session } from '@/types/records';
import { createSaturdayFixtures, TODAY } from '@test/factories/records';
import { createIllnessReport, createPainReport } from '@test/factories/safety';
import {
  createLoggedSets,
  createOneRm,
  createStartedSession,
  LAST_WEEK,
  toRecords,
  type Training,
} from '@test/factories/training';

import { launchApp, restartAppAt } from '../support/app';
import { createPlayer, createPlayerWithGames, type Records } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';

const LAST_LOADS_KG: Record<string, number> = {
  backSquat: 100,
  benchPress: 80,
  barbellRow: 70,
  romanianDeadlift: 90,
  rearElevatedSplitSquat: 16,
};

function createPastTraining(date: string): Training {
  const session = createStartedSession([], { date, finishedAt: `${date}T07:49:00Z` });
  const sets = createLoggedSets(session, Infinity).map((set) => ({
    ...set,
    kg: LAST_LOADS_KG[set.exerciseId] ?? set.kg,
    rpe: set.exerciseId === 'benchPress' ? 9 : 7,
  }));
  return { session, sets };
}

async function openSession(
  page: Page,
  setCount: number,
  overrides: Partial<Session> = {},
  records: Records = {},
) {
  const lastWeek = createPastTraining(LAST_WEEK);
  const session = createStartedSession([lastWeek], {
    startedAt: `${TODAY}T06:46:00Z`,
    ...overrides,
  });
  const current = { session, sets: createLoggedSets(session, setCount) };
  const player = await createPlayer({
    records: {
      ...toRecords([lastWeek, current]),
      extraFixtures: createSaturdayFixtures(),
      ...records,
    },
  });
  await launchApp(page, { player, path: `/session/${session.id}` });
}

/** Of two matches, the last is the one in the open sheet. */
async function pressLastButton(page: Page, name: string | RegExp) {
  await getButton(page, name).last().click();
}

test('warm-up and main lift', async ({ page }) => {
  await openSession(page, 0);
  await expect(page.getByRole('button', { name: 'Start warm-up' })).toBeVisible();
  await captureScreen(page, 'session-warm-up');

  await pressLastButton(page, 'Skip warm-up');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'session-first-set');

  await pressLastButton(page, /effort 7/);
  await expect(page.getByRole('button', { name: 'Skip rest' })).toBeVisible();
  await captureScreen(page, 'session-rest');

  await page.getByLabel('Weight in kg').fill('102.5');
  await page.getByLabel('Reps', { exact: true }).fill('10');
  await captureScreen(page, 'session-long-figures');

  await page.getByLabel('Weight in kg').fill('1050');
  await pressLastButton(page, /effort 7/);
  await captureScreen(page, 'session-invalid');

  await pressLastButton(page, /Set 1/);
  await captureScreen(page, 'session-edit-set');
});

test('superset and sheets', async ({ page }) => {
  await openSession(page, 4);
  await expect(page.getByText(/Superset · round/)).toBeVisible();
  await captureScreen(page, 'session-superset');

  await pressLastButton(page, /^Swap/);
  await captureScreen(page, 'session-swap');

  await pressLastButton(page, 'Close');
  await pressLastButton(page, /All exercises/);
  await captureScreen(page, 'session-overview');

  await page.getByText('Discard session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-options');

  await pressLastButton(page, /neck/i);
  await captureScreen(page, 'session-hold');

  await pressLastButton(page, /^Start .* timer/);
  await captureScreen(page, 'session-hold-running');

  await pressLastButton(page, 'Leave the session running');
  await expect(page.getByRole('button', { name: 'Resume session' })).toBeVisible();
  await captureScreen(page, 'session-today-in-progress');
});

test('last set and summary', async ({ page }) => {
  await openSession(page, Infinity, { startedAt: `${TODAY}T06:06:00Z` });
  await expect(page.getByText("That's the lot")).toBeVisible();
  await captureScreen(page, 'session-all-done');

  await pressLastButton(page, 'Finish session');
  await expect(page.getByText('Next time')).toBeVisible();
  await captureScreen(page, 'summary');

  await page.getByRole('heading', { name: 'Barbell row' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-sets');
});

test('locked session', async ({ page }) => {
  await openSession(
    page,
    2,
    {},
    {
      illnessReports: [createIllnessReport()],
    },
  );
  await expect(page.getByText('The 2 sets you logged are saved.')).toBeVisible();
  await captureScreen(page, 'session-locked');
});

test('pain during a session', async ({ page }) => {
  await openSession(page, 1, {}, { painReports: [createPainReport({ area: 'knee', score: 7 })] });
  await expect(page.getByText('Changed for your pain')).toBeVisible();
  await captureScreen(page, 'session-pain');

  await pressLastButton(page, 'Changed for your pain');
  await captureScreen(page, 'session-pain-reasons');
});

test('session left on an earlier day', async ({ page }) => {
  await openSession(page, 5, {
    date: '2026-10-08',
    planKey: `${LAST_WEEK}:power:0`,
    startedAt: '2026-10-08T06:46:00Z',
  });
  await pressLastButton(page, 'Leave the session running');
  await expect(page.getByText(/Left unfinished/)).toBeVisible();
  await captureScreen(page, 'session-today-unfinished');

  await restartAppAt(page, '2026-10-16T07:00:00Z');
  await expect(page.getByText('No heavy legs the day before a game.')).toBeVisible();
  await captureScreen(page, 'session-today-before-game');
});

test('first session with no one-rep max', async ({ page }) => {
  const player = await createPlayerWithGames();
  await launchApp(page, { player });
  await pressLastButton(page, 'Start session');
  await pressLastButton(page, 'Skip warm-up');
  await pressLastButton(page, /effort 1–5/);
  await captureScreen(page, 'session-find-load');

  await pressLastButton(page, /All exercises/);
  await pressLastButton(page, /Switch to home/);
  await captureScreen(page, 'session-home');
});

test('empty states', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/history' });
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await captureScreen(page, 'history-empty');

  await page.goto('/session/unknown');
  await expect(page.getByText('Session not found')).toBeVisible();
  await captureScreen(page, 'session-not-found');
});

test('history and one-rep maxes', async ({ page }) => {
  const trainings = Array.from({ length: 12 }, (_, index) =>
    createPastTraining(addDays(LAST_WEEK, -5 * index)),
  );
  const oneRms = [createOneRm({ exerciseId: 'trapBarDeadlift', kg: 172.5, source: 'tested' })];
  const player = await createPlayer({ records: { ...toRecords(trainings), oneRms } });
  await launchApp(page, { player, path: '/history' });
  await expect(page.getByText('October 2026')).toBeVisible();
  await captureScreen(page, 'history');

  await page.goto('/one-rep-maxes');
  await expect(page.getByText('172.5 kg')).toBeVisible();
  await captureScreen(page, 'one-rep-maxes');

  await pressLastButton(page, /Back squat/);
  await page.getByLabel('Reps').fill('3');
  await captureScreen(page, 'one-rep-max-sheet');
});
