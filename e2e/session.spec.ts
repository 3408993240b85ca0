import { expect, test, type Page } from '@playwright/test';

import { createSecondPhone, launchApp, setOffline } from './support/app';
import { createPlayerWithGames, listRecords } from './support/backend';
import { finishSessionEarly, startSession } from './support/session';

/** Logs set `setNumber` as 5 reps of 100 kg at RPE 7. */
async function logSquat(page: Page, setNumber: number) {
  await expect(page.getByRole('heading', { name: `Set ${setNumber}` })).toBeVisible();
  await page.getByLabel('Weight in kg').fill('100');
  await page.getByLabel('Reps', { exact: true }).fill('5');
  await page.getByRole('button', { name: 'Log set at effort 7' }).click();
}

test('acceptance 7: three sets of five squats at 100 kg and RPE 7 make the next target 105 kg', async ({
  page,
}) => {
  await launchApp(page, { player: await createPlayerWithGames() });
  await startSession(page);

  for (const setNumber of [1, 2, 3]) await logSquat(page, setNumber);
  await finishSessionEarly(page);
  await expect(page.getByText('105 kg', { exact: true })).toBeVisible();

  // Strength A and B alternate, so the squat's next session is in a fortnight.
  await page.goto('/plan/2026-10-26:strength:0');
  await expect(page.getByRole('link', { name: /^Back squat 3 × 5 · 105 kg/ })).toBeVisible();
});

test('a session resumes at the same set and rest after the app is killed', async ({ page }) => {
  await launchApp(page, { player: await createPlayerWithGames() });
  await startSession(page);
  for (const setNumber of [1, 2]) await logSquat(page, setNumber);
  await expect(page.getByRole('heading', { name: 'Set 3' })).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: 'Resume session' }).click();

  await expect(page.getByRole('heading', { name: 'Set 3' })).toBeVisible();
  await expect(page.getByLabel('Weight in kg')).toHaveValue('100');
  await expect(page.getByRole('button', { name: 'Skip rest' })).toBeVisible();
});

test('acceptance 12: a session finished in airplane mode reaches a second phone on reconnection', async ({
  page,
}) => {
  const player = await createPlayerWithGames();
  const secondPhone = await createSecondPhone(page);
  await launchApp(secondPhone, { player, path: '/history' });
  await launchApp(page, { player });
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();

  await setOffline(page, true);
  await startSession(page);
  for (const setNumber of [1, 2, 3]) await logSquat(page, setNumber);
  await finishSessionEarly(page);
  expect(await listRecords(player, 'sets')).toEqual([]);
  await expect(secondPhone.getByText('No sessions yet')).toBeVisible();

  await setOffline(page, false);

  await secondPhone.getByRole('button', { name: /3 sets · 1,500 kg/ }).click();
  await expect(secondPhone.getByText('100 kg × 5')).toHaveCount(3);
});

test('102.5 × 10 is fully visible on a 320 px phone with 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, { player: await createPlayerWithGames() });
  await startSession(page);

  for (const [label, text] of [
    ['Weight in kg', '102.5'],
    ['Reps', '10'],
  ]) {
    const field = page.getByLabel(label, { exact: true });
    await field.fill(text);
    // A browser has no text scale, so the field is given the size that 200% text has on a phone.
    const overflowWidth = await field.evaluate((input) => {
      input.style.fontSize = `${2 * parseFloat(getComputedStyle(input).fontSize)}px`;
      return input.scrollWidth - input.clientWidth;
    });
    expect(overflowWidth).toBe(0);
  }
});
