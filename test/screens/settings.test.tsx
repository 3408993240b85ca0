import { captureException } from '@sentry/react-native';
import { fireEvent, screen } from 'expo-router/testing-library';

import { unavailableBilling } from '@/services/billing';
import { usePreferencesStore } from '@/store/preferencesStore';
import { addEntitlementRoutes } from '@dev/inMemoryApi/addEntitlementRoutes';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { type AppOptions, renderApp, syncApp } from '@test/support/renderApp';

const EXPIRED_TRIAL = {
  product: 'yearly',
  status: 'trial',
  expiresAt: '2026-10-01T12:00:00Z',
} as const;
const PENDING_MINOR = {
  dateOfBirth: '2012-03-14',
  approval: 'pending',
  parentEmail: 'parent@example.com',
} as const;

function renderPaywall(options: AppOptions = {}) {
  return renderApp({
    url: '/week',
    account: { entitlement: null, hasUsedTrial: false },
    prepareApi: addEntitlementRoutes,
    ...options,
  });
}

describe('paywall', () => {
  test("outlines the player's next week", async () => {
    await renderPaywall();

    expect(await screen.findByText('Your next week · 19–25 Oct')).toBeOnTheScreen();
  });

  test("states the trial's end and the price after it", async () => {
    await renderPaywall();

    expect(await screen.findByText(/Free until 26 Oct, then £59.99 a year/)).toBeOnTheScreen();
  });

  test('offers no second trial', async () => {
    await renderPaywall({ account: { entitlement: EXPIRED_TRIAL, hasUsedTrial: true } });

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('opens the plan after a purchase', async () => {
    const { api } = await renderPaywall();
    await pressRadio(/Monthly/);

    await pressButton('Subscribe');

    expect(api.account.entitlement).toMatchObject({ product: 'monthly', status: 'active' });
    expect(screen.queryByText('Unlock your week')).toBeNull();
  });

  test.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /didn't go through/],
    ['timedOut', /took too long/],
  ] as const)('explains a %s purchase and changes nothing', async (outcome, message) => {
    const { api, services } = await renderPaywall();
    services.billing.setPurchaseOutcome(outcome);

    await pressButton('Start 14-day free trial');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(api.account.entitlement).toBeNull();
  });

  test('points to restore when a receipt cannot reach the server', async () => {
    const { api } = await renderPaywall();
    api.isOffline = true;

    await pressButton('Start 14-day free trial');

    expect(await screen.findByText(/We couldn't confirm your purchase/)).toBeOnTheScreen();
  });

  test("restores the store account's subscription", async () => {
    const { api, services } = await renderPaywall();
    services.billing.setEntitlementStatus('active');

    await pressButton('Restore purchases');

    expect(api.account.entitlement).toMatchObject({ status: 'active' });
  });

  test('says so when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/no current subscription/)).toBeOnTheScreen();
  });

  test('says that purchases are unavailable under the production billing', async () => {
    await renderPaywall({ url: '/paywall', services: { billing: unavailableBilling } });

    expect(await screen.findByText(/can't be bought in this version/)).toBeOnTheScreen();
  });

  test('shows a trial past its expiry as ended', async () => {
    await renderApp({ url: '/settings/subscription', account: { entitlement: EXPIRED_TRIAL } });

    expect(screen.getByText('Ended on 1 Oct 2026')).toBeOnTheScreen();
  });
});

describe("parent's approval", () => {
  test('unlocks the plan when approval syncs', async () => {
    const { api } = await renderApp({ url: '/week', account: PENDING_MINOR });
    await screen.findByText('Awaiting approval');

    api.updateAccount({ approval: 'approved' });
    await syncApp();

    expect(screen.queryByText('Awaiting approval')).toBeNull();
  });

  test('resends the request', async () => {
    await renderApp({ url: '/settings/approval', account: PENDING_MINOR });

    await pressButton('Send again');

    expect(await screen.findByText('Email sent to parent@example.com.')).toBeOnTheScreen();
  });

  test('sends the request to a new address', async () => {
    const { api } = await renderApp({ url: '/settings/approval', account: PENDING_MINOR });
    await pressButton('Change address');
    await fireEvent.changeText(
      screen.getByLabelText("Parent's email address"),
      'guardian@example.com',
    );

    await pressButton('Ask for approval');

    expect(api.account.parentEmail).toBe('guardian@example.com');
  });
});

describe('settings', () => {
  test('saves a new session length at once', async () => {
    const { api } = await renderApp({ url: '/settings/training' });

    await pressRadio('45 min');
    await syncApp();

    expect(api.listRecords('profile')).toEqual([expect.objectContaining({ sessionMinutes: 45 })]);
  });

  test('stores the chosen theme', async () => {
    await renderApp({ url: '/settings' });

    await pressRadio('Light');

    expect(usePreferencesStore.getState().theme).toBe('light');
  });

  test('shows a saved name on returning to Settings', async () => {
    await renderApp({ url: '/settings' });
    await pressButton(/Player/);
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Alex');

    await pressButton('Save');

    expect(await screen.findByText('Alex')).toBeOnTheScreen();
  });

  test('asks before discarding an edited name', async () => {
    await renderApp({ url: '/settings/profile' });
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Alex');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('leaves once the discard is confirmed', async () => {
    await renderApp({ url: '/settings/profile' });
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Alex');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.queryByText('Your details')).toBeNull();
  });

  test('warns of unsent changes before signing out', async () => {
    const app = await renderApp({ url: '/settings/position' });
    await syncApp();
    app.api.isOffline = true;
    await pressRadio('Centres');
    await app.restart('/settings');

    await pressButton('Sign out');

    expect(screen.getByText(/reached your account yet/)).toBeOnTheScreen();
  });

  test('hands the exported file to the share sheet', async () => {
    const { api, services } = await renderApp({ url: '/settings/export' });
    api.addRoute('GET /export/sets.csv', () => 'date,kg');

    await pressButton(/Sets/);

    expect(services.shareFile).toHaveBeenCalledWith({
      name: 'eighty-sets.csv',
      mimeType: 'text/csv',
      content: 'date,kg',
    });
  });

  test('offers a retry when the passkeys do not load', async () => {
    await renderApp({
      url: '/settings/passkeys',
      prepareApi: (api) => api.refuseRoute('GET /passkeys', 503, 'unavailable'),
    });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('stays signed in when the deletion cannot reach the server', async () => {
    const { api } = await renderApp({ url: '/settings/delete-account' });
    api.isOffline = true;
    await pressButton('Delete my account');

    await pressButton('Yes, delete everything');

    expect(await screen.findByText(/We can't reach Eighty/)).toBeOnTheScreen();
  });
});

describe('error screens', () => {
  test('shows a way back from an unknown link', async () => {
    await renderApp({ url: '/no-such-page' });

    expect(screen.getByRole('button', { name: 'Back to Eighty' })).toBeOnTheScreen();
  });

  test('steps aside from the passkey redirect', async () => {
    await renderApp({ url: '/passkey', isSignedIn: false });

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  test('shows the crash screen and reports a render error', async () => {
    const error = new Error('DatePicker failed to render.');
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const DatePicker = () => {
      throw error;
    };
    await renderApp({ account: { dateOfBirth: null }, services: { DatePicker } });

    await pressButton(/^Date of birth/);

    expect(screen.getByText('That one went wide')).toBeOnTheScreen();
    expect(captureException).toHaveBeenCalledWith(error);
    consoleError.mockRestore();
  });
});
