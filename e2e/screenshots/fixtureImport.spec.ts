import { test } from '@playwright/test';

import { createMixedFixtures } from '@test/factories/teams';

import { launchApp, setOffline } from '../support/app';
import { createPlayer } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { pressButton, pressRadio } from '../support/controls';
import { chooseFile, CLUB_CALENDAR, pasteFixtures } from '../support/fixtureImport';
import { createOrganisedTeam } from '../support/teams';

test('a first import', async ({ page }) => {
  const { organiser } = await createOrganisedTeam({ clubName: 'Fenside RFC' });
  await launchApp(page, { player: organiser, path: '/fixtures' });
  await page.getByText('No games to come').waitFor();
  await captureScreen(page, 'import-entry');
  await pressButton(page, 'Import fixtures');
  await captureScreen(page, 'import-source');

  await chooseFile(page, 'club.ics', CLUB_CALENDAR);
  await pressRadio(page, 'Otters');
  await captureScreen(page, 'import-teams');
  await pressButton(page, 'Continue');
  await page.getByText('Check the games').waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Shift kick-offs');
  await pressButton(page, '15 minutes later');
  await captureScreen(page, 'import-shift');
});

test('a second import', async ({ page }) => {
  const { organiser } = await createOrganisedTeam({
    clubName: 'Saint Bartholomew’s Hospital and Old Boys RFC',
    fixtures: createMixedFixtures(),
  });
  await launchApp(page, { player: organiser, path: '/fixtures/new' });
  await page.getByLabel('Opponent').waitFor();
  await captureScreen(page, 'import-entry-form');
  await pressButton(page, 'Import fixtures');
  await pasteFixtures(page, [
    'Sat 10 Oct - Sudbury (H)',
    'Sat 17 Oct - Holt (H) 2.30pm',
    'Sat 31 Oct - Ipswich (H) 3pm',
    'Sat 14 Nov - Braintree (A)',
    'Sat 21 Nov - Harlow (H)',
    'Sat 28 Nov - Old Merchant Taylors and Haberdashers 2nd XV (A) 2pm',
    'Sat 31 Nov - Diss (A)',
    'Sat 26 Dec - Christmas break',
  ]);
  await page.getByText('Check the games').waitFor();
  await captureScreen(page, 'import-changes');
  await page.getByText('Sudbury', { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-changes-end');

  await pressButton(page, 'Back');
  await pasteFixtures(page, ['Sat 5 Dec - Ely (A)']);
  await page.getByText('already has all of these games').waitFor();
  await captureScreen(page, 'import-up-to-date');
});

test('imports that go no further', async ({ page }) => {
  const { organiser } = await createOrganisedTeam({ clubName: 'Broadside RFC' });
  await launchApp(page, { player: organiser, path: '/fixtures/import' });
  await chooseFile(page, 'fixtures.csv', 'Date,Opponent\n10/17/2026,Holt');
  await page.getByText('Read dates month first').waitFor();
  await captureScreen(page, 'import-date-order');

  await pasteFixtures(page, ['12/09/2020 Holt (A)']);
  await page.getByText('No fixtures found').waitFor();
  await captureScreen(page, 'import-empty');

  await pressButton(page, 'Try another list');
  await setOffline(page, true);
  await pressButton(page, 'Preview games');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-offline');
});

test('a player who organises no team', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/fixtures/import' });
  await page.getByText('For organisers').waitFor();
  await captureScreen(page, 'import-unavailable');
});

test('dates that fit either order', async ({ page }) => {
  const { organiser } = await createOrganisedTeam({ clubName: 'Marshside RFC' });
  await launchApp(page, { player: organiser, path: '/fixtures/import' });
  await pasteFixtures(page, ['07/11/2026 Easter Ross (A) KO 3', '05/12/2026 Ely (H) KO 2']);
  await page.getByText('We read the day first').waitFor();
  await captureScreen(page, 'import-date-order');
});
