import { expect, test, type Page } from '@playwright/test';

import { addDays } from '@/domain/calendar';
import {
  createCheckIn,
  createFixture,
  createProfile,
  createSaturdayFixtures,
  createSeason,
  createSession,
  TODAY,
} from '@test/factories/records';

import { createHeadInjuryEvent } from '@test/factories/safety';

import { launchApp, restartAppAt } from '../support/app';
import { createPlayer, putRecords, type Records } from '../support/backend';
import { captureAtText, captureScreen } from '../support/captureScreen';
import { getDayRow, startSessionDrag } from '../support/week';

const OPPONENTS = ['Holt', 'Ipswich', 'Shelford', 'Braintree', 'Harlow', 'Colchester', 'Diss'];
const BYE_WEEK_INDEXES = [3, 11, 16, 17, 22, 27];
const FIXTURES = Array.from({ length: 34 }, (_, index) =>
  createFixture({
    date: addDays('2026-09-05', index * 7),
    opponent: OPPONENTS[(index + 1) % OPPONENTS.length],
    home: index % 2 === 1,
    importance: index % 12 === 6 ? 'big' : 'normal',
  }),
).filter((_, index) => !BYE_WEEK_INDEXES.includes(index));
const ONE_RMS = Object.entries({ backSquat: 130, benchPress: 100, barbellRow: 90 }).map(
  ([exerciseId, kg]) => ({
    id: crypto.randomUUID(),
    exerciseId,
    kg,
    source: 'estimated' as const,
    recordedAt: '2026-10-01T08:00:00Z',
  }),
);

async function launchSeason(
  page: Page,
  records: Records = {},
  options: { path?: string; now?: string } = {},
) {
  const player = await createPlayer({
    records: { extraFixtures: FIXTURES, oneRms: ONE_RMS, ...records },
  });
  await launchApp(page, { player, ...options });
  return player;
}

test('Today through a week', async ({ page }) => {
  await launchSeason(page);
  await captureAtText(page, 'Start session', 'today-session');
  await restartAppAt(page, '2026-10-13T08:00:00+01:00');
  await captureAtText(page, 'Do it today', 'today-missed');
  await page.getByRole('button', { name: 'Skip' }).click();
  await restartAppAt(page, '2026-10-15T08:00:00+01:00');
  await captureAtText(page, 'Power primer', 'today-primer');
  await restartAppAt(page, '2026-10-17T08:00:00+01:00');
  await captureAtText(page, 'Match day', 'today-match');
});

for (const colour of ['amber', 'red'] as const) {
  test(`Today when the check-in is ${colour}`, async ({ page }) => {
    await launchSeason(page, { checkIns: [createCheckIn({ colour, lowSignals: ['sleep'] })] });
    await captureAtText(page, /below your normal/, `today-${colour}`);
  });
}

test('Today once the session is done, and the rest day after', async ({ page }) => {
  await launchSeason(page, { sessions: [createSession()] });
  await captureAtText(page, 'Done today', 'today-done');
  await restartAppAt(page, '2026-10-14T08:00:00+01:00');
  await captureAtText(page, 'Rest day', 'today-rest');
});

test('Today with no games', async ({ page }) => {
  await launchSeason(page, { extraFixtures: [] });
  await captureAtText(page, 'No games yet', 'today-no-games');
});

test('Today in a break', async ({ page }) => {
  await launchSeason(page, {
    seasons: [createSeason({ breaks: [{ start: TODAY, end: '2026-10-25' }] })],
    extraFixtures: [createFixture({ date: '2026-10-31' })],
    checkIns: [createCheckIn()],
  });
  await captureAtText(page, 'Maintenance', 'today-break');
});

test('Today after the season', async ({ page }) => {
  const seasons = [createSeason({ seasonEnd: '2026-10-04', breaks: [], unavailableWeekdays: [0] })];
  await launchSeason(page, {
    seasons,
    extraFixtures: FIXTURES.slice(0, 4),
    checkIns: [createCheckIn()],
  });
  await captureAtText(page, "That's the season", 'today-season-over');
});

test('Today without a subscription', async ({ page }) => {
  await launchApp(page, {
    player: await createPlayer({
      entitlement: 'expired',
      records: { extraFixtures: createSaturdayFixtures() },
    }),
  });
  await captureAtText(page, /Next game/, 'today-unpaid');
});

test('Today and Week during a head injury', async ({ page }) => {
  await launchSeason(page, {
    headInjuryEvents: [
      createHeadInjuryEvent('opened', 0, {
        time: '06:00',
        id: crypto.randomUUID(),
        caseId: crypto.randomUUID(),
      }),
    ],
  });
  await captureAtText(page, 'Not cleared', 'today-locked');
  await page.goto('/week');
  await captureAtText(page, 'Not cleared', 'week-locked');
});

test('Week, a drag and its refusal', async ({ page }) => {
  await launchSeason(page, {}, { path: '/week' });
  await captureAtText(page, 'Power primer', 'week');
  await startSessionDrag(page, 'Strength', getDayRow(page, 'Wednesday'));
  await captureScreen(page, 'week-dragging');
  await page.mouse.up();
  await page.getByRole('button', { name: 'Undo' }).click();
  await startSessionDrag(page, 'Strength', getDayRow(page, 'Friday'));
  await page.mouse.up();
  await captureAtText(page, /stays on Monday/, 'week-refused');
  await page.getByRole('button', { name: 'Move Strength to another day' }).click();
  await captureAtText(page, 'Where it is now', 'week-move-sheet');
});

test('Week after a game moves', async ({ page }) => {
  const fixture = createFixture({ opponent: 'Old Haberdashers and Merchant Taylors Veterans' });
  const player = await launchSeason(
    page,
    { extraFixtures: [fixture], profile: [createProfile({ over35: true })] },
    { path: '/week' },
  );
  await expect(page.getByText('Power primer')).toBeVisible();
  await putRecords(player, {
    extraFixtures: [{ ...fixture, date: '2026-10-18', kickoffTime: null }],
  });
  await captureAtText(page, 'Your plan has changed', 'week-changed');
});

test('session preview', async ({ page }) => {
  await launchSeason(page, {}, { path: `/plan/${TODAY}:strength:0` });
  await captureAtText(page, 'Back squat', 'preview');
  await page.goto(`/plan/${TODAY}:speed:0`);
  await captureAtText(page, 'Not in your plan', 'preview-missing');
});

test('season', async ({ page }) => {
  await launchSeason(page, {}, { path: '/season' });
  await captureAtText(page, 'First half', 'season');
});
