import type { Locator, Page } from '@playwright/test';

export function getDayRow(page: Page, weekdayName: string): Locator {
  return page.getByRole('group', { name: new RegExp(`^${weekdayName}`) });
}

export async function getCentre(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the session called `name` by its handle over `row`, and keeps the pointer down. */
export async function startSessionDrag(page: Page, name: string, row: Locator) {
  const start = await getCentre(page.getByRole('button', { name: `Move ${name} to another day` }));
  const end = await getCentre(row);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, end.y, { steps: 20 });
}

/** Moves a finger, not the mouse, from `start` straight up or down to `endY`. */
export async function swipeVertically(page: Page, start: { x: number; y: number }, endY: number) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 15;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= stepCount; step += 1) {
    const y = start.y + ((endY - start.y) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: start.x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
