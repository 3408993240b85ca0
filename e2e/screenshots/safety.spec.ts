import { type Page, test } from '@playwright/test';

import {
  createCaseEvents,
  createHeadInjuryEvent,
  createIllnessReport,
  createPainReport,
  getCaseInstant,
} from '@test/factories/safety';

import { launchApp, openTab } from '../support/app';
import { createPlayer, createPlayerWithGames } from '../support/backend';
import { captureAtHeading, captureScreen } from '../support/captureScreen';
import { pressButton, pressCheckbox, pressRadio } from '../support/controls';
import { completeClearCheck } from '../support/safety';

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
    player: await createPlayerWithGames(),
    path: '/safety',
  });
  await captureAtHeading(page, 'Knock to the head?', 'safety-tab');
  await pressButton(page, 'Possible head injury');
  await captureAtHeading(page, 'Possible head injury', 'safety-head-report');
  await pressButton(page, 'Confirm and lock training');
  await captureAtHeading(page, 'Emergency signs', 'safety-head-emergency');
  await pressButton(page, 'Next');
  await captureAtHeading(page, 'Urgent care', 'safety-head-urgent');
  await pressButton(page, 'Next');
  await captureAtHeading(page, 'The first 24 hours', 'safety-head-first-day');
  await pressButton(page, 'See my return timeline');
  await completeClearCheck(page);
  await captureAtHeading(page, 'Relative rest', 'safety-head-waiting');
  await openTab(page, 'Today');
  await captureAtHeading(page, 'Training locked', 'safety-today-locked');
  await openTab(page, 'Week');
  await captureAtHeading(page, 'Training locked', 'safety-week-locked');
});

test('a symptom check at stage 3', async ({ page }) => {
  const player = await createPlayer({ records: { headInjuryEvents: createCaseEvents(3) } });
  await launchApp(page, { player, path: '/safety', now: getCaseInstant(4, '12:00').toISOString() });
  await captureAtHeading(page, 'Light exercise', 'safety-head-stage');
  await captureBottom(page, 'head-stage');
  await pressButton(page, "Today's symptom check");
  await pressCheckbox(page, 'A fit or seizure');
  await captureAtHeading(page, 'Any of these?', 'safety-check-emergency');
  await pressCheckbox(page, 'A fit or seizure');
  await pressButton(page, 'None of these');
  await pressCheckbox(page, 'Dizzy or light-headed');
  await captureAtHeading(page, 'How is your head?', 'safety-check-symptoms');
  await pressButton(page, 'Save symptoms');
  await captureAtHeading(page, 'Daily life', 'safety-head-setback');
  await pressButton(page, /Summary for your doctor/);
  await captureAtHeading(page, 'Case summary', 'safety-head-summary');
  await page.goto('/head-injury/ruled-out');
  await captureAtHeading(page, 'You had symptoms today', 'safety-closure-refused');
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
  await captureAtHeading(page, 'Cleared by a doctor?', 'safety-clearance');
  await pressCheckbox(page, 'A doctor has examined me');
  await pressButton(page, 'Confirm and close case');
  await captureAtHeading(page, 'Case summary', 'safety-head-closed');
  await page.goto('/head-injury/check');
  await captureAtHeading(page, 'No open head injury', 'safety-no-case');
});

test('reporting pain', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/pain/report' });
  await pressRadio(page, 'Knee');
  await captureAtHeading(page, 'Where does it hurt?', 'safety-pain-area');
  await pressButton(page, 'Continue');
  await pressRadio(page, '6 out of 10');
  await captureAtHeading(page, 'How bad is it?', 'safety-pain-score');
  await pressButton(page, 'Continue');
  await pressCheckbox(page, 'It locks or gives way');
  await captureAtHeading(page, 'Any of these?', 'safety-pain-red-flags');
  await pressButton(page, 'Save and get advice');
  await captureAtHeading(page, 'Seek medical help', 'safety-pain-same-day');
});

test('open reports', async ({ page }) => {
  const reportedAt = getCaseInstant(-1, '12:00').toISOString();
  const painReports = [createPainReport({ area: 'shoulder', reportedAt })];
  const illnessReports = [createIllnessReport({ symptoms: ['runnyNose'], reportedAt })];
  await launchApp(page, {
    player: await createPlayer({ records: { painReports, illnessReports } }),
  });
  await captureAtHeading(page, 'Shoulder: how is it?', 'safety-pain-follow-up');
  await openTab(page, 'Safety');
  await captureAtHeading(page, 'Open reports', 'safety-tab-reports');
  await pressButton(page, /Shoulder, 5 out of 10/);
  await captureAtHeading(page, 'Train around it', 'safety-pain-moderate');
});

test('a pain emergency', async ({ page }) => {
  const painReports = [createPainReport({ area: 'neck', redFlags: ['neckImpact'] })];
  await launchApp(page, {
    player: await createPlayer({ records: { painReports } }),
    path: '/pain/pain',
  });
  await captureAtHeading(page, 'Get help now', 'safety-pain-emergency');
});

test('the match warm-up under a red flag', async ({ page }) => {
  const painReports = [createPainReport({ redFlags: ['deformity'] })];
  await launchApp(page, {
    player: await createPlayer({ records: { painReports } }),
    path: '/match-warm-up',
  });
  await captureAtHeading(page, "Don't play on it", 'safety-pain-no-play');
});

test('reporting an illness', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/illness/report' });
  await pressCheckbox(page, 'Fever or chills');
  await captureAtHeading(page, 'What have you got?', 'safety-illness-report');
  await pressButton(page, 'Save and get advice');
  await captureAtHeading(page, "Rest, don't train", 'safety-illness-advice');
  await pressButton(page, 'My symptoms have ended');
  await pressButton(page, "Yes, they've ended");
  await captureAtHeading(page, 'Nearly there', 'safety-illness-return');
});

test('guidance while signed out', async ({ page }) => {
  await launchApp(page, { path: '/guidance' });
  await captureAtHeading(page, 'Head injury', 'safety-guidance');
  await pressButton(page, /Return to rugby/);
  await captureAtHeading(page, 'Return to rugby', 'safety-guidance-stages');
  await page.goto('/guidance/pain-and-illness');
  await captureAtHeading(page, 'Pain and illness', 'safety-guidance-pain');
  await page.goto('/guidance/support');
  await captureAtHeading(page, 'Support lines', 'safety-guidance-support');
});
