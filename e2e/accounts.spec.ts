import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { createSaturdayFixtures, createSession, createSetLog } from '@test/factories/records';

import {
  requestParentApproval,
  completeAboutStep,
  completeProfileSteps,
  createEmailAddress,
  findParentLink,
  registerPasskey,
  signInWithPasscode,
  signInWithPasskey,
} from './support/accounts';
import { createSecondPhone, launchApp, openTab } from './support/app';
import { callApi, createPlayer } from './support/backend';
import { getHeading, pressButton } from './support/controls';

function getStrengthSession(page: Page) {
  return page.getByRole('button', { name: /Strength/ }).first();
}

async function signOut(page: Page) {
  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getHeading(page, /Strong to the/)).toBeVisible();
}

test('acceptance 1: a new adult who creates a team is prompted to add games', async ({ page }) => {
  await launchApp(page);
  await signInWithPasscode(page, createEmailAddress());
  await completeAboutStep(page, '2001-03-14');
  await completeProfileSteps(page);
  await page.getByRole('button', { name: /^Add your club/ }).click();
  await page.getByRole('textbox', { name: 'Club name' }).fill('Quarry Lane RFC');
  await page.getByRole('textbox', { name: 'Team name' }).fill('1st XV');
  await pressButton(page, 'Create team');

  await pressButton(page, 'Build my plan');

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(page.getByText('No games yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add games' })).toBeVisible();
});

test('acceptance 9: an expired subscription opens the paywall and leaves Safety working', async ({
  page,
}) => {
  await launchApp(page, { player: await createPlayer({ entitlement: 'expired' }) });

  await openTab(page, 'Week');
  await expect(getHeading(page, 'Unlock your week')).toBeVisible();

  await openTab(page, 'Safety');
  await expect(page.getByRole('button', { name: /Report pain/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /I'm unwell/ })).toBeVisible();
  await page.getByRole('button', { name: /Possible head injury/ }).click();
  await page.getByRole('button', { name: 'Confirm and lock training' }).click();
  await expect(page.getByText(/999/).filter({ visible: true }).first()).toBeVisible();
});

test("acceptance 10: a 14-year-old's plan unlocks when a parent approves", async ({ page }) => {
  const parentEmail = createEmailAddress();
  // A trial, so that approval is the only thing between the player and the plan.
  const { account } = await callApi(null, 'POST /dev/players', {
    firstName: null,
    dateOfBirth: null,
    country: null,
  });
  await launchApp(page);
  await signInWithPasscode(page, account.email);
  await completeAboutStep(page, '2012-03-14');
  await requestParentApproval(page, parentEmail);
  await pressButton(page, 'Carry on setting up');
  await completeProfileSteps(page);
  await pressButton(page, 'Skip for now');
  await pressButton(page, 'Build my plan');
  await openTab(page, 'Week');
  await expect(page.getByRole('button', { name: 'Send again' })).toBeVisible();

  const parentPage = await createSecondPhone(page);
  await parentPage.goto(await findParentLink(parentEmail));
  await pressButton(parentPage, 'Approve');

  await expect(getStrengthSession(page)).toBeVisible();
  await expect(getHeading(page, 'Awaiting approval')).toHaveCount(0);
});

test('an under-13 is refused and signed out', async ({ page }) => {
  await launchApp(page);
  await signInWithPasscode(page, createEmailAddress());

  await completeAboutStep(page, '2015-03-14');

  await expect(getHeading(page, /Eighty starts/)).toBeVisible();
});

test('onboarding resumes at the same step after a restart, and can go back', async ({ page }) => {
  await launchApp(page);
  await signInWithPasscode(page, createEmailAddress());
  await completeAboutStep(page, '2001-03-14');
  await completeProfileSteps(page);
  await expect(getHeading(page, 'Find your club')).toBeVisible();

  await page.goto('/');

  await expect(getHeading(page, 'Find your club')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Your strength')).toBeVisible();
});

test('starting the free trial opens the week', async ({ page }) => {
  const player = await createPlayer({
    entitlement: null,
    records: { extraFixtures: createSaturdayFixtures() },
  });
  await launchApp(page, { player, path: '/week' });

  await pressButton(page, 'Start 14-day free trial');

  await expect(getStrengthSession(page)).toBeVisible();
  expect((await callApi(player, 'GET /account')).entitlement).toMatchObject({
    product: 'yearly',
    status: 'trial',
  });
});

test('a registered passkey signs the player in', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/settings/passkeys' });
  const credential = await registerPasskey(page);
  await signOut(page);

  await signInWithPasskey(page, credential);

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/settings/passkeys' });
  const credential = await registerPasskey(page);
  await page.getByRole('button', { name: /^Remove / }).click();
  await pressButton(page, 'Remove');
  await expect(getHeading(page, 'No passkeys yet')).toBeVisible();
  await signOut(page);

  const passkeyPage = await signInWithPasskey(page, credential);

  await expect(passkeyPage.getByRole('alert')).toBeVisible();
  await expect(getHeading(page, /Strong to the/)).toBeVisible();
});

test('the export holds the logged sets', async ({ page }) => {
  const records = { sessions: [createSession()], sets: [createSetLog({ kg: 102.5 })] };
  await launchApp(page, { player: await createPlayer({ records }), path: '/settings/export' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Sets/ }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('102.5');
});

test('deleting the account removes it from the server and the phone', async ({ page }) => {
  const player = await createPlayer();
  await launchApp(page, { player, path: '/settings/delete-account' });

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete everything');

  await expect(
    page.getByText('Your account and everything in it have been deleted.'),
  ).toBeVisible();
  await expect(callApi(player, 'GET /account')).rejects.toThrow('account_deleted');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(player.account.id);
});
