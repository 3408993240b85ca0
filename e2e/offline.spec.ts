import { expect, type Page, test } from '@playwright/test';

import { launchApp, openTab, setOffline } from './support/app';
import { createPlayerWithGames, listRecords } from './support/backend';
import { setRatings } from './support/checkIn';
import { pressButton, pressCheckbox, pressRadio } from './support/controls';
import { reportHeadInjury } from './support/safety';

async function completeCheckIn(page: Page) {
  await pressButton(page, /Morning check-in/);
  await pressButton(page, /Skip jumps/);
  await setRatings(page, { sleep: 4, soreness: 3, energy: 3, mood: 3 });
  await pressButton(page, "See today's plan");
  await pressButton(page, 'Back to Today');
}

async function reportKneePain(page: Page) {
  await pressButton(page, 'Report pain');
  await pressRadio(page, 'Knee');
  await pressButton(page, 'Continue');
  await pressRadio(page, '2 out of 10');
  await pressButton(page, 'Continue');
  await pressCheckbox(page, 'It locks or gives way');
  await pressButton(page, 'Save and get advice');
  await pressButton(page, 'Done');
}

async function reportFever(page: Page) {
  await pressButton(page, "I'm unwell");
  await pressCheckbox(page, 'Fever or chills');
  await pressButton(page, 'Save and get advice');
  await pressButton(page, 'Done');
}

test('a morning with no network works from a cold start, and uploads on reconnection', async ({
  page,
}) => {
  test.slow();
  const player = await createPlayerWithGames();
  await launchApp(page, { player, path: '/fixtures' });
  await setOffline(page, true);

  await test.step('a cold start shows the plan', async () => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  });

  await test.step('the check-in gives a colour', async () => {
    await completeCheckIn(page);
    await expect(page.getByRole('button', { name: /Readiness: Green/ })).toBeVisible();
  });

  await test.step('a missed game leaves the week', async () => {
    await openTab(page, 'Fixtures');
    await pressButton(page, 'Playing Holt on 17 Oct. Mark as missing');
    await openTab(page, 'Week');
    await expect(page.getByRole('group', { name: 'Friday 16 October' })).toContainText('Strength');
  });

  await test.step('each safety report survives a restart', async () => {
    await openTab(page, 'Safety');
    await reportKneePain(page);
    await reportFever(page);
    await reportHeadInjury(page);
    await page.goto('/safety');
    await expect(page.getByText('Stage 1 of 6')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Knee, 2 out of 10/ })).toBeVisible();
    await expect(page.getByText('Unwell since Mon 12 Oct')).toBeVisible();
  });

  await test.step('the support lines open', async () => {
    await page.goto('/guidance/support');
    await expect(page.getByRole('heading', { name: 'Support lines' })).toBeVisible();
  });

  await test.step('each record reaches the server once, after reconnection', async () => {
    const names = [
      'checkIns',
      'availability',
      'painReports',
      'illnessReports',
      'headInjuryEvents',
    ] as const;
    const countRecords = () =>
      Promise.all(names.map(async (name) => (await listRecords(player, name)).length));
    expect(await countRecords()).toEqual([0, 0, 0, 0, 0]);
    await setOffline(page, false);
    await expect.poll(countRecords).toEqual([1, 1, 1, 1, 1]);
  });
});
