import { expect, type Page, test } from '@playwright/test';

import { launchApp } from '../support/app';
import { createPlayer } from '../support/backend';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';

/** Leaves every request whose path starts with `pathPrefix` pending. */
async function stallRequests(page: Page, pathPrefix: string) {
  await page.route(
    (url) => url.href.startsWith(API_URL + pathPrefix),
    () => {},
  );
}

test('first sync in progress', async ({ page }) => {
  await stallRequests(page, '/versions');
  await launchApp(page, { player: await createPlayer() });
  await expect(page.getByRole('heading', { name: 'Getting your season' })).toBeVisible();
  await captureScreen(page, 'loading-first-sync');
});

for (const { name, path, apiPath, heading } of [
  { name: 'clubs', path: '/teams/find', apiPath: '/clubs', heading: 'Find your team' },
  { name: 'passkeys', path: '/settings/passkeys', apiPath: '/passkeys', heading: 'Passkeys' },
]) {
  test(`${name} while they load`, async ({ page }) => {
    await stallRequests(page, apiPath);
    await launchApp(page, { player: await createPlayer(), path });
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `loading-${name}`);
  });
}

test('a passcode request in progress', async ({ page }) => {
  await stallRequests(page, '/auth/code');
  await launchApp(page);
  await page.getByLabel('Email address').fill('sam@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await captureScreen(page, 'loading-passcode');
});
