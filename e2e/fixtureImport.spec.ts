import { expect, test } from '@playwright/test';

import { createFixture } from '@test/factories/records';

import { createSecondPhone, launchApp } from './support/app';
import { putRecords } from './support/backend';
import { pressButton, pressRadio } from './support/controls';
import { chooseFile, CLUB_CALENDAR, pasteFixtures } from './support/fixtureImport';
import { createMember, createOrganisedTeam, getFixtureRow } from './support/teams';

test('an organiser fills an empty list from a chat message', async ({ page }) => {
  const { organiser } = await createOrganisedTeam();
  await launchApp(page, { player: organiser, path: '/fixtures' });

  await pressButton(page, 'Import fixtures');
  await pasteFixtures(page, [
    'Sat 17th Oct - Holt (A) 3pm',
    'Sat 24th Oct - Bye',
    'Sat 9th Jan - Diss (H) 2.15pm',
  ]);
  await pressButton(page, 'Add 2 games');

  await expect(getFixtureRow(page, 'Holt')).toContainText('Away · 15:00');
  await expect(getFixtureRow(page, 'Diss')).toContainText('Home · 14:15');
  await expect(getFixtureRow(page, 'Bye')).toHaveCount(0);
});

test("an organiser picks a team from the club's calendar and shifts its times", async ({
  page,
}) => {
  const { organiser } = await createOrganisedTeam();
  await launchApp(page, { player: organiser, path: '/fixtures/import' });

  await chooseFile(page, 'club.ics', CLUB_CALENDAR);
  await pressRadio(page, 'Otters');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use the kick-off times');
  await page.getByRole('button', { name: 'Kick-offs 2 h later' }).waitFor();
  await pressButton(page, 'Add 3 games');

  await expect(getFixtureRow(page, 'Ipswich')).toContainText('Away · 15:00');
  await expect(getFixtureRow(page, 'Diss')).toHaveCount(0);
});

test('a teammate is still missing a game that an import moves', async ({ page }) => {
  const holt = createFixture({ date: '2026-10-17', opponent: 'Holt', home: false });
  const { team, organiser } = await createOrganisedTeam({ fixtures: [holt] });
  const member = await createMember(team);
  await putRecords(member, {
    availability: [{ id: holt.id, status: 'missing', importance: null }],
  });
  const memberPage = await createSecondPhone(page);
  await launchApp(memberPage, { player: member, path: '/fixtures' });
  await launchApp(page, { player: organiser, path: '/fixtures/import' });

  await chooseFile(page, 'fixtures.csv', 'Date;Opponent;Venue\n31/10/2026;Holt RFC;A');
  await pressButton(page, 'Save 1 change');

  await expect(memberPage.getByRole('button', { name: /^Missing Holt on 31 Oct/ })).toBeVisible();
});
