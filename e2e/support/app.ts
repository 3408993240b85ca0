import { expect, type Page } from '@playwright/test';

import type { DevSettings } from '@dev/devSettings';

import type { Player } from './backend';
import { API_URL, START_TIME } from './environment';

interface LaunchOptions extends Partial<Pick<DevSettings, 'motionSensor' | 'purchaseOutcome'>> {
  /** Omitted to launch signed out. */
  player?: Player;
  path?: string;
  /** The app's time at launch, from which its clock runs at normal speed. */
  now?: string;
}

const offlinePages = new WeakSet<Page>();

function calculateClockOffset(now: string): number {
  return Date.parse(now) - Date.now();
}

async function routeNetwork(page: Page) {
  await page.route(`${API_URL}/**`, (route) =>
    offlinePages.has(page) ? route.abort('internetdisconnected') : route.fallback(),
  );
}

/** Returns a page in a browser context of its own, which closes with `firstPhone`. */
export async function createSecondPhone(firstPhone: Page): Promise<Page> {
  const secondPhone = await firstPhone.context().browser().newPage();
  firstPhone.once('close', () => secondPhone.close());
  return secondPhone;
}

/** Launches the app on a phone with empty storage. */
export async function launchApp(
  page: Page,
  { player, path = '/', now = START_TIME, ...settings }: LaunchOptions = {},
) {
  const devSettings = {
    apiUrl: API_URL,
    isPanelHidden: true,
    clockOffsetMilliseconds: calculateClockOffset(now),
    ...settings,
  };
  const rows = {
    'dev/settings': JSON.stringify(devSettings),
    ...(player && { 'dev/token': player.token, 'device/account': JSON.stringify(player.account) }),
  };
  await page.goto('/metadata.json');
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, Object.entries(rows));

  if (player?.account.dateOfBirth && path !== '/') {
    // The first sync ends on Today, whatever link opened the app.
    await page.goto('/');
    await page.waitForFunction(
      (key) => localStorage.getItem(key),
      `player/${player.account.id}/sync/lastSyncedAt`,
    );
  }
  await page.goto(path);
}

/** Kills the app and launches it again at time `now`. */
export async function restartAppAt(page: Page, now: string, path = '/') {
  await page.evaluate((clockOffsetMilliseconds) => {
    const settings = JSON.parse(localStorage.getItem('dev/settings'));
    localStorage.setItem('dev/settings', JSON.stringify({ ...settings, clockOffsetMilliseconds }));
  }, calculateClockOffset(now));
  await page.goto(path);
}

/** Cuts or restores the API. The app itself still reloads, as an installed one does in airplane mode. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) {
    offlinePages.add(page);
    await routeNetwork(page);
  } else {
    offlinePages.delete(page);
  }
  // A change of the browser's own state is what tells NetInfo about a reconnection.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

export async function openTab(
  page: Page,
  name: 'Today' | 'Week' | 'Fixtures' | 'Progress' | 'Safety',
) {
  await page.getByRole('tab', { name }).click();
}

/** Sets the date (`YYYY-MM-DD`) or time (`HH:MM`) of the field whose label starts with `label`. */
export async function pickValue(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  const input = page.getByLabel(/YYYY-MM-DD|HH:MM/);
  await input.fill(value);
  await page.getByRole('button', { name: 'Set', exact: true }).click();
  await expect(input).toBeHidden();
}
