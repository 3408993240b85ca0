import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { OnboardingStep } from '@/domain/account/onboarding';
import { useAuthStore } from '@/store/authStore';
import { IN_MEMORY_PASSCODE } from '@dev/inMemoryApi/addAccountRoutes';
import { createProfile } from '@test/factories/records';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { advanceTime, confirmPickerValue, renderApp, syncApp } from '@test/support/renderApp';

const NEW_ACCOUNT = { firstName: null, dateOfBirth: null, country: null };
const NO_RECORDS = { profile: [], seasons: [] };
const AGED_14 = '2012-03-14';

async function requestPasscode(email = 'sam@example.com') {
  await fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Email me a code');
}

async function submitAboutStep(dateOfBirth: string) {
  await fireEvent.changeText(await screen.findByLabelText('First name'), ' Sam ');
  await pressButton(/^Date of birth/);
  await confirmPickerValue(dateOfBirth);
  await pressButton(/^Where you play/);
  await pressRadio('Wales');
  await pressButton('Continue');
}

/** Opens onboarding at `step`, as on a phone that had reached it. */
async function renderStep(step: OnboardingStep, dateOfBirth = '2001-03-14') {
  const app = await renderApp({
    account: { dateOfBirth },
    records: { profile: [createProfile()], seasons: [] },
  });
  await act(() => useAuthStore.getState().player?.store.values.setRow('onboardingStep', step));
  return app;
}

describe('sign-in', () => {
  test('shows a malformed address at its field', async () => {
    await renderApp({ isSignedIn: false });

    await requestPasscode('sam@example');

    expect(screen.getByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
  });

  test('keeps the address and asks for a retry when the server is unreachable', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.isOffline = true;

    await requestPasscode();

    expect(await screen.findByText(/We can't reach Eighty/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  test('asks the player to wait when rate limited', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.refuseRoute('POST /auth/code', 429, 'rate_limited');

    await requestPasscode();

    expect(await screen.findByText(/Give it a few minutes/)).toBeOnTheScreen();
  });

  test('signs in as soon as a passcode with a space in it is pasted', async () => {
    await renderApp({ isSignedIn: false, account: NEW_ACCOUNT, records: NO_RECORDS });
    await requestPasscode();

    await fireEvent.changeText(
      await screen.findByLabelText('Six-digit code'),
      IN_MEMORY_PASSCODE.replace('3', '3 '),
    );

    expect(await screen.findByText('About you')).toBeOnTheScreen();
  });

  test("shows the server's message for an incorrect passcode", async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.refuseRoute('POST /auth/verify', 422, 'code_incorrect', { code: "That code isn't right." });
    await requestPasscode();

    await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '000000');

    expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
  });

  test('offers a new passcode after 30 seconds', async () => {
    await renderApp({ isSignedIn: false });
    await requestPasscode();

    await advanceTime(31_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('explains a sign-out that the server forced', async () => {
    const { api } = await renderApp({ url: '/settings' });
    api.refuseRoute('GET /versions', 401, 'unauthenticated');

    await syncApp();

    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  });
});

describe('about step', () => {
  test('marks each missing answer', async () => {
    await renderApp({ account: NEW_ACCOUNT, records: NO_RECORDS });

    await pressButton('Continue');

    expect(screen.getByText('Enter your first name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
    expect(screen.getByText('Choose where you play.')).toBeOnTheScreen();
  });

  test('saves the details once the age is confirmed', async () => {
    const { api } = await renderApp({ account: NEW_ACCOUNT, records: NO_RECORDS });
    await submitAboutStep('2001-03-14');

    await pressButton("Yes, that's right");

    expect(await screen.findByText('Your position')).toBeOnTheScreen();
    expect(api.account).toMatchObject({
      firstName: 'Sam',
      dateOfBirth: '2001-03-14',
      country: 'wales',
    });
  });

  test('sends a 14-year-old to the parent step', async () => {
    await renderApp({ account: NEW_ACCOUNT, records: NO_RECORDS });
    await submitAboutStep(AGED_14);

    await pressButton("Yes, that's right");

    expect(await screen.findByText('Ask a parent')).toBeOnTheScreen();
  });

  test('tells an under-13 that nothing was kept', async () => {
    const { api } = await renderApp({ account: NEW_ACCOUNT, records: NO_RECORDS });
    api.refuseRoute('PUT /account', 403, 'under_minimum_age');
    await submitAboutStep('2015-03-14');

    await pressButton("Yes, that's right");

    expect(await screen.findByText(/we haven't kept any of your details/)).toBeOnTheScreen();
  });
});

describe('parent step', () => {
  test('lets the player carry on once a parent has been asked', async () => {
    await renderStep('parent', AGED_14);
    await fireEvent.changeText(
      screen.getByLabelText("Parent's email address"),
      'parent@example.com',
    );

    await pressButton('Ask for approval');

    expect(await screen.findByRole('button', { name: 'Carry on setting up' })).toBeOnTheScreen();
  });

  test("shows a refusal of the player's own address at its field", async () => {
    const { api } = await renderStep('parent', AGED_14);
    api.refuseRoute('POST /parent/request', 422, 'validation_failed', {
      parentEmail: "That's your own address.",
    });
    await fireEvent.changeText(screen.getByLabelText("Parent's email address"), 'sam@example.com');

    await pressButton('Ask for approval');

    expect(await screen.findByText("That's your own address.")).toBeOnTheScreen();
  });
});

describe('profile steps', () => {
  test('requires a position', async () => {
    await renderApp({ records: NO_RECORDS });

    await pressButton('Continue');

    expect(screen.getByText('Choose your position.')).toBeOnTheScreen();
  });

  test('hides the lineout role from a back', async () => {
    await renderStep('position');

    await pressRadio('Centres');

    expect(screen.queryByText('Lineout role')).toBeNull();
  });

  test('offers the 35+ plan from age 35', async () => {
    await renderStep('training', '1991-10-12');

    expect(screen.getByRole('switch', { name: '35+ plan' })).toBeOnTheScreen();
  });

  test('hides the 35+ plan at age 34', async () => {
    await renderStep('training', '1991-10-13');

    expect(screen.queryByRole('switch', { name: '35+ plan' })).toBeNull();
  });

  test('saves a one-rep max typed with a decimal comma', async () => {
    const { api } = await renderStep('strength');
    await fireEvent.changeText(screen.getByLabelText('Back squat'), '122,5');

    await pressButton('Continue');
    await syncApp();

    expect(api.listRecords('oneRms')).toEqual([
      expect.objectContaining({ exerciseId: 'backSquat', kg: 122.5 }),
    ]);
  });

  test('offers no tested max under 18', async () => {
    await renderStep('strength', '2009-03-14');

    expect(screen.queryByRole('radio', { name: 'Tested' })).toBeNull();
  });

  test('keeps typed text when the player goes back a step and returns', async () => {
    await renderStep('strength');
    await fireEvent.changeText(screen.getByLabelText('Back squat'), '120');

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByDisplayValue('120')).toBeOnTheScreen();
  });

  test('resumes at the last step reached after a restart', async () => {
    const app = await renderStep('strength');
    await pressButton('Continue');

    await app.restart();

    expect(await screen.findByText('Find your club')).toBeOnTheScreen();
  });

  test('opens the tabs once the club week is saved', async () => {
    await renderStep('week');

    await pressButton('Build my plan');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});
