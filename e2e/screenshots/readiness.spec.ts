import { expect, test, type Page } from '@playwright/test';

import { createProgressRecords } from '@test/factories/progress';
import { createCheckInHistory } from '@test/factories/readiness';
import { createCheckIn } from '@test/factories/records';
import { createHeadInjuryEvent } from '@test/factories/safety';
import { createTraining } from '@test/factories/training';

import { launchApp } from '../support/app';
import { createPlayerWithGames, type Records } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { JUMP_TEST_TIMEOUT_MS, setRatings } from '../support/checkIn';
import { pressRadio } from '../support/controls';

async function openRoute(
  page: Page,
  path: string,
  records: Records = {},
  options: Parameters<typeof launchApp>[1] = {},
) {
  const player = await createPlayerWithGames(records);
  await launchApp(page, { player, path, ...options });
}

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('check-in with jumps', async ({ page }) => {
  test.slow();
  const checkIns = createCheckInHistory(10, { jumpsCm: [37] });
  await openRoute(
    page,
    '/check-in',
    { checkIns },
    { motionSensor: { jumpsCm: [34, null, 36, 35] } },
  );
  await expect(page.getByText('Three jumps')).toBeVisible();
  await captureScreen(page, 'check-in-jumps');

  await page.getByRole('button', { name: 'Start jumps' }).click();
  await page.getByText('That counted').waitFor({ timeout: JUMP_TEST_TIMEOUT_MS });
  await page.getByText('As high as you can, then').waitFor();
  await captureScreen(page, 'check-in-jumping');
  await page.getByText('Missed that one').waitFor({ timeout: JUMP_TEST_TIMEOUT_MS });
  await captureScreen(page, 'check-in-jump-missed');

  await page.getByRole('button', { name: 'Try that jump again' }).click();
  await page.getByText('How do you feel?').waitFor({ timeout: JUMP_TEST_TIMEOUT_MS });
  await setRatings(page, { sleep: 1, soreness: 2, mood: 4 });
  await captureScreen(page, 'check-in-ratings');

  await page.getByRole('button', { name: "See today's plan" }).click();
  await captureScreen(page, 'check-in-amber');
  await scrollToText(page, 'Need more than rest?');
  await captureScreen(page, 'check-in-offers');
});

test('check-in on a slow sensor, while the normal is building', async ({ page }) => {
  await openRoute(
    page,
    '/check-in',
    { checkIns: createCheckInHistory(2) },
    { motionSensor: { rateHz: 5 } },
  );
  await page.getByRole('button', { name: 'Start jumps' }).click();
  await page.getByText('No jumps today').waitFor();
  await captureScreen(page, 'check-in-slow-sensor');

  await page.getByRole('button', { name: "See today's plan" }).click();
  await captureScreen(page, 'check-in-building');
});

test('red check-in', async ({ page }) => {
  await openRoute(page, '/check-in', { checkIns: createCheckInHistory(10) });
  await page.getByRole('button', { name: 'Skip jumps' }).click();
  await setRatings(page, { sleep: 1, soreness: 1, energy: 1, mood: 2 });
  await page.getByRole('button', { name: "See today's plan" }).click();
  await captureScreen(page, 'check-in-red');
});

test('check-in under a lock', async ({ page }) => {
  await openRoute(
    page,
    '/check-in',
    { headInjuryEvents: [createHeadInjuryEvent('opened', 0)] },
    { now: '2026-10-13T08:00:00+01:00' },
  );
  await expect(page.getByText('No jumps today')).toBeVisible();
  await captureScreen(page, 'check-in-locked');

  await page.getByRole('button', { name: "See today's plan" }).click();
  await captureScreen(page, 'check-in-locked-result');
});

test('progress with no records', async ({ page }) => {
  await openRoute(page, '/progress');
  await expect(page.getByText('Enter your maxes')).toBeVisible();
  await captureScreen(page, 'progress-empty');
});

test('progress with one point', async ({ page }) => {
  const { session, sets } = createTraining();
  await openRoute(page, '/progress', {
    sessions: [session],
    sets,
    checkIns: [createCheckIn({ score: null })],
  });
  await pressRadio(page, 'Sleep');
  await scrollToText(page, 'This season');
  await captureScreen(page, 'progress-one-point');
});

test('progress in mid-season', async ({ page }) => {
  await openRoute(page, '/progress', createProgressRecords(11));
  await expect(page.getByText('Records', { exact: true })).toBeAttached();
  await captureScreen(page, 'progress');
  await scrollToText(page, 'Readiness');
  await captureScreen(page, 'progress-readiness');
  await pressRadio(page, 'Jump');
  await captureScreen(page, 'progress-jump');
  await scrollToText(page, 'Records');
  await captureScreen(page, 'progress-records');
});

test('progress with hundreds of points', async ({ page }) => {
  test.slow();
  await openRoute(page, '/progress', createProgressRecords(72));
  await page.getByRole('radio', { name: 'All' }).first().click();
  await page.getByRole('radio', { name: 'All' }).last().click();
  await scrollToText(page, 'Back squat · estimated max');
  await captureScreen(page, 'progress-dense');
});

test('reminders', async ({ page }) => {
  await openRoute(page, '/settings/reminders');
  await page.getByRole('switch', { name: 'Morning check-in' }).click();
  await page.getByRole('switch', { name: 'Sessions' }).click();
  await captureScreen(page, 'reminders');
});
