import { expect, test, type Page } from '@playwright/test';

import { createFixture, createProfile, createSaturdayFixtures } from '@test/factories/records';
import { createHeadInjuryEvent, createPainReport } from '@test/factories/safety';
import { createTraining, toRecords } from '@test/factories/training';

import { launchApp, restartAppAt } from '../support/app';
import { createPlayer, putRecords } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { blockClipDownloads, uploadClip } from '../support/clips';
import { getVisibleText } from '../support/controls';

/** Scrolls `text` to the middle of the screen and captures the screen. */
async function captureScrolledTo(page: Page, text: string, name: string) {
  const element = getVisibleText(page, text);
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('exercise detail', async ({ page }) => {
  const trainings = ['2026-09-14', '2026-09-21', '2026-09-28', '2026-10-05'].map((date, index) =>
    createTraining({ date, slot: { targetKg: 92.5 + index * 5 } }),
  );
  const records = toRecords(trainings);
  await launchApp(page, { player: await createPlayer({ records }), path: '/exercise/backSquat' });
  await captureScrolledTo(page, 'How to do it', 'exercise-top');
  await captureScrolledTo(page, 'Mon 28 Sep', 'exercise-history');

  await page.goto('/exercise/dumbbellRomanianDeadlift');
  await captureScrolledTo(page, 'Nothing logged yet', 'exercise-no-history');

  await page.goto('/exercise/tyreFlip');
  await captureScrolledTo(page, 'Exercise not found', 'exercise-not-found');
});

test('exercise clip', async ({ page }) => {
  await uploadClip(page, 'stairStepUp');
  const player = await createPlayer({ records: { painReports: [createPainReport()] } });
  await launchApp(page, { player, path: '/exercise/stairStepUp' });
  await expect(page.locator('video')).toBeVisible();
  await captureScreen(page, 'exercise-clip');

  await blockClipDownloads(page);
  await page.reload();
  await captureScrolledTo(page, "The clip didn't load", 'exercise-clip-failed');
});

test("a session's exercises", async ({ page }) => {
  const records = {
    extraFixtures: createSaturdayFixtures(),
    profile: [createProfile({ lineoutRole: 'lifter' })],
  };
  await launchApp(page, {
    player: await createPlayer({ records }),
    path: '/plan/2026-10-12:strength:0',
  });
  await captureScrolledTo(page, 'Barbell row', 'slot-list-main');
  await captureScrolledTo(page, 'Band neck hold', 'slot-list-protected');
});

test('coaching rules', async ({ page }) => {
  await launchApp(page, { path: '/rules' });
  await captureScrolledTo(page, 'Planning your week', 'rules-list');
  await page.getByLabel('Search the rules').fill('cricket');
  await captureScrolledTo(page, 'No rule matches', 'rules-no-results');

  for (const [title, name] of [
    ['Nordic curls every week', 'rule-sources'],
    ['Lineout work', 'rule-judgement'],
  ]) {
    await page.goto('/rules');
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, name);
  }
  await page.goto('/rules/unknown');
  await captureScrolledTo(page, 'Rule not found', 'rule-not-found');
});

test('match warm-up', async ({ page }) => {
  const extraFixtures = [
    createFixture({ opponent: 'Old Wimbledonians and District Second XV' }),
    createFixture({ date: '2026-10-18', kickoffTime: null }),
  ];
  const player = await createPlayer({ records: { extraFixtures } });
  await launchApp(page, { player, path: '/match-warm-up' });
  await captureScrolledTo(page, 'No game today', 'match-warm-up-no-game');

  for (const [now, text, state] of [
    ['2026-10-17T13:00', 'Warm-up starts in', 'waiting'],
    ['2026-10-17T14:40', 'Step 5 of 8', 'running'],
    ['2026-10-17T15:05', 'Go well', 'finished'],
    ['2026-10-18T10:00', 'When is kick-off?', 'unknown-kickoff'],
  ]) {
    await restartAppAt(page, `${now}:00+01:00`, '/match-warm-up');
    await captureScrolledTo(page, text, `match-warm-up-${state}`);
  }

  await putRecords(player, { headInjuryEvents: [createHeadInjuryEvent('opened', 0)] });
  await page.reload();
  await captureScrolledTo(page, 'Training locked', 'match-warm-up-locked');
});
