import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { createSaturdayFixtures } from '@test/factories/records';

import {
  completeAboutStep,
  completeProfileSteps,
  createEmailAddress,
  signInWithPasscode,
} from './support/accounts';
import { createSecondPhone, launchApp, openTab, pickValue, restartAppAt } from './support/app';
import { pressButton, pressRadio } from './support/controls';
import { finishSessionEarly, startSession } from './support/session';
import { createOrganisedTeam } from './support/teams';
import { getDayRow } from './support/week';

async function completeProfileWithSquatMax(page: Page) {
  await pressRadio(page, 'Front row');
  await pressRadio(page, 'Lifter');
  await pressButton(page, 'Continue');
  await pressRadio(page, '75 min');
  await pressButton(page, 'Continue');
  await pressRadio(page, /^Tested/);
  await page.getByRole('textbox', { name: 'Back squat' }).fill('130');
  await pressButton(page, 'Continue');
}

async function createClub(page: Page) {
  await page.getByRole('button', { name: /^Add your club/ }).click();
  await page.getByRole('textbox', { name: 'Club name' }).fill(`Club ${randomUUID().slice(0, 8)}`);
  await pressButton(page, '1st XV');
  await pressButton(page, 'Create team');
}

/** Moves Tuesday's club night to 19:30, and replaces the Christmas break with 26 October to 1 November. */
async function enterClubWeek(page: Page) {
  await pickValue(page, 'Tuesday,', '19:30');
  await pressButton(page, 'Remove break 1');
  await pressButton(page, 'Add a break');
  await pickValue(page, 'Break starts', '2026-10-26');
  await pickValue(page, 'Break ends', '2026-11-01');
  await pressButton(page, 'Build my plan');
}

async function startTrial(page: Page) {
  await pressButton(page, 'Try it free');
  await pressButton(page, 'Start 14-day free trial');
}

/** The form proposes the next free Saturday for each game. */
async function addSaturdayGames(page: Page, opponents: string[]) {
  await pressButton(page, 'Add games');
  for (const opponent of opponents) {
    await page.getByLabel('Opponent').fill(opponent);
    await pressButton(page, 'Save and add another');
    await expect(page.getByText(`Added ${opponent}`)).toBeVisible();
  }
  await pressButton(page, 'Done');
}

async function expectLoggedSquats(page: Page) {
  await pressButton(page, 'See summary');
  await expect(page.getByRole('button', { name: /^Set \d.*105 kg × 5/ })).toHaveCount(3);
}

test('a new player gets a plan, logs a session, and finds it after a restart and on a second phone', async ({
  page,
}) => {
  test.slow();
  const email = createEmailAddress();

  await test.step('sign up', async () => {
    await launchApp(page);
    await signInWithPasscode(page, email);
    await completeAboutStep(page, '2001-03-14');
    await completeProfileWithSquatMax(page);
    await createClub(page);
    await enterClubWeek(page);
    await startTrial(page);
  });

  await test.step('Today shows the next game and loads from the entered max', async () => {
    await addSaturdayGames(page, ['Holt', 'Ely']);
    await expect(page.getByRole('button', { name: /Next game · in 5 days.*Holt/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Back squat 3 × 5 · 105 kg/ })).toBeVisible();
  });

  await test.step('Week places the sessions around the club nights, games and break', async () => {
    await openTab(page, 'Week');
    await expect(getDayRow(page, 'Monday')).toContainText('Strength');
    await expect(getDayRow(page, 'Tuesday')).toContainText('19:30');
    await expect(getDayRow(page, 'Thursday')).toContainText('Power');
    await expect(getDayRow(page, 'Saturday')).toContainText('Holt');
    await pressButton(page, 'Next week');
    await expect(getDayRow(page, 'Saturday')).toContainText('Ely');
    await pressButton(page, 'Next week');
    await expect(getDayRow(page, 'Monday')).toContainText('Maintenance');
  });

  await test.step('log the squats and finish', async () => {
    await openTab(page, 'Today');
    await startSession(page);
    for (const setNumber of [1, 2, 3]) {
      await expect(page.getByRole('heading', { name: `Set ${setNumber}` })).toBeVisible();
      await page.getByRole('button', { name: 'Log set at effort 8' }).click();
    }
    await finishSessionEarly(page);
    await pressButton(page, 'Done');
    await expect(page.getByText('Done today')).toBeVisible();
  });

  await test.step('the session survives a restart', async () => {
    await restartAppAt(page, '2026-10-12T10:00:00+01:00');
    await expectLoggedSquats(page);
  });

  await test.step('the session reaches a second phone', async () => {
    const secondPhone = await createSecondPhone(page);
    await launchApp(secondPhone);
    await signInWithPasscode(secondPhone, email);
    await expectLoggedSquats(secondPhone);
    await secondPhone.context().close();
  });
});

test('a new player with an invite code reaches a plan around the team fixtures', async ({
  page,
}) => {
  const { team } = await createOrganisedTeam({ fixtures: createSaturdayFixtures() });
  await launchApp(page);

  await signInWithPasscode(page, createEmailAddress());
  await completeAboutStep(page, '2001-03-14');
  await completeProfileSteps(page);
  await pressRadio(page, 'I have a code');
  await page.getByLabel('Invite or club code').fill(team.inviteCode);
  await pressButton(page, 'Join team');
  await pressButton(page, 'Build my plan');
  await startTrial(page);

  await expect(page.getByRole('button', { name: /2 days after the game Strength/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
});
