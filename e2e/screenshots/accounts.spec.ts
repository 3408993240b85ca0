import { expect, test } from '@playwright/test';

import { createSaturdayFixtures } from '@test/factories/records';

import {
  requestParentApproval,
  completeAboutStep,
  createEmailAddress,
  enterEmailedPasscode,
  fillAboutStep,
  findParentLink,
  registerPasskey,
  requestPasscode,
  signInWithPasscode,
} from '../support/accounts';
import { launchApp, openTab, setOffline } from '../support/app';
import { createPlayer } from '../support/backend';
import { captureAtHeading, captureScreen } from '../support/captureScreen';
import { pressButton, pressRadio } from '../support/controls';

test('sign-in', async ({ page }) => {
  await launchApp(page);
  await captureAtHeading(page, /Strong to the/, 'welcome');
  await setOffline(page, true);
  await page.getByLabel('Email address').fill(createEmailAddress());
  await pressButton(page, 'Email me a code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-offline');
  await setOffline(page, false);
  await requestPasscode(page, createEmailAddress());
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'passcode');
  await page.getByLabel('Six-digit code').fill('482000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'passcode-incorrect');
  await page.goto('/no-such-page');
  await captureAtHeading(page, 'Wide of the posts', 'not-found');
});

test('onboarding', async ({ page }) => {
  const email = createEmailAddress();
  await launchApp(page);
  await requestPasscode(page, email);
  await enterEmailedPasscode(page, email);
  await captureAtHeading(page, 'About you', 'onboarding-about');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-about-errors');
  await fillAboutStep(page, '1988-03-14');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-confirm-age');
  await pressButton(page, "Yes, that's right");
  await pressRadio(page, 'Second row');
  await captureScreen(page, 'onboarding-position');
  await pressButton(page, 'Continue');
  await captureAtHeading(page, 'How you train', 'onboarding-training');
  await pressButton(page, 'Continue');
  await captureAtHeading(page, 'Your strength', 'onboarding-strength');
  await pressButton(page, 'Continue');
  await captureAtHeading(page, 'Find your club', 'onboarding-club');
  await pressButton(page, 'Skip for now');
  await captureAtHeading(page, 'Your club week', 'onboarding-week');
  await pressButton(page, 'Build my plan');
  await captureAtHeading(page, 'Unlock your plan', 'today-unpaid');
  await page.getByRole('button', { name: 'Add a passkey' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-passkey-offer');
});

test('under 13', async ({ page }) => {
  await launchApp(page);
  await signInWithPasscode(page, createEmailAddress());
  await completeAboutStep(page, '2015-03-14');
  await captureAtHeading(page, /Eighty starts/, 'under-age');
});

test("parent's approval", async ({ page }) => {
  await launchApp(page, {
    player: await createPlayer({ dateOfBirth: '2012-03-14' }),
    path: '/week',
  });
  await captureAtHeading(page, 'Ask a parent', 'approval-form');
  const parentEmail = createEmailAddress();
  await requestParentApproval(page, parentEmail);
  await captureScreen(page, 'approval-pending');
  await openTab(page, 'Today');
  await captureScreen(page, 'today-awaiting-approval');

  await page.goto(await findParentLink(parentEmail));
  await captureScreen(page, 'approval-parent-page');
  await pressButton(page, 'Decline');
  await captureScreen(page, 'approval-parent-page-declined');
  await page.goto('/week');
  await captureAtHeading(page, 'Not approved', 'approval-declined');
});

test('paywall', async ({ page }) => {
  const player = await createPlayer({
    entitlement: null,
    records: { extraFixtures: createSaturdayFixtures() },
  });
  await launchApp(page, { player, path: '/week', purchaseOutcome: 'failed' });
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
  await captureScreen(page, 'paywall-tab');
  await page.goto('/paywall');
  await captureAtHeading(page, 'Unlock your week', 'paywall');
  await pressButton(page, 'Start 14-day free trial');
  await captureScreen(page, 'paywall-failed');
});

test('settings', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/settings' });
  await captureAtHeading(page, 'Settings', 'settings');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

for (const [route, heading] of [
  ['profile', 'Your details'],
  ['position', 'Position'],
  ['training', 'Session defaults'],
  ['subscription', 'Subscription'],
  ['export', 'Export your data'],
  ['delete-account', 'Delete account'],
]) {
  test(`settings: ${route}`, async ({ page }) => {
    await launchApp(page, { player: await createPlayer(), path: `/settings/${route}` });
    await captureAtHeading(page, heading, `settings-${route}`);
  });
}

test('passkeys', async ({ page }) => {
  await launchApp(page, { player: await createPlayer(), path: '/settings/passkeys' });
  await captureAtHeading(page, 'No passkeys yet', 'settings-passkeys-empty');
  await registerPasskey(page);
  await captureScreen(page, 'settings-passkeys');
});
