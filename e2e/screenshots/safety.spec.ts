import { expect, type Page, test } from '@playwright/test';

import { createSaturdayFixtures } from '@test/factories/records';
import {
  createCaseEvents,
  createHeadInjuryEvent,
  createIllnessReport,
  createPainReport,
  getCaseInstant,
} from '@test/factories/safety';

import { launchApp, openTab } from '../support/app';
import { createPlayer } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { completeClearCheck, pressButton, tickCheckbox } from '../support/safety';

async function captureWithHeading(page: Page, heading: string, name: string) {
  await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
  await captureScreen(page, `safety-${name}`);
}

async function captureBottom(page: Page, name: string) {
  await page
    .getByText('not medical advice')
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, `safety-${name}-bottom`);
}

test('reporting a head injury', async ({ page }) => {
  await launchApp(page, {
    player: await createPlayer({ records: { extraFixtures: createSaturdayFixtures() } }),
    path: '/safety',
  });
  await captureWithHeading(page, 'Knock to the head?', 'tab');
  await pressButton(page, 'Possible head injury');
  await captureWithHeading(page, 'Possible head injury', 'head-report');
  await pressButton(page, 'Confirm and lock training');
  await captureWithHeading(page, 'Emergency signs', 'head-emergency');
  await pressButton(page, 'Next');
  await captureWithHeading(page, 'Urgent care', 'head-urgent');
  await pressButton(page, 'Next');
  await captureWithHeading(page, 'The first 24 hours', 'head-first-day');
  await pressButton(page, 'See my return timeline');
  await completeClearCheck(page);
  await captureWithHeading(page, 'Relative rest', 'head-waiting');
  await openTab(page, 'Today');
  await captureWithHeading(page, 'Training locked', 'today-locked');
  await openTab(page, 'Week');
  await captureWithHeading(page, 'Training locked', 'week-locked');
});

test('a symptom check at stage 3', async ({ page }) => {
  const player = await createPlayer({ records: { headInjuryEvents: createCaseEvents(3) } });
  await launchApp(page, { player, path: '/safety', now: getCaseInstant(4, '12:00').toISOString() });
  await captureWithHeading(page, 'Light exercise', 'head-stage');
  await captureBottom(page, 'head-stage');
  await pressButton(page, "Today's symptom check");
  await tickCheckbox(page, 'A fit or seizure');
  await captureWithHeading(page, 'Any of these?', 'check-emergency');
  await tickCheckbox(page, 'A fit or seizure');
  await pressButton(page, 'None of these');
  await tickCheckbox(page, 'Dizzy or light-headed');
  await captureWithHeading(page, 'How is your head?', 'check-symptoms');
  await pressButton(page, 'Save symptoms');
  await captureWithHeading(page, 'Daily life', 'head-setback');
  await pressButton(page, /Summary for your doctor/);
  await captureWithHeading(page, 'Case summary', 'head-summary');
  await page.goto('/head-injury/ruled-out');
  await captureWithHeading(page, 'You had symptoms today', 'closure-refused');
});

test('a clearance at stage 6', async ({ page }) => {
  const headInjuryEvents = [...createCaseEvents(6), createHeadInjuryEvent('clearCheck', 22)];
  const player = await createPlayer({ records: { headInjuryEvents } });
  await launchApp(page, {
    player,
    path: '/safety',
    now: getCaseInstant(22, '12:00').toISOString(),
  });
  await pressButton(page, 'A doctor has cleared me');
  await pressButton(page, 'Confirm and close case');
  await captureWithHeading(page, 'Cleared by a doctor?', 'clearance');
  await tickCheckbox(page, 'A doctor has examined me');
  await pressButton(page, 'Confirm and close case');
  await captureWithHeading(page, 'Case summary', 'head-closed');
  await page.goto('/head-injury/check');
  await captureWithHeading(page, 'No open head injury', 'no-case');
});

test('reporting pain', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/pain/report' });
  await page.getByRole('radio', { name: 'Knee' }).click();
  await captureWithHeading(page, 'Where does it hurt?', 'pain-area');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: '6 out of 10' }).click();
  await captureWithHeading(page, 'How bad is it?', 'pain-score');
  await pressButton(page, 'Continue');
  await tickCheckbox(page, 'It locks or gives way');
  await captureWithHeading(page, 'Any of these?', 'pain-red-flags');
  await pressButton(page, 'Save and get advice');
  await captureWithHeading(page, 'Seek medical help', 'pain-same-day');
});

test('open reports', async ({ page }) => {
  const reportedAt = getCaseInstant(-1, '12:00').toISOString();
  const painReports = [createPainReport({ area: 'shoulder', reportedAt })];
  const illnessReports = [createIllnessReport({ symptoms: ['runnyNose'], reportedAt })];
  await launchApp(page, {
    player: await createPlayer({ records: { painReports, illnessReports } }),
  });
  await captureWithHeading(page, 'Shoulder: how is it?', 'pain-follow-up');
  await openTab(page, 'Safety');
  await captureWithHeading(page, 'Open reports', 'tab-reports');
  await pressButton(page, /Shoulder, 5 out of 10/);
  await captureWithHeading(page, 'Train around it', 'pain-moderate');
});

test('a pain emergency', async ({ page }) => {
  const painReports = [createPainReport({ area: 'neck', redFlags: ['neckImpact'] })];
  await launchApp(page, {
    player: await createPlayer({ records: { painReports } }),
    path: '/pain/pain',
  });
  await captureWithHeading(page, 'Get help now', 'pain-emergency');
});

test('the match warm-up under a red flag', async ({ page }) => {
  const painReports = [createPainReport({ redFlags: ['deformity'] })];
  await launchApp(page, {
    player: await createPlayer({ records: { painReports } }),
    path: '/match-warm-up',
  });
  await captureWithHeading(page, "Don't play on it", 'pain-no-play');
});

test('reporting an illness', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/illness/report' });
  await tickCheckbox(page, 'Fever or chills');
  await captureWithHeading(page, 'What have you got?', 'illness-report');
  await pressButton(page, 'Save and get advice');
  await captureWithHeading(page, "Rest, don't train", 'illness-advice');
  await pressButton(page, 'My symptoms have ended');
  await pressButton(page, "Yes, they've ended");
  await captureWithHeading(page, 'Nearly there', 'illness-return');
});

test('guidance while signed out', async ({ page }) => {
  await launchApp(page, { path: '/guidance' });
  await captureWithHeading(page, 'Head injury', 'guidance');
  await pressButton(page, /Return to rugby/);
  await captureWithHeading(page, 'Return to rugby', 'guidance-stages');
  await page.goto('/guidance/pain-and-illness');
  await captureWithHeading(page, 'Pain and illness', 'guidance-pain');
  await page.goto('/guidance/support');
  await captureWithHeading(page, 'Support lines', 'guidance-support');
});
