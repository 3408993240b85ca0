import { expect, type Page } from '@playwright/test';

const RATING_LABELS = { sleep: 'Sleep', soreness: 'Soreness', energy: 'Energy', mood: 'Mood' };

/** Three jumps replay in real time. */
export const JUMP_TEST_TIMEOUT_MS = 60_000;

/** Taps each slider's track at the position of its rating. */
export async function setRatings(
  page: Page,
  ratings: Partial<Record<keyof typeof RATING_LABELS, number>>,
) {
  for (const [name, rating] of Object.entries(ratings)) {
    const slider = page.getByRole('slider', { name: RATING_LABELS[name], exact: true });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: 10 + ((width - 20) * (rating - 1)) / 4, y: height / 2 } });
    await expect(slider).toHaveAttribute('aria-valuetext', new RegExp(`${rating} of 5`));
  }
}
