import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name });
}

/** Screens beneath the current one stay in the DOM, so their text is filtered out. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

/** A string `name` must match in full. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressCheckbox(page: Page, name: string) {
  await page.getByRole('checkbox', { name }).click();
}

export async function pressRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
}
