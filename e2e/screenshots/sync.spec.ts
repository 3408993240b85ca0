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
