import { expect, test } from '@playwright/test';

import { addDays } from '@/domain/calendar';
import { createFixture, createSaturdayFixtures } from '@test/factories/records';

import {
  completeAboutStep,
  completeProfileSteps,
  createEmailAddress,
  signInWithPasscode,
} from './support/accounts';
import { createSecondPhone, launchApp, openTab, pickValue, setOffline } from './support/app';
import { callApi, createPlayer, listRecords } from './support/backend';
import { pressButton, pressRadio } from './support/controls';
import {
  createMember,
  createOrganisedTeam,
  getFixtureRow,
  createPartnerLink,
} from './support/teams';

test("acceptance 11: a teammate's code loads the fixtures, and a missed game stops constraining the week", async ({
  page,
}) => {
  const { team } = await createOrganisedTeam({ fixtures: createSaturdayFixtures() });
  await launchApp(page, { player: await createPlayer(), path: '/fixtures' });
  const saturday = page.getByRole('group', { name: 'Saturday 17 October' });
  const friday = page.getByRole('group', { name: 'Friday 16 October' });

  await pressButton(page, 'Find your team');
  await pressRadio(page, 'I have a code');
  await page.getByLabel('Invite or club code').fill([...team.inviteCode.toLowerCase()].join(' '));
  await pressButton(page, 'Join team');
  await expect(getFixtureRow(page, 'Holt')).toBeVisible();
  await openTab(page, 'Week');
  await expect(saturday).toContainText('Holt');
  await expect(friday).not.toContainText('Strength');

  await openTab(page, 'Fixtures');
  await pressButton(page, 'Playing Holt on 17 Oct. Mark as missing');
  await openTab(page, 'Week');

  await expect(saturday).not.toContainText('Holt');
  await expect(friday).toContainText('Strength');
});

test("a teammate's open app shows a postponement, and says what changed in the plan", async ({
  page,
}) => {
  const { team, organiser } = await createOrganisedTeam({ fixtures: createSaturdayFixtures() });
  const teammatePage = await createSecondPhone(page);
  await launchApp(teammatePage, { player: await createMember(team), path: '/fixtures' });
  await expect(getFixtureRow(teammatePage, 'Holt')).toBeVisible();
  await launchApp(page, { player: organiser, path: '/fixtures' });

  await getFixtureRow(page, 'Holt').click();
  await pressButton(page, 'Postpone game');

  await expect(teammatePage.getByText('Postponed', { exact: true })).toBeVisible();
  await openTab(teammatePage, 'Week');
  await expect(
    teammatePage.getByText('You no longer have a game on Sat 17 Oct.').filter({ visible: true }),
  ).toBeVisible();
  await teammatePage.context().close();
});

test('an organiser creates a club and enters games a week apart by name alone', async ({
  page,
}) => {
  await launchApp(page, { player: await createPlayer(), path: '/teams/find' });
  await page.getByLabel('Search for your club').fill('Quayside Nomads');
  await page.getByRole('button', { name: /Add your club/ }).click();
  await pressButton(page, '1st XV');
  await pressButton(page, 'Create team');
  await pressButton(page, 'Add fixtures');

  for (const opponent of ['Holt', 'Ely']) {
    await page.getByLabel('Opponent').fill(opponent);
    await pressButton(page, 'Save and add another');
    await expect(page.getByText(`Added ${opponent}`)).toBeVisible();
  }
  await expect(page.getByLabel('Opponent')).toBeFocused();
  await pressButton(page, 'Done');

  await expect(getFixtureRow(page, 'Holt')).toHaveAccessibleName(/17 October, Home · 15:00/);
  await expect(getFixtureRow(page, 'Ely')).toHaveAccessibleName(/24 October, Away · 15:00/);
});

test('a misspelt search finds the club, and picking a team loads its games', async ({ page }) => {
  await createOrganisedTeam({
    clubName: 'Wymondham Rugby Football Club',
    fixtures: [createFixture()],
  });
  await launchApp(page, { player: await createPlayer(), path: '/teams/find' });

  await page.getByLabel('Search for your club').fill('wymondam rfc');
  await page.getByRole('button', { name: /Wymondham Rugby Football Club/ }).click();
  await page.getByRole('button', { name: /1st XV/ }).click();

  await expect(getFixtureRow(page, 'Holt')).toBeVisible();
});

test('an extra game added offline survives a restart and uploads on reconnection', async ({
  page,
}) => {
  const player = await createPlayer();
  await launchApp(page, { player, path: '/fixtures' });
  await setOffline(page, true);

  await pressButton(page, 'Add my own game');
  await page.getByLabel('Opponent').fill('University 2nd XV');
  await pickValue(page, 'Date', '2026-10-28');
  await pressButton(page, 'Save');
  await expect(getFixtureRow(page, 'University 2nd XV')).toBeVisible();
  await page.reload();
  await expect(getFixtureRow(page, 'University 2nd XV')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => listRecords(player, 'extraFixtures'))
    .toMatchObject([{ opponent: 'University 2nd XV', date: '2026-10-28' }]);
});

test('a club link survives sign-up and a restart, and starts the free month', async ({ page }) => {
  const { team } = await createOrganisedTeam({ fixtures: createSaturdayFixtures() });
  await launchApp(page, { path: createPartnerLink(team.clubId) });

  await pressButton(page, 'Continue');
  await signInWithPasscode(page, createEmailAddress());
  await completeAboutStep(page, '2001-05-20');
  await completeProfileSteps(page);
  await page.reload();
  await pressButton(page, 'Open my club');
  await expect(page.getByText('A free month from your club')).toBeVisible();
  await page.getByRole('button', { name: /1st XV/ }).click();
  await pressButton(page, 'Build my plan');
  await openTab(page, 'Week');

  await expect(page.getByRole('group', { name: 'Saturday 17 October' })).toContainText('Holt');
});

test('an invite link opened while signed out is offered after an existing player signs in', async ({
  page,
}) => {
  const { team } = await createOrganisedTeam({ fixtures: [createFixture()] });
  const player = await createPlayer();
  await launchApp(page, { path: `/join/${team.inviteCode}` });

  await pressButton(page, 'Continue');
  await signInWithPasscode(page, player.account.email);
  await pressButton(page, 'Join team');

  await expect(getFixtureRow(page, 'Holt')).toBeVisible();
});

test("an organiser code's link makes a teammate a co-organiser", async ({ page }) => {
  const { team, organiser } = await createOrganisedTeam({ fixtures: [createFixture()] });
  const { code } = await callApi(organiser, `POST /teams/${team.id}/organiser-code`);
  await launchApp(page, { player: await createMember(team), path: `/join/${code}` });

  await pressButton(page, 'Join as organiser');
  await getFixtureRow(page, 'Holt').click();

  await expect(page.getByRole('button', { name: 'Postpone game' })).toBeVisible();
});

test('the last game of a long list scrolls clear of the tab bar', async ({ page }) => {
  const extraFixtures = Array.from({ length: 60 }, (_, week) =>
    createFixture({ date: addDays('2026-10-17', week * 7), opponent: `Side ${week + 1}` }),
  );
  const player = await createPlayer({ records: { extraFixtures } });
  await launchApp(page, { player, path: '/fixtures' });
  await getFixtureRow(page, 'Side 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getFixtureRow(page, 'Side 60')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await getFixtureRow(page, 'Side 60').click();

  await expect(page.getByRole('heading', { name: 'Side 60' })).toBeVisible();
});
