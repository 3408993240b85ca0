import { expect, test } from '@playwright/test';

import { createFixture } from '@test/factories/records';

import { launchApp, pickValue } from './support/app';
import { createPlayer, createPlayerWithGames } from './support/backend';
import { blockClipDownloads, uploadClip } from './support/clips';

test("a session's exercise leads to its cues, its rule and the rule's source", async ({ page }) => {
  const player = await createPlayerWithGames();
  await launchApp(page, { player, path: '/plan/2026-10-12:strength:0' });

  await page.getByRole('link', { name: /^Nordic hamstring curl/ }).click();
  await expect(page.getByText('Fall forward as slowly as you can')).toBeVisible();
  await page.getByRole('button', { name: /Nordic curls every week/ }).click();

  await expect(page.getByText('van Dyk N, Behan FP, Whiteley R (2019)')).toBeVisible();
});

test('the coaching rules can be searched signed out', async ({ page }) => {
  await launchApp(page, { path: '/rules' });

  await page.getByLabel('Search the rules').fill('jumpers');
  await page.getByRole('button', { name: /Lineout work/ }).click();

  await expect(page.getByText('This rule cites no study.')).toBeVisible();
});

test('an uploaded clip loads in exercise detail', async ({ page }) => {
  await uploadClip(page, 'wallSit');

  await launchApp(page, { player: await createPlayer(), path: '/exercise/wallSit' });

  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 320);
});

test('a clip that fails leaves the written cues', async ({ page }) => {
  await uploadClip(page, 'tempoSquat');
  await blockClipDownloads(page);

  await launchApp(page, { player: await createPlayer(), path: '/exercise/tempoSquat' });

  await expect(page.getByText("The clip didn't load")).toBeVisible();
  await expect(page.getByText('Go down for a slow count of three.')).toBeVisible();
});

test('the match warm-up asks for an unknown kickoff and joins at the current step', async ({
  page,
}) => {
  const player = await createPlayer({
    records: { extraFixtures: [createFixture({ kickoffTime: null })] },
  });
  await launchApp(page, { player, path: '/match-warm-up', now: '2026-10-17T14:45:00+01:00' });

  await pickValue(page, 'Kick-off time', '15:00');

  await expect(page.getByRole('heading', { name: 'Set piece' })).toBeVisible();
  await expect(page.getByText('Step 6 of 8')).toBeVisible();
});
