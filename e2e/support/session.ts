import { expect, type Page } from '@playwright/test';

export async function startSession(page: Page) {
  await page.getByRole('button', { name: 'Start session' }).click();
  await page.getByRole('button', { name: 'Skip warm-up' }).click();
  await expect(page.getByRole('heading', { name: 'Back squat', exact: true })).toBeVisible();
}

export async function finishSessionEarly(page: Page) {
  await page.getByRole('button', { name: /All exercises/ }).click();
  await page.getByRole('button', { name: 'Finish session' }).click();
  await page.getByRole('button', { name: 'Finish now' }).click();
  await expect(page.getByText('What you did')).toBeVisible();
}
