import { expect, type Page, test } from '@playwright/test';

import { createSaturdayFixtures } from '@test/factories/records';
import { createCaseEvents, getCaseInstant } from '@test/factories/safety';

import { createSecondPhone, launchApp, openTab, restartAppAt, setOffline } from './support/app';
import { createPlayer, listRecords } from './support/backend';
import { getVisibleText, pressButton, pressCheckbox, pressRadio } from './support/controls';
import { completeClearCheck, reportHeadInjury } from './support/safety';

const SEASON_RECORDS = { extraFixtures: createSaturdayFixtures() };

async function expectLock(page: Page) {
  await expect(page.getByRole('heading', { name: 'Training locked' }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Start session|Log set)/ })).toHaveCount(0);
}

test('acceptance 8: a head injury locks every session, and stage 2 waits 24 hours', async ({
  page,
}) => {
  await launchApp(page, { player: await createPlayer({ records: SEASON_RECORDS }) });
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();

  await openTab(page, 'Safety');
  await reportHeadInjury(page);

  await openTab(page, 'Today');
  await expectLock(page);
  await openTab(page, 'Week');
  await expect(page.getByRole('button', { name: 'Strength, Monday, Locked' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Power.*Thursday, Locked$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Recovery, Sunday, Locked' })).toBeVisible();

  await restartAppAt(page, '2026-10-13T07:50:00+01:00', '/safety');
  await completeClearCheck(page);
  await expect(page.getByText(/Stage 2 is not available until Tue 13 Oct at 08:0\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Move to stage 2' })).toHaveCount(0);

  await restartAppAt(page, '2026-10-13T08:10:00+01:00', '/safety');
  await pressButton(page, 'Move to stage 2');
  await expect(page.getByText('Stage 2 of 6')).toBeVisible();
  await openTab(page, 'Today');
  await expectLock(page);
});

test('a case opened offline stops a second phone’s session once it syncs', async ({ page }) => {
  const player = await createPlayer({ records: SEASON_RECORDS });
  const secondPhone = await createSecondPhone(page);
  await launchApp(secondPhone, { player });
  await pressButton(secondPhone, 'Start session');
  await launchApp(page, { player, path: '/safety' });

  await setOffline(page, true);
  await reportHeadInjury(page);
  await page.goto('/');
  await expectLock(page);
  await setOffline(page, false);

  await expect(secondPhone.getByText('Session stopped').first()).toBeAttached();
  await expectLock(secondPhone);
  await pressButton(secondPhone, 'Open return timeline');
  await expect(getVisibleText(secondPhone, 'Stage 1 of 6')).toBeVisible();
});

test('a doctor’s clearance unlocks the plan at 60% of its sets', async ({ page }) => {
  const player = await createPlayer({
    entitlement: 'active',
    records: { ...SEASON_RECORDS, headInjuryEvents: createCaseEvents(6) },
  });
  await launchApp(page, { player, now: getCaseInstant(21, '12:00').toISOString() });

  await pressButton(page, 'Open return timeline');
  await pressButton(page, 'A doctor has cleared me');
  await pressCheckbox(page, 'A doctor has examined me');
  await pressButton(page, 'Confirm and close case');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');

  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  await expect(getVisibleText(page, /60%/)).toBeVisible();
});

test('a red flag removes the area’s exercises until the pain is resolved', async ({ page }) => {
  const player = await createPlayer({ records: SEASON_RECORDS });
  await launchApp(page, { player });
  const squatRemoval = getVisibleText(page, /Knee warning sign: Back squat and \d+ more are out/);

  await openTab(page, 'Safety');
  await pressButton(page, 'Report pain');
  const bodyMap = page
    .getByRole('img', { name: /^Body map/ })
    .locator('svg')
    .first();
  const { width, height } = await bodyMap.boundingBox();
  await bodyMap.click({ position: { x: width / 2 + height * 0.065, y: height * 0.72 } });
  await expect(page.getByRole('radio', { name: 'Knee' })).toBeChecked();
  await pressButton(page, 'Continue');
  await pressRadio(page, '2 out of 10');
  await pressButton(page, 'Continue');
  await pressCheckbox(page, 'It locks or gives way');
  await pressButton(page, 'Save and get advice');
  await pressButton(page, 'Done');
  await openTab(page, 'Today');
  await expect(squatRemoval).toBeVisible();
  await expect.poll(() => listRecords(player, 'painReports')).toMatchObject([{ area: 'knee' }]);

  await openTab(page, 'Safety');
  await pressButton(page, /^Knee, 2 out of 10/);
  await pressButton(page, /The pain has gone/);
  await pressButton(page, 'Yes, restore exercises');
  await pressButton(page, 'Done');
  await openTab(page, 'Today');
  await expect(getVisibleText(page, /^Back squat$/)).toBeVisible();
  await expect(squatRemoval).toBeHidden();
});

test('safety guidance opens from Welcome, signed out and offline', async ({ page }) => {
  await setOffline(page, true);
  await launchApp(page);

  await pressButton(page, 'Hurt? Get safety advice now');

  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
});
