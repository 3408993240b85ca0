import { expect, test } from '@playwright/test';

import { launchApp, setOffline } from '../support/app';
import { createPlayer } from '../support/backend';
import { captureScreen } from '../support/captureScreen';

test('sync status', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/settings/sync' });
  await expect(page.getByText('All backed up')).toBeVisible();
  await captureScreen(page, 'sync-up-to-date');

  await setOffline(page, true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'sync-offline');
});

test('first sync with no connection', async ({ page }) => {
  await setOffline(page, true);
  await launchApp(page, { player: await createPlayer() });
  await expect(page.getByText("We can't load your season")).toBeVisible();
  await captureScreen(page, 'sync-first-failed');
});

test('storage that cannot be read', async ({ page }) => {
  const player = await createPlayer();
  await launchApp(page, { player, path: '/settings/sync' });
  await page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `player/${player.account.id}/records/profile/all`,
  );
  await page.goto('/');
  await expect(page.getByText("Eighty can't open its data")).toBeVisible();
  await captureScreen(page, 'sync-unreadable');

  await page.getByRole('button', { name: 'Start again from my backup' }).click();
  await expect(page.getByText('Start again from your backup?')).toBeVisible();
  await captureScreen(page, 'sync-unreadable-reset');
});
