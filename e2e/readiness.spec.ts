import { expect, test, type Page } from '@playwright/test';

import { createProgressRecords } from '@test/factories/progress';
import { createCheckInHistory } from '@test/factories/readiness';

import { launchApp, openTab, restartAppAt } from './support/app';
import { createPlayer, createPlayerWithGames, listRecords } from './support/backend';
import { JUMP_TEST_TIMEOUT_MS, setRatings } from './support/checkIn';
import { getButton } from './support/controls';
import { START_TIME } from './support/environment';
import { swipeVertically } from './support/week';

const WORST_RATINGS = { sleep: 1, soreness: 1, energy: 1, mood: 1 };

/** Opens the check-in from Today, as a player with seven check-ins near average. */
async function startCheckIn(page: Page) {
  const checkIns = createCheckInHistory(7).map((checkIn, index) => ({
    ...checkIn,
    sleep: [3, 4, 3, 2, 3, 3, 3][index],
    energy: [3, 3, 2, 3, 4, 3, 3][index],
    jumpsCm: [34 + (index % 3)],
  }));
  const player = await createPlayerWithGames({ checkIns });
  await launchApp(page, { player });
  await page.getByRole('button', { name: /Morning check-in/ }).click();
  return player;
}

async function submitRatings(page: Page, ratings: Parameters<typeof setRatings>[1]) {
  await setRatings(page, ratings);
  await getButton(page, "See today's plan").click();
}

test('acceptance 4: all ratings 1 without jumps is red, and the session can move to tomorrow', async ({
  page,
}) => {
  await startCheckIn(page);
  await getButton(page, 'Skip jumps').click();
  await submitRatings(page, WORST_RATINGS);

  await expect(page.getByRole('heading', { name: 'Red', exact: true })).toBeVisible();
  await getButton(page, 'Back to Today').click();
  await expect(getButton(page, /Readiness: Red/)).toBeVisible();
  await expect(getButton(page, /Morning check-in/)).toBeHidden();
  await expect(getButton(page, 'Recovery version')).toBeVisible();

  await getButton(page, 'Move to tomorrow').click();
  await restartAppAt(page, '2026-10-13T08:00:00+01:00');
  await expect(getButton(page, /Back squat/)).toBeVisible();
});

test('acceptance 4: all ratings 1 with normal jumps is red, and the session can become recovery', async ({
  page,
}) => {
  test.slow();
  const player = await startCheckIn(page);
  await getButton(page, 'Start jumps').click();
  await page.getByText('How do you feel?').waitFor({ timeout: JUMP_TEST_TIMEOUT_MS });
  await submitRatings(page, WORST_RATINGS);

  await expect(page.getByRole('heading', { name: 'Red', exact: true })).toBeVisible();
  await expect(getButton(page, 'Move to tomorrow')).toBeVisible();

  await getButton(page, 'Recovery version').click();
  await getButton(page, 'Back to Today').click();
  await expect(page.getByRole('link', { name: /recovery version/ })).toBeVisible();
  await expect(getButton(page, /Back squat/)).toBeHidden();
  await expect
    .poll(() => listRecords(player, 'checkIns'))
    .toContainEqual(
      expect.objectContaining({
        date: '2026-10-12',
        colour: 'red',
        jumpsCm: [34, 36, 35].map((heightCm) => expect.closeTo(heightCm, -0.4)),
      }),
    );
});

test('acceptance 5: an override on an amber day restores the sets and marks the check-in', async ({
  page,
}) => {
  const player = await startCheckIn(page);
  await getButton(page, 'Skip jumps').click();
  await submitRatings(page, { sleep: 2, energy: 2 });
  await getButton(page, 'Back to Today').click();
  await expect(getButton(page, /Readiness: Amber/)).toBeVisible();
  await expect(getButton(page, /Back squat 2 × 5/)).toBeVisible();

  await expect(page.getByRole('link', { name: /one set fewer/ })).toBeVisible();
  await getButton(page, 'Override').click();

  await expect(getButton(page, /Back squat 3 × 5/)).toBeVisible();
  await expect
    .poll(() => listRecords(player, 'checkIns'))
    .toContainEqual(
      expect.objectContaining({ date: '2026-10-12', colour: 'amber', overridden: true }),
    );
  await restartAppAt(page, START_TIME);
  await expect(getButton(page, /Back squat 3 × 5/)).toBeVisible();
});

test.describe('a chart on Progress', () => {
  async function openSquatChart(page: Page) {
    await launchApp(page, { player: await createPlayer({ records: createProgressRecords(11) }) });
    await openTab(page, 'Progress');
    const chart = page.getByRole('slider', { name: /^Back squat/ });
    await expect(chart).toHaveAttribute('aria-valuetext', /^8 Oct 2026/);
    return chart;
  }

  test('follows a sideways drag', async ({ page }) => {
    const chart = await openSquatChart(page);
    const { x, y, width, height } = await chart.boundingBox();

    await page.mouse.move(x + width - 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 10, y + height / 2, { steps: 12 });
    await page.mouse.up();

    await expect(chart).toHaveAttribute('aria-valuetext', '27 Jul 2026, 105 kg');
  });

  test('selects the point nearest to a tap', async ({ page }) => {
    const chart = await openSquatChart(page);

    await chart.click({ position: { x: 10, y: 100 } });

    await expect(chart).toHaveAttribute('aria-valuetext', '27 Jul 2026, 105 kg');
  });

  test('leaves a vertical drag to the scroll view', async ({ page }) => {
    const chart = await openSquatChart(page);
    const { x, y, width, height } = await chart.boundingBox();
    const start = { x: x + width / 2, y: y + height / 2 };

    await swipeVertically(page, start, start.y - 150);

    await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 100);
    await expect(chart).toHaveAttribute('aria-valuetext', /^8 Oct 2026/);
  });
});
