import { expect, test, type Page } from '@playwright/test';

import { createProfile } from '@test/factories/records';

import { createSecondPhone, launchApp, openTab } from './support/app';
import { createPlayerWithGames, listRecords, type Records } from './support/backend';
import { pressRadio } from './support/controls';
import { getCentre, getDayRow, startSessionDrag, swipeVertically } from './support/week';

async function openWeek(page: Page, records: Records = {}) {
  const player = await createPlayerWithGames(records);
  await launchApp(page, { player });
  await openTab(page, 'Week');
  await expect(getDayRow(page, 'Monday')).toContainText('Strength');
  return player;
}

test('acceptance 2: a Saturday game gives strength on Monday, power on Thursday and no strength from Friday', async ({
  page,
}) => {
  await openWeek(page);

  await expect(getDayRow(page, 'Thursday')).toContainText('Power');
  for (const weekdayName of ['Friday', 'Saturday', 'Sunday']) {
    await expect(getDayRow(page, weekdayName)).not.toContainText(/strength/i);
  }
});

test('acceptance 3: dragging strength onto the Friday before a game is refused with a reason', async ({
  page,
}) => {
  await openWeek(page);

  await startSessionDrag(page, 'Strength', getDayRow(page, 'Friday'));
  await page.mouse.up();

  await expect(getDayRow(page, 'Friday')).toContainText(
    'No heavy legs the day before a game. Strength stays on Monday.',
  );
  await expect(getDayRow(page, 'Monday')).toContainText('Strength');
});

test('acceptance 6: 45 minutes keeps Nordic curls and neck work and trims the rest', async ({
  page,
}) => {
  await openWeek(page, { profile: [createProfile({ sessionMinutes: 75 })] });
  await page.getByRole('button', { name: /^Strength, Monday/ }).click();
  await expect(page.getByRole('link', { name: /^Overhead press/ })).toBeVisible();

  await page.goto('/settings/training');
  await pressRadio(page, /45/);
  await page.goto('/week');
  await page.getByRole('button', { name: /^Strength, Monday/ }).click();

  await expect(page.getByRole('link', { name: /trimmed to fit 45 minutes/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Nordic/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Band neck hold/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Overhead press/ })).toBeHidden();
  await expect(page.getByRole('link', { name: /^Romanian deadlift/ })).toBeHidden();
});

test('a drag lights the legal days', async ({ page }) => {
  await openWeek(page);

  await startSessionDrag(page, 'Strength', getDayRow(page, 'Friday'));

  await expect(page.getByTestId('legal-day')).toHaveCount(2);
  await expect(getDayRow(page, 'Wednesday').getByTestId('legal-day')).toBeVisible();
});

test('a drag to a legal day moves the session and reaches the server', async ({ page }) => {
  const player = await openWeek(page);

  await startSessionDrag(page, 'Strength', getDayRow(page, 'Wednesday'));
  await page.mouse.up();

  await expect(getDayRow(page, 'Wednesday')).toContainText('Strength');
  await expect
    .poll(() => listRecords(player, 'decisions'))
    .toMatchObject([{ movedTo: '2026-10-14' }]);
});

test('holding a card lifts it for a drag', async ({ page }) => {
  await openWeek(page);
  const start = await getCentre(page.getByRole('button', { name: /^Strength, Monday/ }));
  const end = await getCentre(getDayRow(page, 'Wednesday'));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await expect(page.getByTestId('legal-day')).toHaveCount(2);
  await page.mouse.move(start.x, end.y, { steps: 10 });
  await page.mouse.up();

  await expect(getDayRow(page, 'Wednesday')).toContainText('Strength');
});

test('a finger drags a session by its handle without scrolling the week', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWeek(page);
  const start = await getCentre(page.getByRole('button', { name: 'Move Strength to another day' }));
  const end = await getCentre(getDayRow(page, 'Wednesday'));

  await swipeVertically(page, start, end.y);

  await expect(getDayRow(page, 'Wednesday')).toContainText('Strength');
});

test('a finger that swipes over a card scrolls the week', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWeek(page);
  const start = await getCentre(page.getByRole('button', { name: /^Power primer, Thursday/ }));

  await swipeVertically(page, start, start.y - 200);

  await expect(page.getByRole('button', { name: 'Next week' })).not.toBeInViewport();
});

test('a drag to the bottom edge of a small phone scrolls the week', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWeek(page);
  const start = await getCentre(page.getByRole('button', { name: 'Move Strength to another day' }));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, 460, { steps: 20 });

  await expect(page.getByRole('button', { name: 'Season', exact: true })).toBeInViewport();
});

test('a week in the season view opens in Week', async ({ page }) => {
  await openWeek(page);
  await page.getByRole('button', { name: 'Season', exact: true }).click();

  await page.getByRole('button', { name: /^Week of 21 Dec/ }).click();

  await expect(getDayRow(page, 'Monday 21 December')).toContainText('Maintenance');
});

test('two phones settle on one summary of the week', async ({ page }) => {
  const player = await openWeek(page);
  const secondPage = await createSecondPhone(page);
  await launchApp(secondPage, { player, path: '/week' });

  await startSessionDrag(page, 'Strength', getDayRow(page, 'Wednesday'));
  await page.mouse.up();

  await expect(getDayRow(secondPage, 'Wednesday')).toContainText('Strength');
  await expect
    .poll(() => listRecords(player, 'weekSummaries'))
    .toContainEqual(
      expect.objectContaining({
        sessions: expect.arrayContaining([
          expect.objectContaining({ type: 'strength', date: '2026-10-14' }),
        ]),
      }),
    );
});
