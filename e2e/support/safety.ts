import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** Starts on the Safety tab and ends on its stage card. */
export async function reportHeadInjury(page: Page) {
  await pressButton(page, 'Possible head injury');
  await pressButton(page, 'Confirm and lock training');
  await pressButton(page, 'Next');
  await page.getByRole('heading', { name: 'Urgent care' }).waitFor();
  await pressButton(page, 'Next');
  await pressButton(page, 'See my return timeline');
  // Closing the flow goes back in the browser's history, which would abort a navigation started now.
  await page.waitForURL('/safety');
}

export async function completeClearCheck(page: Page) {
  await pressButton(page, "Today's symptom check");
  await pressButton(page, 'None of these');
  await pressButton(page, 'No symptoms');
}
