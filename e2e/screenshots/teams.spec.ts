import { expect, test } from '@playwright/test';

import { createFixture } from '@test/factories/records';
import { createMixedFixtures } from '@test/factories/teams';

import { launchApp, pickValue, setOffline } from '../support/app';
import { callApi, createPlayer, putRecords } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import {
  createMember,
  createOrganisedTeam,
  getFixtureRow,
  createPartnerLink,
} from '../support/teams';

test("an organiser's fixtures", async ({ page }) => {
  const { organiser } = await createOrganisedTeam({
    clubName: 'Riverside RFC',
    fixtures: createMixedFixtures(),
  });
  await putRecords(organiser, {
    extraFixtures: [
      createFixture({ date: '2026-10-28', opponent: 'University 2nd XV', kickoffTime: '14:00' }),
    ],
  });
  await launchApp(page, { player: organiser, path: '/fixtures' });
  await pressButton(page, 'Playing Ipswich on 24 Oct. Mark as missing');
  await page.reload();
  await getFixtureRow(page, 'Holt').waitFor();
  await captureScreen(page, 'fixtures-list');

  await getFixtureRow(page, 'Holt').click();
  await captureScreen(page, 'fixtures-sheet');
  await pressButton(page, 'Delete game');
  await captureScreen(page, 'fixtures-delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add a game');
  await page.getByLabel('Opponent').fill('Diss');
  await pressButton(page, 'Save and add another');
  await page.getByText('Added Diss').waitFor();
  await captureScreen(page, 'fixtures-form');
  await pressButton(page, 'Done');

  await getFixtureRow(page, 'Braintree').click();
  await pressButton(page, 'Set a new date');
  await setOffline(page, true);
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'fixtures-edit-offline');
});

test('fixtures of two teams with long names', async ({ page }) => {
  const { team, organiser } = await createOrganisedTeam({
    clubName: 'Old Northamptonians and Wellingborough Grammarians Rugby Football Club',
    name: 'Development and Social XV',
    fixtures: [
      createFixture({ opponent: 'University of Birmingham Medical School Wanderers 3rd XV' }),
    ],
  });
  const { team: otherTeam } = await createOrganisedTeam({
    clubName: 'Fenland RFC',
    name: 'Vets',
    fixtures: createMixedFixtures(),
  });
  const member = await createMember(team);
  await callApi(member, 'POST /teams/join', { code: otherTeam.inviteCode });
  await callApi(organiser, `DELETE /teams/${team.id}/membership`);

  await launchApp(page, { player: member, path: '/fixtures' });
  await getFixtureRow(page, 'Holt').waitFor();
  await captureScreen(page, 'fixtures-two-teams');
  await pressButton(page, 'Past games');
  await captureScreen(page, 'fixtures-past');
  await pressButton(page, 'Teams');
  await captureScreen(page, 'teams-list');
  await page.getByRole('button', { name: /Development and Social XV/ }).click();
  await captureScreen(page, 'teams-unclaimed');
});

test('team management', async ({ page }) => {
  const { team, organiser } = await createOrganisedTeam({ clubName: 'Northgate RFC' });
  await launchApp(page, { player: organiser, path: `/teams/${team.id}` });
  await page.getByText('Invite code', { exact: true }).waitFor();
  await captureScreen(page, 'teams-organiser');

  await page.getByRole('button', { name: /Add a co-organiser/ }).click();
  await pressButton(page, 'Make a code');
  await page.getByText('Organiser code', { exact: true }).waitFor();
  await captureScreen(page, 'teams-co-organiser');
});

test('finding a team', async ({ page }) => {
  await createOrganisedTeam({ clubName: 'Harbour Rovers RFC' });
  await createOrganisedTeam({ clubName: 'Harbourside RFC', name: 'Women' });
  const { team } = await createOrganisedTeam({
    clubName: 'Harbourside RFC',
    fixtures: createMixedFixtures(),
  });
  const clubPath = createPartnerLink(team.clubId);
  await launchApp(page, { player: await createPlayer(), path: '/fixtures' });
  await page.getByText('No games to come').waitFor();
  await captureScreen(page, 'fixtures-empty');

  await pressButton(page, 'Find your team');
  await page.getByLabel('Search for your club').fill('harbour');
  await page.getByText('Harbourside RFC').waitFor();
  await captureScreen(page, 'teams-search');
  await page.getByRole('button', { name: /Add your club/ }).click();
  await page.getByLabel('Club name').fill('Harborside Rugby Club');
  await captureScreen(page, 'teams-create');

  await page.goto('/join/000000');
  await pressButton(page, 'Join team');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'teams-code-refused');

  await page.goto(clubPath);
  await pressButton(page, 'Open my club');
  await page.getByText('Women').waitFor();
  await captureScreen(page, 'teams-partner-club');

  await page.goto(API_URL + clubPath);
  await captureScreen(page, 'teams-club-web-page');
});

test('club search with no connection', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/teams' });
  await setOffline(page, true);
  await pressButton(page, 'Find your team');
  await expect(page.getByText("Clubs didn't load")).toBeVisible();
  await captureScreen(page, 'teams-search-offline');
});

test('an invite link before sign-up', async ({ page }) => {
  await launchApp(page, { path: '/join/K7M4PX' });
  await expect(page.getByText("You're invited")).toBeVisible();
  await captureScreen(page, 'teams-invite-link');
});

test('season settings', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/settings/season' });
  await page.getByRole('checkbox', { name: "Days you can't train, Sunday" }).click();
  await captureScreen(page, 'season-settings');

  await pickValue(page, 'Break ends', '2026-01-03');
  await pressButton(page, 'Save season');
  await page.getByText("Set next season's dates").scrollIntoViewIfNeeded();
  await captureScreen(page, 'season-settings-error');
});
