import { expect, type Page } from '@playwright/test';

import { getHeading, getVisibleText } from './controls';

const PHONES = [
  { directory: '390', width: 390, height: 844 },
  { directory: '320', width: 320, height: 568 },
];
const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const LAYOUT_DELAY_MS = 300;

/** Saves the current screen as `<width>/<name>.<theme>.png`, for both phone sizes and both themes. */
export async function captureScreen(page: Page, name: string) {
  for (const { directory, width, height } of [...PHONES].reverse()) {
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${directory}/${name}.${colorScheme}.png`,
        caret: 'hide',
      });
    }
  }
}

export async function captureAtHeading(page: Page, heading: string | RegExp, name: string) {
  await expect(getHeading(page, heading).first()).toBeVisible();
  await captureScreen(page, name);
}

export async function captureAtText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}
