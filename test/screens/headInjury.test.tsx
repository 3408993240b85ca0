import * as Linking from 'expo-linking';
import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import type { HeadInjuryEvent } from '@/types/records';
import { createCaseEvents, createHeadInjuryEvent, getCaseInstant } from '@test/factories/safety';
import { pressButton, pressCheckbox, pressRadio } from '@test/support/pressControls';
import { advanceTime, confirmPickerValue, renderApp, syncApp } from '@test/support/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
});

function renderCase(headInjuryEvents: HeadInjuryEvent[], day: number, url = '/safety') {
  return renderApp({
    url,
    now: getCaseInstant(day, '09:00').toISOString(),
    records: { headInjuryEvents },
  });
}

async function completeClearCheck() {
  await pressButton("Today's symptom check");
  await pressButton('None of these');
  await pressButton('No symptoms');
}

describe('reporting', () => {
  test('records nothing until the player confirms', async () => {
    const { api } = await renderApp({ url: '/safety' });

    await pressButton('Possible head injury');
    await syncApp();

    expect(api.listRecords('headInjuryEvents')).toEqual([]);
  });

  test('opens a case with the injury date and the account’s country', async () => {
    const { api } = await renderApp({
      url: '/head-injury/report',
      account: { country: 'ireland' },
    });

    await pressRadio('Yesterday');
    await pressButton('Confirm and lock training');
    await syncApp();

    expect(api.listRecords('headInjuryEvents')).toMatchObject([
      { kind: 'opened', injuryDate: '2026-10-11', country: 'ireland' },
    ]);
  });

  test('takes an earlier injury date from the picker', async () => {
    const { api } = await renderApp({ url: '/head-injury/report' });

    await pressRadio('Earlier');
    await pressButton(/^Date of the injury/);
    await confirmPickerValue('2026-10-03');
    await pressButton('Confirm and lock training');
    await syncApp();

    expect(api.listRecords('headInjuryEvents')).toMatchObject([{ injuryDate: '2026-10-03' }]);
  });

  test('asks for the date of an earlier injury', async () => {
    await renderApp({ url: '/head-injury/report' });

    await pressRadio('Earlier');
    await pressButton('Confirm and lock training');

    expect(await screen.findByText('Choose the day it happened.')).toBeOnTheScreen();
  });

  test('tells an approved 14-year-old that their parent is emailed', async () => {
    await renderApp({
      url: '/head-injury/report',
      account: { dateOfBirth: '2012-05-20', approval: 'approved' },
    });

    expect(await screen.findByText(/parent who approved your account/)).toBeOnTheScreen();
  });

  test.each([
    ['unpaid', { entitlement: null }],
    ['unapproved', { dateOfBirth: '2012-05-20', approval: 'pending' as const }],
  ])(
    'shows an %s, offline player the emergency number after confirming',
    async (_state, account) => {
      const { api } = await renderApp({ url: '/safety', account });
      api.isOffline = true;

      await pressButton('Possible head injury');
      await pressButton('Confirm and lock training');

      expect(await screen.findByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
    },
  );

  test('schedules the daily reminder after the first steps', async () => {
    const { services } = await renderCase(createCaseEvents(1), 0, '/head-injury/first-steps');

    await pressButton('Next');
    await pressButton('Next');
    await pressButton('See my return timeline');
    await advanceTime(2_000);

    expect(services.notifications.scheduled.reminders[0]).toMatchObject({
      url: '/head-injury/check',
    });
  });
});

describe('the daily stage', () => {
  test('lists the earliest date of a later stage', async () => {
    await renderCase(createCaseEvents(3), 4);

    expect(await screen.findByLabelText('Stage 6, See a doctor, from 2 Nov')).toBeOnTheScreen();
  });

  test('says when stage 2 opens after a clear check on day 0', async () => {
    await renderCase(createCaseEvents(1), 0);

    await completeClearCheck();

    expect(
      await screen.findByText('Stage 2 is not available until Tue 13 Oct at 08:00.'),
    ).toBeOnTheScreen();
  });

  test('gives only the date of a stage that waits for its minimum day', async () => {
    await renderCase(createCaseEvents(3), 2);

    expect(await screen.findByText('Stage 4 is not available until Tue 20 Oct.')).toBeOnTheScreen();
  });

  test('moves to stage 2 after a clear check on day 1', async () => {
    await renderCase(createCaseEvents(1), 1);

    await completeClearCheck();
    await pressButton('Move to stage 2');

    expect(await screen.findByText('Stage 2 of 6')).toBeOnTheScreen();
  });

  test('asks for a doctor’s agreement before contact training', async () => {
    await renderCase([...createCaseEvents(4), createHeadInjuryEvent('clearCheck', 15)], 15);

    await pressButton('Move to stage 5');

    expect(await screen.findByText('Has a doctor agreed?')).toBeOnTheScreen();
  });

  test('goes back a stage when symptoms are reported', async () => {
    await renderCase(createCaseEvents(3), 4);

    await pressButton("Today's symptom check");
    await pressButton('None of these');
    await pressCheckbox('Feeling sick');
    await pressButton('Save symptoms');

    expect(await screen.findByText('Stage 2 of 6')).toBeOnTheScreen();
  });

  test('offers the emergency number as soon as an emergency sign is ticked', async () => {
    await renderCase(createCaseEvents(1), 1, '/head-injury/check');

    await pressCheckbox('A fit or seizure');
    await pressButton('Call 999');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:999');
  });

  test('records an emergency sign as symptoms', async () => {
    const { api } = await renderCase(createCaseEvents(1), 1, '/head-injury/check');

    await pressCheckbox('A fit or seizure');
    await pressButton('Save and get help');
    await syncApp();

    expect(api.listRecords('headInjuryEvents')).toContainEqual(
      expect.objectContaining({ kind: 'symptoms', symptoms: ['seizure'] }),
    );
  });

  test('advises gentle activity after 48 hours in stage 1', async () => {
    await renderCase(createCaseEvents(1), 2);

    expect(await screen.findByText(/Two days of rest is enough/)).toBeOnTheScreen();
  });

  test('labels an unconfirmed timeline as general guidance', async () => {
    await renderCase(createCaseEvents(1, { country: 'canada' }), 0);

    expect(await screen.findByText(/This is general guidance/)).toBeOnTheScreen();
  });

  test('says that there is nothing to check without a case', async () => {
    await renderApp({ url: '/head-injury/check' });

    expect(await screen.findByText('No open head injury')).toBeOnTheScreen();
  });
});

describe('closing a case', () => {
  test('closes on the player’s statement of a doctor’s clearance', async () => {
    await renderCase(createCaseEvents(6), 21);

    await pressButton('A doctor has cleared me');
    await pressCheckbox(/cleared me to return/);
    await pressButton('Confirm and close case');

    expect(await screen.findByText('Case closed')).toBeOnTheScreen();
  });

  test('requires the statement to be ticked', async () => {
    await renderCase(createCaseEvents(6), 21, '/head-injury/clearance');

    await pressButton('Confirm and close case');

    expect(
      await screen.findByText('Tick the statement to confirm it, or go back.'),
    ).toBeOnTheScreen();
  });

  test('refuses a link to the clearance before stage 6', async () => {
    await renderCase(createCaseEvents(5), 15, '/head-injury/clearance');

    expect(await screen.findByText('Not at the last stage yet')).toBeOnTheScreen();
  });

  test('closes at stage 1 after a clear check when a doctor ruled concussion out', async () => {
    await renderCase(createCaseEvents(1), 0, '/head-injury/ruled-out');

    await completeClearCheck();
    await pressCheckbox(/did not have a concussion/);
    await pressButton('Confirm and close case');

    expect(await screen.findByText('Closed: ruled out by a doctor')).toBeOnTheScreen();
  });

  test('lists a closed case on the Safety tab', async () => {
    await renderCase([...createCaseEvents(6), createHeadInjuryEvent('doctorCleared', 21)], 30);

    expect(await screen.findByText("Closed: doctor's clearance")).toBeOnTheScreen();
  });

  test('shares a dated summary', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction', activityType: null });
    await renderCase(
      [...createCaseEvents(2), createHeadInjuryEvent('symptoms', 2)],
      3,
      '/head-injury/case',
    );

    await pressButton('Share summary');

    expect(share.mock.calls[0][0].message.split('\n')).toEqual([
      'Head injury summary for Player',
      'Prepared on 15 Oct 2026',
      '',
      'Injury: 12 Oct 2026',
      'Status: Stage 1 of 6: Relative rest',
      'Last symptoms: 14 Oct 2026',
      '',
      'Day 0, 12 Oct 2026: Head injury reported.',
      'Day 1, 13 Oct 2026: No symptoms. Moved to stage 2.',
      'Day 2, 14 Oct 2026: Symptoms: Headache or pressure in the head.',
      '',
      'Entered by the player in Eighty. It is not a medical assessment.',
    ]);
  });
});
