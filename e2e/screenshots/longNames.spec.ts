import { expect, test } from '@playwright/test';

import { createFixture } from '@test/factories/records';

import { launchApp, openTab, restartAppAt } from '../support/app';
import { callApi, createPlayer } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { createOrganisedTeam, getFixtureRow } from '../support/teams';

const OPPONENT = 'Llanfairpwllgwyngyll and District Old Grammarians Development XV';

test('long player, club, team and opponent names', async ({ page }) => {
  const { team } = await createOrganisedTeam({
    clubName: 'Royal Agricultural and Veterinary Colleges Rugby Football Club',
    name: 'Extra A and Occasional Veterans XV',
    fixtures: ['2026-10-17', '2026-10-24'].map((date) =>
      createFixture({ date, opponent: OPPONENT, importance: 'big' }),
    ),
  });
  const player = await createPlayer({ firstName: 'Maximiliano-Bartholomew Oluwadamilare' });
  await callApi(player, 'POST /teams/join', { code: team.inviteCode });
  await launchApp(page, { player, path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'long-names-settings');

  await restartAppAt(page, '2026-10-16T08:00:00+01:00');
  await page.getByText('Next game · tomorrow').scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-names-next-game');

  await restartAppAt(page, '2026-10-17T08:00:00+01:00');
  await expect(page.getByText('Match day')).toBeVisible();
  await captureScreen(page, 'long-names-match-day');

  await openTab(page, 'Fixtures');
  await captureScreen(page, 'long-names-fixtures');
  await getFixtureRow(page, OPPONENT).first().click();
  await captureScreen(page, 'long-names-fixture-sheet');

  await page.goto('/season');
  await expect(page.getByText('First half')).toBeVisible();
  await captureScreen(page, 'long-names-season');
});
